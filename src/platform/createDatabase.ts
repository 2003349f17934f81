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

/**
 * Adds validation, stable identities and change notifications to engine. The
 * result must be the only writer of engine.
 */
export function createDatabase(engine: StorageEngine): Database {
  const caches = Object.fromEntries(
    TABLE_NAMES.map(table => [table, new TableCache()]),
  ) as TableCaches;
  const listeners = new Set<() => void>();
  let commitCount = 0;

  const getRecord: Database['getRecord'] = (table, id) =>
    caches[table].getRecord(id, () => engine.readRecord(table, id));

  function runTransaction(
    writeRecords: (writer: DatabaseWriter) => void,
  ): void {
    const undoLog: (() => void)[] = [];

    function updateCache<Table extends TableName>(
      table: Table,
      id: string,
      newRecord: RecordsByTable[Table] | null,
    ): void {
      const oldRecord = getRecord(table, id);
      caches[table].replaceRecord(oldRecord, newRecord);
      undoLog.push(() => caches[table].replaceRecord(newRecord, oldRecord));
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

    commitCount += 1;
    [...listeners].forEach(listener => listener());
  }

  return {
    getRecord,
    listRecords: table =>
      caches[table].listRecords(() => engine.readRecords(table)),
    listRecordsByTask: (table, taskId) =>
      caches[table].listRecordsByTask(taskId, () =>
        engine.readRecordsByTask(table, taskId),
      ),
    getCommitCount: () => commitCount,
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    runTransaction,
  };
}
