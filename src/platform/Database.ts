import type {
  RecordsByTable,
  TableName,
  TaskChildTableName,
} from '../domain/records';

export interface DatabaseWriter {
  /** Throws when record violates the table's schema. */
  upsertRecord<Table extends TableName>(
    table: Table,
    record: RecordsByTable[Table],
  ): void;
  /** Does nothing when id does not exist. */
  deleteRecord(table: TableName, id: string): void;
}

/**
 * Records and lists are immutable and keep their identity until a write changes
 * them. List order is unspecified.
 */
export interface Database {
  getRecord<Table extends TableName>(
    table: Table,
    id: string,
  ): RecordsByTable[Table] | null;
  listRecords<Table extends TableName>(
    table: Table,
  ): readonly RecordsByTable[Table][];
  listRecordsByTask<Table extends TaskChildTableName>(
    table: Table,
    taskId: string,
  ): readonly RecordsByTable[Table][];
  /** Increases with each commit of this instance. */
  getCommitCount(): number;
  /** Calls listener after each commit. Returns the unsubscribe function. */
  subscribeToCommits(listener: () => void): () => void;
  /** Synchronous and not nestable. Rolls back and rethrows when writeRecords or the commit throws. */
  runTransaction(writeRecords: (writer: DatabaseWriter) => void): void;
}
