import {
  TASK_CHILD_TABLE_NAMES,
  type Attachment,
  type TableName,
} from '../src/domain/records';
import { compareStrings } from '../src/domain/sorting';
import { createBlobFromFile, streamBlobBase64 } from '../src/services/blobs';
import type { ServiceContext } from '../src/services/ServiceContext';
import { buildAttachment, insertRecords } from './builders';
import type { FakeDeviceServices } from './fakes/deviceServices';
import { buildPickedFile } from './operationHelpers';
import { buildFileBytes } from './sampleFiles';

/** Reads the fake's persistent state, bypassing the app's cache. */
export function listStoredRecords<Table extends TableName>(
  device: FakeDeviceServices,
  table: Table,
) {
  return [...(device.databaseManager.files?.tables[table].values() ?? [])];
}

export function listStoredBlobs(device: FakeDeviceServices) {
  return [...(device.databaseManager.files?.blobs.values() ?? [])].map(
    chunks => new Uint8Array(Buffer.concat(chunks)),
  );
}

export async function insertAttachment(
  context: ServiceContext,
  overrides: Partial<Attachment> & { taskId: string },
  bytes = buildFileBytes('pdf'),
) {
  const file = buildPickedFile(context.fileSystem, 'attachment', bytes);
  const path = await file.openFile();
  const sha256 = await context.fileSystem.calculateSha256(path);
  const blobId = await createBlobFromFile(context, path, bytes.length);
  await file.releaseFile();
  const attachment = buildAttachment({
    sizeBytes: bytes.length,
    sha256,
    blobId,
    ...overrides,
  });
  insertRecords(context.database, { attachments: [attachment] });
  return attachment;
}

async function readBlobBase64(context: ServiceContext, blobId: string) {
  let content = '';
  await streamBlobBase64(context, blobId, async base64 => {
    content += base64;
  });
  return content;
}

/** Returns everything that a backup covers, in id order, with base64 content in place of blob ids. */
export async function readMoveSnapshot(context: ServiceContext) {
  const snapshot: Record<string, unknown[]> = {};
  for (const table of ['moves', 'tasks', ...TASK_CHILD_TABLE_NAMES] as const) {
    const records = [...context.database.listRecords(table)].sort(
      (left, right) => compareStrings(left.id, right.id),
    );
    snapshot[table] = await Promise.all(
      records.map(async record =>
        'blobId' in record
          ? {
              ...record,
              blobId: await readBlobBase64(context, record.blobId),
            }
          : record,
      ),
    );
  }
  return snapshot;
}
