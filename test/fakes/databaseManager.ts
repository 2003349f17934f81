import { toUint8Array } from 'js-base64';
import { createElement } from 'react';
import {
  TABLE_NAMES,
  type RecordsByTable,
  type TableName,
} from '../../src/domain/records';
import type { BlobStore } from '../../src/platform/BlobStore';
import { createDatabase } from '../../src/platform/createDatabase';
import {
  DatabaseContext,
  ENCRYPTION_KEY_BYTES,
  type DatabaseManager,
} from '../../src/platform/DatabaseManager';
import type { StorageEngine } from '../../src/platform/StorageEngine';

type Tables = { [Table in TableName]: Map<string, RecordsByTable[Table]> };

/** The persistent state; structured-cloneable. */
export interface FakeDatabaseFiles {
  encryptionKey: Uint8Array;
  tables: Tables;
  blobs: Map<string, Uint8Array[]>;
}

interface FakeDatabaseManager extends DatabaseManager {
  files: FakeDatabaseFiles | null;
  /** While set, every commit and blob write fails with it. */
  writeError: Error | null;
  /** The blobId of every readChunk call. */
  readBlobIds: string[];
  /** Called after each change to files. */
  onChange(): void;
}

function createEngine(
  manager: FakeDatabaseManager,
  getFiles: () => FakeDatabaseFiles,
): StorageEngine {
  let isInTransaction = false;
  return {
    readRecord(table, id) {
      const record = getFiles().tables[table].get(id);
      return record ? { ...record } : null;
    },
    readRecords: table =>
      [...getFiles().tables[table].values()].map(record => ({ ...record })),
    readRecordsByTask: (table, taskId) =>
      [...getFiles().tables[table].values()]
        .filter(record => record.taskId === taskId)
        .map(record => ({ ...record })),
    runTransaction(writeRecords) {
      if (isInTransaction) {
        throw new Error('runTransaction called inside a transaction');
      }
      const { tables } = getFiles();
      const undoLog: (() => void)[] = [];
      function logPreviousRecord<Table extends TableName>(
        table: Table,
        id: string,
      ): void {
        const record = tables[table].get(id);
        undoLog.push(() =>
          record ? tables[table].set(id, record) : tables[table].delete(id),
        );
      }
      isInTransaction = true;
      try {
        writeRecords({
          upsertRecord(table, record) {
            logPreviousRecord(table, record.id);
            tables[table].set(record.id, { ...record });
          },
          deleteRecord(table, id) {
            logPreviousRecord(table, id);
            tables[table].delete(id);
          },
        });
        if (manager.writeError) {
          throw manager.writeError;
        }
      } catch (error) {
        undoLog.reverse().forEach(undoChange => undoChange());
        throw error;
      } finally {
        isInTransaction = false;
      }
      manager.onChange();
    },
  };
}

function createBlobStore(
  manager: FakeDatabaseManager,
  getFiles: () => FakeDatabaseFiles,
): BlobStore {
  return {
    async appendChunk(blobId, base64) {
      if (manager.writeError) {
        throw manager.writeError;
      }
      if (base64.length % 4 !== 0 || !/^[A-Za-z0-9+/]*={0,2}$/.test(base64)) {
        throw new Error(`base64 of blobId ${blobId} is invalid`);
      }
      const { blobs } = getFiles();
      blobs.set(blobId, [...(blobs.get(blobId) ?? []), toUint8Array(base64)]);
      manager.onChange();
    },
    async readChunk(blobId, chunkIndex) {
      const chunks = getFiles().blobs.get(blobId);
      if (!chunks) {
        throw new Error(`blobId ${blobId} does not exist`);
      }
      manager.readBlobIds.push(blobId);
      return chunks[chunkIndex]?.slice() ?? null;
    },
    listBlobIds: async () => [...getFiles().blobs.keys()],
    async deleteBlobs(blobIds) {
      const { blobs } = getFiles();
      blobIds.forEach(blobId => blobs.delete(blobId));
      manager.onChange();
    },
  };
}

export function createFakeDatabaseManager(): FakeDatabaseManager {
  let openConnectionCount = 0;
  const manager: FakeDatabaseManager = {
    files: null,
    writeError: null,
    readBlobIds: [],
    onChange: () => undefined,
    hasDatabase: async () => manager.files !== null,
    async openDatabase(encryptionKey) {
      if (encryptionKey.length !== ENCRYPTION_KEY_BYTES) {
        throw new Error(`encryptionKey has ${encryptionKey.length} bytes`);
      }
      const files = (manager.files ??= {
        encryptionKey,
        tables: Object.fromEntries(
          TABLE_NAMES.map(table => [table, new Map()]),
        ) as Tables,
        blobs: new Map(),
      });
      if (files.encryptionKey.join() !== encryptionKey.join()) {
        throw new Error('encryptionKey does not decrypt the database');
      }

      let isOpen = true;
      openConnectionCount += 1;
      function getFiles(): FakeDatabaseFiles {
        if (!isOpen) {
          throw new Error('connection is closed');
        }
        return files;
      }
      const database = createDatabase(createEngine(manager, getFiles));
      return {
        database,
        blobStore: createBlobStore(manager, getFiles),
        DatabaseProvider: ({ children }) =>
          createElement(DatabaseContext, { value: database }, children),
        close() {
          openConnectionCount -= isOpen ? 1 : 0;
          isOpen = false;
        },
      };
    },
    async deleteDatabase() {
      if (openConnectionCount > 0) {
        throw new Error('deleteDatabase called while a connection is open');
      }
      manager.files = null;
      manager.onChange();
    },
  };
  return manager;
}
