import { unzipSync } from 'fflate';
import { buildMove, buildTask } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import {
  createCancellingControl,
  UNINTERRUPTED_CONTROL,
} from '../../../test/operationHelpers';
import { buildFileBytes } from '../../../test/sampleFiles';
import { insertAttachment } from '../../../test/storageHelpers';
import { MAX_ATTACHMENT_BYTES } from '../../domain/records';
import { CancellationError } from '../operations';
import { exportAttachmentArchive } from './exportAttachmentArchive';

const tasks = [
  buildTask({ title: 'Gas/water' }),
  buildTask({ title: 'Gas/water' }),
];
const taskIds = tasks.map(({ id }) => id);
const [taskId] = taskIds;

let context;

async function exportEntries(
  selectedIds = taskIds,
  control = UNINTERRUPTED_CONTROL,
) {
  const file = await exportAttachmentArchive(
    context,
    { taskIds: selectedIds, includesEntries: true },
    control,
  );
  return unzipSync(context.fileSystem.readBytes(file.path));
}

beforeEach(async () => {
  context = await createTestContext({ moves: [buildMove()], tasks });
  await insertAttachment(context, { taskId });
  await insertAttachment(context, { taskId: taskIds[1] });
});

test('contains the report and a separate directory for each task', async () => {
  expect(Object.keys(await exportEntries())).toEqual([
    'Closure report.pdf',
    '1 Gas water/Handover.pdf',
    '2 Gas water/Handover.pdf',
  ]);
});

test('keeps duplicate, non-Latin and path-like filenames inside the selected task’s directory', async () => {
  for (const filename of ['handover.pdf', '契約書.pdf', '../../lease.pdf']) {
    await insertAttachment(context, { taskId, filename });
  }
  expect(Object.keys(await exportEntries([taskId]))).toEqual([
    'Closure report.pdf',
    '1 Gas water/Handover.pdf',
    '1 Gas water/handover (2).pdf',
    '1 Gas water/契約書.pdf',
    '1 Gas water/lease.pdf',
  ]);
});

test('stores a multi-chunk file unaltered', async () => {
  const bytes = buildFileBytes('pdf', 2000000);
  await insertAttachment(context, { taskId, filename: 'Large.pdf' }, bytes);
  expect(
    Buffer.compare((await exportEntries())['1 Gas water/Large.pdf'], bytes),
  ).toBe(0);
});

test('is not refused when the recorded sizes exceed the backup limit', async () => {
  for (let index = 0; index < 15; index++) {
    await insertAttachment(context, {
      taskId,
      sizeBytes: MAX_ATTACHMENT_BYTES,
    });
  }
  expect(Object.keys(await exportEntries())).toHaveLength(18);
});

test('leaves only the archive on disk', async () => {
  await exportEntries();
  expect(context.fileSystem.listFiles()).toEqual([
    expect.stringMatching(/\/Leaving Berlin evidence pack 2027-01-09\.zip$/),
  ]);
});

test.each([
  ['pdfGenerator', 'generatePdf'],
  ['fileSystem', 'moveFile'],
  ['blobStore', 'readChunk'],
  ['zipArchiver', 'zipDirectory'],
])('leaves no file when %s.%s fails', async (service, method) => {
  jest.spyOn(context[service], method).mockRejectedValue(new Error('ENOSPC'));
  await expect(exportEntries()).rejects.toThrow('ENOSPC');
  expect(await context.fileSystem.listTemporaryPaths()).toEqual([]);
});

test('leaves no file after a cancel during zipping', async () => {
  await expect(
    exportEntries(taskIds, createCancellingControl(2)),
  ).rejects.toThrow(CancellationError);
  expect(await context.fileSystem.listTemporaryPaths()).toEqual([]);
});
