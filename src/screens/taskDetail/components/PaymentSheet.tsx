import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { CloseOverlay } from '../../../components/modals/overlayContexts';
import { Chip } from '../../../components/ui/Chip';
import { formatAmount, formatDecimal } from '../../../domain/amountFormat';
import { createPositiveAmountTextSchema } from '../../../domain/amountSchema';
import {
  paymentSchema,
  type Payment,
  type Task,
} from '../../../domain/records';
import { calculateRefundSummary } from '../../../domain/refunds';
import { useAmountFormat } from '../../../hooks/useMove';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import {
  addPayment,
  deleteTaskRecord,
  saveTaskRecord,
} from '../../../services/taskRecords';

interface PaymentSheetProps {
  task: Task;
  /** Without payment, adds one. */
  payment?: Payment;
  onClose: CloseOverlay;
}

export function PaymentSheet({
  task,
  payment,
  onClose,
}: PaymentSheetProps): ReactElement {
  const services = useServices();
  const format = useAmountFormat();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(
      paymentSchema.pick({ date: true, note: true }).extend({
        amountMinor: createPositiveAmountTextSchema(format),
      }),
    ),
    defaultValues: payment
      ? { ...payment, amountMinor: formatDecimal(payment.amountMinor, format) }
      : { amountMinor: '', date: today, note: null },
  });
  // The amount outstanding without this payment.
  const [outstandingMinor] = useState(() => {
    const { database } = services;
    const otherPayments = database
      .listRecordsByTask('payments', task.id)
      .filter(({ id }) => id !== payment?.id);
    return calculateRefundSummary(
      task.expectedRefundMinor,
      otherPayments,
      database.listRecordsByTask('deductions', task.id),
    ).outstandingMinor;
  });

  function describeEffect(amountMinor: number): string {
    return amountMinor > outstandingMinor
      ? ` is ${formatAmount(amountMinor - outstandingMinor, format)} more than outstanding`
      : ` leaves ${formatAmount(outstandingMinor - amountMinor, format)}`;
  }

  function fillOutstandingAmount(): void {
    form.setValue('amountMinor', formatDecimal(outstandingMinor, format), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      title={payment ? 'Edit payment' : 'Add payment'}
      subject="Payment"
      form={form}
      onSave={values =>
        payment
          ? saveTaskRecord(services, 'payments', { ...payment, ...values })
          : addPayment(services, { ...values, taskId: task.id })
      }
      deletion={
        payment && {
          message: `${formatAmount(payment.amountMinor, format)} will no longer count as received.`,
          onDelete: () => deleteTaskRecord(services, 'payments', payment.id),
        }
      }
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amountMinor"
        label="Amount"
        variant="heroTitle"
        describeEffect={outstandingMinor > 0 ? describeEffect : undefined}
      >
        {outstandingMinor > 0 && (
          <Chip
            label={`Full ${formatAmount(outstandingMinor, format)}`}
            onPress={fillOutstandingAmount}
          />
        )}
      </AmountField>
      <DateField control={form.control} name="date" label="Date" />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        isOptional
        placeholder="e.g. Bank transfer"
      />
    </FormSheet>
  );
}
