import type Realm from 'realm';
import type { RecordsByTable, TableName } from '../../../domain/records';

/** Any change to the schemas needs a higher version and a tested migration. */
export const SCHEMA_VERSION = 1;

type TableSchemas = {
  [Table in TableName]: Realm.ObjectSchema & {
    properties: Record<
      keyof RecordsByTable[Table],
      string | Realm.PropertySchema
    >;
  };
};

const INDEXED_STRING: Realm.PropertySchema = { type: 'string', indexed: true };

// Dates and instants are stored as ISO 8601 strings, so no time zone applies to them.
export const TABLE_SCHEMAS: TableSchemas = {
  moves: {
    name: 'Move',
    primaryKey: 'id',
    properties: {
      id: 'string',
      name: 'string',
      departureDate: 'string',
      origin: 'string',
      destination: 'string',
      currency: 'string',
      minorUnitExponent: 'int',
      senderName: 'string?',
      forwardingAddress: 'string?',
      createdAt: 'string',
      updatedAt: 'string',
    },
  },
  tasks: {
    name: 'Task',
    primaryKey: 'id',
    properties: {
      id: 'string',
      moveId: 'string',
      title: 'string',
      category: 'string',
      provider: 'string?',
      deadline: 'string?',
      reference: 'string?',
      notes: 'string?',
      expectedRefundMinor: 'int?',
      status: 'string',
      reminderOn: 'bool',
      reminderLeadDays: 'int',
      notificationId: 'string?',
      createdAt: 'string',
      updatedAt: 'string',
    },
  },
  stepEvents: {
    name: 'StepEvent',
    primaryKey: 'id',
    properties: {
      id: 'string',
      taskId: INDEXED_STRING,
      status: 'string',
      date: 'string',
      createdAt: 'string',
    },
  },
  entries: {
    name: 'ActivityEntry',
    primaryKey: 'id',
    properties: {
      id: 'string',
      taskId: INDEXED_STRING,
      date: 'string',
      text: 'string',
      createdAt: 'string',
    },
  },
  payments: {
    name: 'Payment',
    primaryKey: 'id',
    properties: {
      id: 'string',
      taskId: INDEXED_STRING,
      amountMinor: 'int',
      date: 'string',
      note: 'string?',
    },
  },
  deductions: {
    name: 'Deduction',
    primaryKey: 'id',
    properties: {
      id: 'string',
      taskId: INDEXED_STRING,
      amountMinor: 'int',
      reason: 'string',
      date: 'string',
      status: 'string',
    },
  },
  attachments: {
    name: 'Attachment',
    primaryKey: 'id',
    properties: {
      id: 'string',
      taskId: INDEXED_STRING,
      filename: 'string',
      mimeType: 'string',
      sizeBytes: 'int',
      sha256: 'string',
      blobId: 'string',
      source: 'string',
      createdAt: 'string',
    },
  },
  thumbnails: {
    name: 'Thumbnail',
    primaryKey: 'id',
    properties: { id: 'string', jpegBase64: 'string' },
  },
  settings: {
    name: 'Settings',
    primaryKey: 'id',
    properties: {
      id: 'string',
      lockEnabled: 'bool',
      remindersEnabled: 'bool',
      notificationPermissionRequested: 'bool',
      lastBackupAt: 'string?',
      dataRevision: 'int',
      lastBackupRevision: 'int?',
    },
  },
};

export const BLOB_CHUNK_SCHEMA: Realm.ObjectSchema = {
  name: 'BlobChunk',
  properties: { blobId: INDEXED_STRING, chunkIndex: 'int', data: 'data' },
};
