import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AmountField } from '../../../components/forms/AmountField';
import { ChipField } from '../../../components/forms/ChipField';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { CloseOverlay } from '../../../components/modals/overlayContexts';
import { Text } from '../../../components/ui/Text';
import { formatAmount, formatDecimal } from '../../../domain/amountFormat';
import { createPositiveAmountTextSchema } from '../../../domain/amountSchema';
import { DEDUCTION_STATUS_LABELS } from '../../../domain/labels';
import {
  DEDUCTION_STATUSES,
  deductionSchema,
  type Deduction,
  type DeductionStatus,
} from '../../../domain/records';
import { useAmountFormat } from '../../../hooks/useMove';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import {
  addDeduction,
  deleteTaskRecord,
  saveTaskRecord,
} from '../../../services/taskRecords';

const STATUS_OPTIONS = DEDUCTION_STATUSES.map(value => ({
  value,
  label: DEDUCTION_STATUS_LABELS[value],
}));

const STATUS_EXPLANATIONS: Record<DeductionStatus, string> = {
  accepted: 'You agree with it, so it lowers what you expect back.',
  disputed: 'You don’t agree with it, so it stays outstanding.',
};

interface DeductionSheetProps {
  taskId: string;
  /** Without deduction, adds one. */
  deduction?: Deduction;
  onClose: CloseOverlay;
}

export function DeductionSheet({
  taskId,
  deduction,
  onClose,
}: DeductionSheetProps): ReactElement {
  const services = useServices();
  const format = useAmountFormat();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(
      deductionSchema.pick({ reason: true, date: true, status: true }).extend({
        amountMinor: createPositiveAmountTextSchema(format),
      }),
    ),
    defaultValues: deduction
      ? {
          ...deduction,
          amountMinor: formatDecimal(deduction.amountMinor, format),
        }
      : {
          amountMinor: '',
          reason: '',
          date: today,
          status: 'accepted' as const,
        },
  });
  const status = useWatch({ control: form.control, name: 'status' });

  return (
    <FormSheet
      title={deduction ? 'Edit deduction' : 'Add deduction'}
      subject="Deduction"
      form={form}
      onSave={values =>
        deduction
          ? saveTaskRecord(services, 'deductions', { ...deduction, ...values })
          : addDeduction(services, { ...values, taskId })
      }
      deletion={
        deduction && {
          message: `“${deduction.reason}” (${formatAmount(deduction.amountMinor, format)}) is removed from this refund.`,
          onDelete: () =>
            deleteTaskRecord(services, 'deductions', deduction.id),
        }
      }
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amountMinor"
        label="Amount"
        variant="heroTitle"
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="e.g. Final bill or cleaning"
      />
      <ChipField
        control={form.control}
        name="status"
        label="Status"
        options={STATUS_OPTIONS}
      />
      <Text variant="caption" color="textSecondary">
        {STATUS_EXPLANATIONS[status]}
      </Text>
      <DateField control={form.control} name="date" label="Date" />
    </FormSheet>
  );
}
