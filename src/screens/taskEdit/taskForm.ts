import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { AmountFormat } from '../../domain/amountFormat';
import {
  createAmountTextSchema,
  formatAmountText,
} from '../../domain/amountSchema';
import { taskSchema } from '../../domain/records';
import type { TaskInput } from '../../services/tasks';

/** expectedRefundMinor holds the typed text until the schema parses it. */
export type TaskFormValues = Omit<TaskInput, 'expectedRefundMinor'> & {
  expectedRefundMinor: string;
};
export type TaskFormControl = Control<TaskFormValues, unknown, TaskInput>;

export function createTaskFormSchema(
  format: AmountFormat,
): z.ZodType<TaskInput, TaskFormValues> {
  return taskSchema
    .pick({
      title: true,
      category: true,
      provider: true,
      deadline: true,
      reference: true,
      notes: true,
      reminderOn: true,
      reminderLeadDays: true,
    })
    .extend({ expectedRefundMinor: createAmountTextSchema(format) });
}

export function getTaskFormValues(
  task: TaskInput,
  format: AmountFormat,
): TaskFormValues {
  return {
    ...task,
    expectedRefundMinor: formatAmountText(task.expectedRefundMinor, format),
  };
}
