import type {
  RecordsByTable,
  TableName,
  TaskChildTableName,
} from '../domain/records';
import type { DatabaseWriter } from './Database';

/** Uncached record storage beneath createDatabase. Every read returns new plain objects. */
export interface StorageEngine {
  readRecord<Table extends TableName>(
    table: Table,
    id: string,
  ): RecordsByTable[Table] | null;
  readRecords<Table extends TableName>(table: Table): RecordsByTable[Table][];
  readRecordsByTask<Table extends TaskChildTableName>(
    table: Table,
    taskId: string,
  ): RecordsByTable[Table][];
  /** Reads inside writeRecords see its writes. Rolls back on throw; throws when nested. */
  runTransaction(writeRecords: (writer: DatabaseWriter) => void): void;
}
