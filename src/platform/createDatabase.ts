import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type RecordsByTable,
  type TableName,
} from '../domain/records';
import type { Database, DatabaseWriter } from './Database';
import type { StorageEngine } from './StorageEngine';
import { TableCache } from './TableCache';

type TableCaches = { [Table in TableName]: TableCache<RecordsByTable[Table]> };

interface Subscription {
  table: TableName;
  listener: () => void;
}

/**
 * Adds validation, stable identities and change notifications to engine. The
 * result must be the only writer of engine.
 */
export function createDatabase(engine: StorageEngine): Database {
  const caches = Object.fromEntries(
    TABLE_NAMES.map(table => [table, new TableCache()]),
  ) as TableCaches;
  const subscriptions = new Set<Subscription>();

  const getRecord: Database['getRecord'] = (table, id) =>
    caches[table].getRecord(id, () => engine.readRecord(table, id));

  function runTransaction(
    writeRecords: (writer: DatabaseWriter) => void,
  ): void {
    const changedTables = new Set<TableName>();
    const undoLog: (() => void)[] = [];

    function updateCache<Table extends TableName>(
      table: Table,
      id: string,
      newRecord: RecordsByTable[Table] | null,
    ): void {
      const oldRecord = getRecord(table, id);
      caches[table].replaceRecord(oldRecord, newRecord);
      undoLog.push(() => caches[table].replaceRecord(newRecord, oldRecord));
      changedTables.add(table);
    }

    try {
      engine.runTransaction(engineWriter =>
        writeRecords({
          upsertRecord(table, record) {
            const validRecord = RECORD_SCHEMAS[table].parse(record);
            updateCache(table, validRecord.id, validRecord);
            engineWriter.upsertRecord(table, validRecord);
          },
          deleteRecord(table, id) {
            updateCache(table, id, null);
            engineWriter.deleteRecord(table, id);
          },
        }),
      );
    } catch (error) {
      undoLog.reverse().forEach(undoChange => undoChange());
      throw error;
    }

    for (const { table, listener } of [...subscriptions]) {
      if (changedTables.has(table)) {
        listener();
      }
    }
  }

  return {
    getRecord,
    listRecords: table =>
      caches[table].listRecords(() => engine.readRecords(table)),
    listRecordsByTask: (table, taskId) =>
      caches[table].listRecordsByTask(taskId, () =>
        engine.readRecordsByTask(table, taskId),
      ),
    subscribeToTable(table, listener) {
      const subscription = { table, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    runTransaction,
  };
}
