import type {
  ActivityEntry,
  Deduction,
  Payment,
  RecordsByTable,
} from '../domain/records';
import { createId } from './ids';
import type { ServiceContext } from './ServiceContext';
import { getTimestamp } from './time';
import { requireRecord, runMoveTransaction } from './transactions';

/** Tables whose records the user adds to a task, edits and deletes directly. */
type EditableTableName = 'payments' | 'deductions' | 'entries';

/** Inserts or replaces record. Throws when record.taskId does not exist. */
export function saveTaskRecord<Table extends EditableTableName>(
  { database }: ServiceContext,
  table: Table,
  record: RecordsByTable[Table],
): void {
  requireRecord(database, 'tasks', record.taskId);
  runMoveTransaction(database, writer => writer.upsertRecord(table, record));
}

export function deleteTaskRecord(
  { database }: ServiceContext,
  table: EditableTableName,
  id: string,
): void {
  runMoveTransaction(database, writer => writer.deleteRecord(table, id));
}

export function addPayment(
  context: ServiceContext,
  input: Omit<Payment, 'id'>,
): void {
  saveTaskRecord(context, 'payments', { ...input, id: createId() });
}

export function addDeduction(
  context: ServiceContext,
  input: Omit<Deduction, 'id'>,
): void {
  saveTaskRecord(context, 'deductions', { ...input, id: createId() });
}

export function addEntry(
  context: ServiceContext,
  input: Omit<ActivityEntry, 'id' | 'createdAt'>,
): void {
  saveTaskRecord(context, 'entries', {
    ...input,
    id: createId(),
    createdAt: getTimestamp(context),
  });
}
