import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DeadlineField } from '../../../components/forms/DeadlineField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { CloseOverlay } from '../../../components/modals/overlayContexts';
import { PastReminderBanner } from '../../../components/reminders/PastReminderBanner';
import type { Task } from '../../../domain/records';
import { useServices } from '../../../hooks/useServices';
import { updateTask } from '../../../services/tasks';

export function DeadlineSheet({
  task,
  onClose,
}: {
  task: Task;
  onClose: CloseOverlay;
}): ReactElement {
  const services = useServices();
  const form = useForm({ defaultValues: { deadline: task.deadline } });
  const deadline = useWatch({ control: form.control, name: 'deadline' });
  return (
    <FormSheet
      title="Set deadline"
      subject="Deadline"
      form={form}
      onSave={values => updateTask(services, task.id, values)}
      onClose={onClose}
    >
      <DeadlineField control={form.control} name="deadline" />
      {task.reminderOn && (
        <PastReminderBanner
          deadline={deadline}
          leadDays={task.reminderLeadDays}
        />
      )}
    </FormSheet>
  );
}
