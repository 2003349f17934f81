interface CachedRecord {
  id: string;
  taskId?: string;
}

/** Gives the records and lists of one table a stable identity between writes. */
export class TableCache<Item extends CachedRecord> {
  private readonly recordsById = new Map<string, Item>();
  private readonly listsByTaskId = new Map<string, readonly Item[]>();
  private fullList: readonly Item[] | null = null;
  private isFullyLoaded = false;

  getRecord(id: string, readRecord: () => Item | null): Item | null {
    const cachedRecord = this.recordsById.get(id);
    if (cachedRecord || this.isFullyLoaded) {
      return cachedRecord ?? null;
    }
    const record = readRecord();
    return record && this.internRecord(record);
  }

  listRecords(readRecords: () => Item[]): readonly Item[] {
    if (!this.isFullyLoaded) {
      readRecords().forEach(record => this.internRecord(record));
      this.isFullyLoaded = true;
    }
    this.fullList ??= [...this.recordsById.values()];
    return this.fullList;
  }

  listRecordsByTask(
    taskId: string,
    readRecords: () => Item[],
  ): readonly Item[] {
    let records = this.listsByTaskId.get(taskId);
    if (!records) {
      records = readRecords().map(record => this.internRecord(record));
      this.listsByTaskId.set(taskId, records);
    }
    return records;
  }

  /** oldRecord is null for an insert; newRecord is null for a deletion. */
  replaceRecord(oldRecord: Item | null, newRecord: Item | null): void {
    if (newRecord) {
      this.recordsById.set(newRecord.id, newRecord);
    } else if (oldRecord) {
      this.recordsById.delete(oldRecord.id);
    }
    this.fullList = null;
    for (const taskId of [oldRecord?.taskId, newRecord?.taskId]) {
      if (taskId) {
        this.listsByTaskId.delete(taskId);
      }
    }
  }

  private internRecord(record: Item): Item {
    const internedRecord = this.recordsById.get(record.id) ?? record;
    this.recordsById.set(record.id, internedRecord);
    return internedRecord;
  }
}
