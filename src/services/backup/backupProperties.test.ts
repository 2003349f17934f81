import fc from 'fast-check';
import { createHash } from 'node:crypto';
import {
  exportBackupBytes,
  restoreBackupContent,
} from '../../../test/backupHelpers';
import {
  buildDeduction,
  buildEntry,
  buildMove,
  buildPayment,
  buildStepEvent,
  buildTask,
  insertRecords,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import fixture from '../../../test/fixtures/backup-v1.json';
import { getPropertyOptions } from '../../../test/propertyOptions';
import { buildFileBytes } from '../../../test/sampleFiles';
import {
  insertAttachment,
  readMoveSnapshot,
} from '../../../test/storageHelpers';
import { addDays } from '../../domain/dates';
import {
  DEDUCTION_STATUSES,
  TASK_CATEGORIES,
  TASK_STATUSES,
} from '../../domain/records';
import { BLOB_CHUNK_BYTES } from '../blobs';
import { BackupError } from './BackupError';
import { backupSchema } from './backupFormat';

const text = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 20 }),
    fc.constantFrom('"data":"', '\\', '</b>\r\n'),
  )
  .map(content => `a${content}z`);
const date = fc
  .integer({ min: -1000, max: 1000 })
  .map(dayOffset => addDays('2027-01-01', dayOffset));
const amountMinor = fc.integer({ min: 1, max: 99999999999 });
const status = fc.constantFrom(...TASK_STATUSES);

const moveArbitrary = fc.record({
  name: text,
  origin: text,
  senderName: fc.option(text),
  forwardingAddress: fc.option(text),
  currency: fc.constant('JPY'),
  minorUnitExponent: fc.constantFrom(0, 2, 3),
});
const taskArbitrary = fc.record({
  fields: fc.record({
    title: text,
    category: fc.constantFrom(...TASK_CATEGORIES),
    provider: fc.option(text),
    notes: fc.option(text),
    deadline: fc.option(date),
    expectedRefundMinor: fc.option(amountMinor),
    status,
    reminderOn: fc.boolean(),
  }),
  stepEvents: fc.array(fc.record({ status, date }), { maxLength: 3 }),
  entries: fc.array(fc.record({ text, date }), { maxLength: 3 }),
  payments: fc.array(fc.record({ amountMinor, date, note: fc.option(text) }), {
    maxLength: 3,
  }),
  deductions: fc.array(
    fc.record({
      amountMinor,
      date,
      reason: text,
      status: fc.constantFrom(...DEDUCTION_STATUSES),
    }),
    { maxLength: 3 },
  ),
  attachments: fc.array(
    fc.record({
      filename: text,
      sizeBytes: fc.oneof(
        fc.integer({ min: 10, max: 50000 }),
        fc.integer({ min: BLOB_CHUNK_BYTES - 2, max: BLOB_CHUNK_BYTES + 3 }),
      ),
    }),
    { maxLength: 2 },
  ),
});

async function insertGeneratedTask(context, generated) {
  const task = buildTask(generated.fields);
  const buildRecords = (buildRecord, table) =>
    generated[table].map(fields => buildRecord({ ...fields, taskId: task.id }));
  insertRecords(context.database, {
    tasks: [task],
    stepEvents: buildRecords(buildStepEvent, 'stepEvents'),
    entries: buildRecords(buildEntry, 'entries'),
    payments: buildRecords(buildPayment, 'payments'),
    deductions: buildRecords(buildDeduction, 'deductions'),
  });
  for (const { filename, sizeBytes } of generated.attachments) {
    await insertAttachment(
      context,
      { taskId: task.id, filename },
      buildFileBytes('pdf', sizeBytes, sizeBytes),
    );
  }
}

test('any move survives export and restore unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      moveArbitrary,
      fc.array(taskArbitrary, { maxLength: 4 }),
      async (moveFields, tasks) => {
        const source = await createTestContext({
          moves: [buildMove(moveFields)],
        });
        for (const task of tasks) {
          await insertGeneratedTask(source, task);
        }
        const target = await createTestContext();

        await restoreBackupContent(target, await exportBackupBytes(source));

        expect(await readMoveSnapshot(target)).toEqual(
          await readMoveSnapshot(source),
        );
      },
    ),
    getPropertyOptions(40),
  );
});

/** The reference reader: whole-file decoding and JSON.parse, with canonical base64. */
function parseWholeFile(bytes) {
  const json = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const backup = backupSchema.parse(JSON.parse(json));
  const attachments = backup.attachments.map(attachment => {
    const content = Buffer.from(attachment.dataPath, 'base64');
    return {
      ...attachment,
      dataPath: content.toString('base64'),
      sha256: createHash('sha256').update(content).digest('hex'),
    };
  });
  return { ...backup, attachments };
}

test('a mutated backup restores what it contains, or is refused and changes nothing', async () => {
  const original = Buffer.from(JSON.stringify(fixture));
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(...Buffer.from('{}[]",:\\=09aZ ')),
  );
  const edit = fc.tuple(
    fc.noBias(fc.nat(original.length)),
    fc.nat(3),
    fc.array(byte, { maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(edit, { minLength: 1, maxLength: 2 }),
      async edits => {
        const bytes = edits.reduce(
          (current, [index, deleteCount, insertion]) =>
            Buffer.concat([
              current.subarray(0, index),
              Buffer.from(insertion),
              current.subarray(index + deleteCount),
            ]),
          original,
        );
        const context = await createTestContext({
          moves: [buildMove()],
          tasks: [buildTask()],
        });
        const oldSnapshot = await readMoveSnapshot(context);

        const error = await restoreBackupContent(context, bytes).catch(
          rejection => rejection,
        );

        if (error) {
          expect(error).toBeInstanceOf(BackupError);
          expect(await readMoveSnapshot(context)).toEqual(oldSnapshot);
        } else {
          expect(parseWholeFile(await exportBackupBytes(context))).toEqual({
            ...parseWholeFile(bytes),
            exportedAt: fixture.exportedAt,
          });
        }
        expect(context.fileSystem.listFiles()).toEqual([]);
      },
    ),
    getPropertyOptions(3000),
  );
});
