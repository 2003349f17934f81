import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AmountField } from '../../../components/forms/AmountField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { CloseOverlay } from '../../../components/modals/overlayContexts';
import { createPositiveAmountTextSchema } from '../../../domain/amountSchema';
import type { Task } from '../../../domain/records';
import { useAmountFormat } from '../../../hooks/useMove';
import { useServices } from '../../../hooks/useServices';
import { updateTask } from '../../../services/tasks';

/** For a task that has no expected refund yet. */
export function ExpectedRefundSheet({
  task,
  onClose,
}: {
  task: Task;
  onClose: CloseOverlay;
}): ReactElement {
  const services = useServices();
  const amountSchema = createPositiveAmountTextSchema(useAmountFormat());
  const form = useForm({
    resolver: zodResolver(z.object({ expectedRefundMinor: amountSchema })),
    defaultValues: { expectedRefundMinor: '' },
  });
  return (
    <FormSheet
      title="Add expected refund"
      subject="Expected refund"
      form={form}
      onSave={values => updateTask(services, task.id, values)}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="expectedRefundMinor"
        label="Amount"
        variant="heroTitle"
      />
    </FormSheet>
  );
}
