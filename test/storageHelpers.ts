import { fromUint8Array } from 'js-base64';
import {
  TASK_CHILD_TABLE_NAMES,
  type Attachment,
  type TableName,
} from '../src/domain/records';
import { compareStrings } from '../src/domain/sorting';
import type { ServiceContext } from '../src/services/ServiceContext';
import { buildAttachment, insertRecords } from './builders';
import type { FakeDeviceServices } from './fakes/deviceServices';
import { buildFileBytes } from './sampleFiles';

/** Reads the fake's persistent state, bypassing the app's cache. */
export function listStoredRecords<Table extends TableName>(
  device: FakeDeviceServices,
  table: Table,
) {
  return [...(device.databaseManager.files?.tables[table].values() ?? [])];
}

export function listStoredBlobs(device: FakeDeviceServices) {
  return [...(device.databaseManager.files?.blobs.values() ?? [])];
}

export async function insertAttachment(
  context: ServiceContext,
  overrides: Partial<Attachment> & { taskId: string },
  bytes = buildFileBytes('pdf'),
) {
  const attachment = buildAttachment({ sizeBytes: bytes.length, ...overrides });
  await context.blobStore.writeBlob(attachment.blobId, fromUint8Array(bytes));
  insertRecords(context.database, { attachments: [attachment] });
  return attachment;
}

/** Returns everything that a backup covers, in id order, with base64 content in place of blob ids. */
export async function readMoveSnapshot({
  database,
  blobStore,
}: ServiceContext) {
  const snapshot: Record<string, unknown[]> = {};
  for (const table of ['moves', 'tasks', ...TASK_CHILD_TABLE_NAMES] as const) {
    const records = [...database.listRecords(table)].sort((left, right) =>
      compareStrings(left.id, right.id),
    );
    snapshot[table] = await Promise.all(
      records.map(async record =>
        'blobId' in record
          ? {
              ...record,
              blobId: fromUint8Array(await blobStore.readBlob(record.blobId)),
            }
          : record,
      ),
    );
  }
  return snapshot;
}
