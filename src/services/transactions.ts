import type { RecordsByTable, TableName } from '../domain/records';
import type { Database, DatabaseWriter } from '../platform/Database';
import { readSettings } from './settings';

/** Runs a transaction that changes backed-up data, and increments Settings.dataRevision in it. */
export function runMoveTransaction(
  database: Database,
  writeRecords: (writer: DatabaseWriter) => void,
): void {
  database.runTransaction(writer => {
    const settings = readSettings(database);
    writer.upsertRecord('settings', {
      ...settings,
      dataRevision: settings.dataRevision + 1,
    });
    writeRecords(writer);
  });
}

export function requireRecord<Table extends TableName>(
  database: Database,
  table: Table,
  id: string,
): RecordsByTable[Table] {
  const record = database.getRecord(table, id);
  if (!record) {
    throw new Error(`table ${table} has no record with id ${id}`);
  }
  return record;
}
