import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import type { CloseOverlay } from '../../../components/modals/overlayContexts';
import { formatShortDate } from '../../../domain/dates';
import {
  activityEntrySchema,
  type ActivityEntry,
} from '../../../domain/records';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import {
  addEntry,
  deleteTaskRecord,
  saveTaskRecord,
} from '../../../services/taskRecords';

const entryFormSchema = activityEntrySchema.pick({ text: true, date: true });

interface EntrySheetProps {
  taskId: string;
  /** Without entry, adds one. */
  entry?: ActivityEntry;
  onClose: CloseOverlay;
}

export function EntrySheet({
  taskId,
  entry,
  onClose,
}: EntrySheetProps): ReactElement {
  const services = useServices();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: entry ?? { text: '', date: today },
  });
  return (
    <FormSheet
      title={entry ? 'Edit entry' : 'Add entry'}
      subject="Entry"
      form={form}
      onSave={values =>
        entry
          ? saveTaskRecord(services, 'entries', { ...entry, ...values })
          : addEntry(services, { ...values, taskId })
      }
      deletion={
        entry && {
          message: `What you wrote for ${formatShortDate(entry.date, today)} is deleted for good.`,
          onDelete: () => deleteTaskRecord(services, 'entries', entry.id),
        }
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="What happened"
        placeholder="Who you spoke to, and what was agreed"
        multiline
      />
      <DateField control={form.control} name="date" label="Date" />
    </FormSheet>
  );
}
