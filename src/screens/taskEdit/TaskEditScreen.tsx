import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../app/navigation/routes';
import { AmountField } from '../../components/forms/AmountField';
import { ChipField } from '../../components/forms/ChipField';
import { DeadlineField } from '../../components/forms/DeadlineField';
import { FormCard } from '../../components/forms/FormCard';
import { TextField } from '../../components/forms/TextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { CATEGORY_LABELS } from '../../domain/labels';
import { TASK_CATEGORIES, type Task } from '../../domain/records';
import { useTask } from '../../hooks/useDatabaseQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAmountFormat } from '../../hooks/useMove';
import { useServices } from '../../hooks/useServices';
import {
  createTasks,
  DEFAULT_TASK_INPUT,
  deleteTask,
  updateTask,
  type TaskInput,
} from '../../services/tasks';
import { CATEGORY_STYLES } from '../../theme';
import { ReminderFields } from './components/ReminderFields';
import { createTaskFormSchema, getTaskFormValues } from './taskForm';

const CATEGORY_OPTIONS = TASK_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LABELS[value],
  ...CATEGORY_STYLES[value],
}));

export function TaskEditScreen({
  navigation,
  route,
}: ScreenProps<'TaskEdit'>): ReactElement {
  const services = useServices();
  const format = useAmountFormat();
  const { confirmDeletion, runWrite } = useDialogs();
  const taskId = route.params?.taskId;
  const task = useTask(taskId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTaskFormSchema(format)),
    defaultValues: getTaskFormValues(task ?? DEFAULT_TASK_INPUT, format),
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveTask(input: TaskInput): Promise<void> {
    const isSaved = taskId
      ? await runWrite(() => updateTask(services, taskId, input), 'Task saved')
      : await runWrite(() => createTasks(services, [input]), 'Task added');
    if (isSaved) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  async function handleDelete({ id, title }: Task): Promise<void> {
    const isConfirmed = await confirmDeletion(
      'Delete this task?',
      `“${title}” is deleted for good, with its steps, entries, payments, deductions and attachments.`,
    );
    if (
      isConfirmed &&
      (await runWrite(() => deleteTask(services, id), 'Task deleted'))
    ) {
      disableDiscardGuard();
      navigation.popToTop();
    }
  }

  return (
    <ScrollScreen
      title={taskId ? 'Edit task' : 'New task'}
      isForm
      footer={<Button label="Save" onPress={handleSubmit(saveTask)} />}
    >
      {!taskId && (
        <Button
          label="Pick from common tasks"
          icon="sparkles-outline"
          variant="tinted"
          onPress={() => navigation.replace('TaskTemplates')}
        />
      )}
      <FormCard>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="e.g. Return the router"
          autoFocus={!taskId}
        />
        <ChipField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
        <TextField
          control={control}
          name="provider"
          label="Provider"
          isOptional
          placeholder="Company or landlord"
          autoCapitalize="words"
        />
      </FormCard>
      <FormCard>
        <DeadlineField control={control} name="deadline" />
        <ReminderFields
          control={control}
          isTaskClosed={task?.status === 'closed'}
        />
      </FormCard>
      <FormCard>
        <AmountField
          control={control}
          name="expectedRefundMinor"
          label="Expected refund"
          isOptional
        />
        <TextField
          control={control}
          name="reference"
          label="Confirmation reference"
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          isOptional
          multiline
        />
      </FormCard>
      {task && (
        <Button
          label="Delete task"
          icon="trash-outline"
          variant="destructiveTinted"
          onPress={() => handleDelete(task)}
        />
      )}
    </ScrollScreen>
  );
}
