import {
  buildAttachment,
  buildMove,
  buildTask,
  insertRecords,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import {
  createCancellingControl,
  UNINTERRUPTED_CONTROL,
} from '../../../test/operationHelpers';
import { buildFileBytes } from '../../../test/sampleFiles';
import { listStoredBlobs } from '../../../test/storageHelpers';
import { MAX_ATTACHMENT_BYTES } from '../../domain/records';
import { deleteOrphanedBlobs } from '../blobs';
import { CancellationError } from '../operations';
import { pickDocuments } from '../pickedFiles';
import { attachFiles } from './attachFiles';

const task = buildTask();
const JPEG_FILE = { filename: 'Carpet.jpg', bytes: buildFileBytes('jpeg') };

let context;

async function attachDocuments(selection, control = UNINTERRUPTED_CONTROL) {
  context.documentPicker.selection = selection;
  const rejections = await attachFiles(
    context,
    task.id,
    await pickDocuments(context, { allowMultiple: true }),
    control,
  );
  return rejections.map(({ reason }) => reason);
}

beforeEach(async () => {
  context = await createTestContext({ moves: [buildMove()], tasks: [task] });
});

test.each([
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['heic', 'image/heic'],
  ['heic10Bit', 'image/heic'],
  ['pdf', 'application/pdf'],
])('detects %s as %s from the signature', async (format, mimeType) => {
  await attachDocuments([
    { filename: 'download', bytes: buildFileBytes(format) },
  ]);
  expect(context.database.listRecords('attachments')).toMatchObject([
    { mimeType },
  ]);
});

test('stores the file byte for byte', async () => {
  await attachDocuments([JPEG_FILE]);
  expect(listStoredBlobs(context)).toEqual([JPEG_FILE.bytes]);
});

test('rejects a .docx that was renamed to .pdf', async () => {
  expect(
    await attachDocuments([
      { filename: 'Lease.pdf', bytes: buildFileBytes('docx') },
    ]),
  ).toEqual(['unsupported_type']);
});

test('rejects an empty file', async () => {
  expect(
    await attachDocuments([{ filename: 'Scan.pdf', bytes: new Uint8Array() }]),
  ).toEqual(['empty']);
});

test('accepts a file of exactly MAX_ATTACHMENT_BYTES', async () => {
  expect(
    await attachDocuments([
      {
        filename: 'Scan.pdf',
        bytes: buildFileBytes('pdf', MAX_ATTACHMENT_BYTES),
      },
    ]),
  ).toEqual([]);
});

test.each([MAX_ATTACHMENT_BYTES + 1, null, 100])(
  'rejects one byte more without reading it when the reported size is %s',
  async sizeBytes => {
    const readSpy = jest.spyOn(context.fileSystem, 'readBase64Range');
    expect(
      await attachDocuments([
        {
          filename: 'Scan.pdf',
          sizeBytes,
          bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1),
        },
      ]),
    ).toEqual(['too_large']);
    expect(readSpy).not.toHaveBeenCalled();
  },
);

test('attaches the 30th file and rejects the 31st', async () => {
  insertRecords(context.database, {
    attachments: Array.from({ length: 29 }, () =>
      buildAttachment({ taskId: task.id }),
    ),
  });
  expect(await attachDocuments([JPEG_FILE, JPEG_FILE])).toEqual([
    'limit_reached',
  ]);
});

test('attaches an undecodable image without a thumbnail', async () => {
  jest
    .spyOn(context.imageResizer, 'resizeImage')
    .mockRejectedValue(new Error('decode failed'));
  expect(await attachDocuments([JPEG_FILE])).toEqual([]);
  expect(context.database.listRecords('thumbnails')).toEqual([]);
});

test('deletes the blob when its record cannot be written', async () => {
  jest.spyOn(context.database, 'runTransaction').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  expect(await attachDocuments([JPEG_FILE])).toEqual(['write_failed']);
  expect(listStoredBlobs(context)).toEqual([]);
});

test('keeps a blob whose record is pending while a cleanup is requested', async () => {
  const { appendChunk } = context.blobStore;
  context.blobStore.appendChunk = async (blobId, base64) => {
    await appendChunk(blobId, base64);
    deleteOrphanedBlobs(context);
    await new Promise(resolve => setTimeout(resolve));
  };
  await attachDocuments([JPEG_FILE]);
  expect(listStoredBlobs(context)).toHaveLength(1);
});

test('deletes the plaintext copies of accepted and rejected files', async () => {
  await attachDocuments([
    JPEG_FILE,
    { filename: 'Lease.docx', bytes: buildFileBytes('docx') },
    { ...JPEG_FILE, sizeBytes: MAX_ATTACHMENT_BYTES + 1 },
  ]);
  expect(await context.fileSystem.listTemporaryPaths()).toEqual([]);
});

test('deletes the remaining plaintext copies after a cancel', async () => {
  await expect(
    attachDocuments([JPEG_FILE, JPEG_FILE], createCancellingControl(1)),
  ).rejects.toThrow(CancellationError);
  expect(await context.fileSystem.listTemporaryPaths()).toEqual([]);
});
