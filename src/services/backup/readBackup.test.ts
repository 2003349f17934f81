import { createHash } from 'node:crypto';
import { restoreBackupContent } from '../../../test/backupHelpers';
import { createTestContext } from '../../../test/createTestContext';
import fixture from '../../../test/fixtures/backup-v1.json';
import { UNINTERRUPTED_CONTROL } from '../../../test/operationHelpers';
import { buildFileBytes } from '../../../test/sampleFiles';
import { readMoveSnapshot } from '../../../test/storageHelpers';
import { MAX_ATTACHMENT_BYTES } from '../../domain/records';
import { createId } from '../ids';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { readBackup } from './readBackup';

function editFixture(editDocument) {
  const document = structuredClone(fixture);
  editDocument(document);
  return JSON.stringify(document);
}

function encodeAttachment(bytes) {
  return {
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    data: Buffer.from(bytes).toString('base64'),
  };
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function reverseKeys(_key, value) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

async function restoreSnapshot(content) {
  const context = await createTestContext();
  await restoreBackupContent(context, content);
  return readMoveSnapshot(context);
}

describe('a re-saved backup', () => {
  // Large enough that base64 and multi-byte text cross slice and chunk boundaries.
  const json = editFixture(backup => {
    Object.assign(
      backup.attachments[0],
      encodeAttachment(buildFileBytes('pdf', 1700000)),
    );
    backup.entries = Array.from({ length: 60 }, () => ({
      ...fixture.entries[0],
      id: createId(),
      text: '敷ü🏠'.repeat(120),
    }));
  });
  const document = JSON.parse(json);

  test.each([
    ['indentation', JSON.stringify(document, null, 2)],
    [
      'tabs and CRLF',
      `${JSON.stringify(document, null, '\t')}\n`.replace(/\n/g, '\r\n'),
    ],
    ['a byte order mark', `\ufeff${json}`],
    ['reordered keys', JSON.stringify(document, reverseKeys)],
    [
      'escaped non-ASCII text',
      json.replace(/[\u0080-\uffff]/g, escapeCharacter),
    ],
    [
      'escaped slashes and plus signs',
      json.replace(/\//g, '\\/').replace(/\+/g, escapeCharacter),
    ],
    [
      'absent optional fields',
      JSON.stringify(document, (_key, value) => value ?? undefined),
    ],
    [
      'line-wrapped base64',
      JSON.stringify(document, (key, value) =>
        key === 'data' ? value.replace(/.{76}/g, '$&\r\n') : value,
      ),
    ],
    ['a space before the time', json.replace(/T10:/g, ' 10:')],
    [
      'an offset without a colon',
      json.replace(/T10:00:00\.000Z/g, 'T11:00:00+0100'),
    ],
    ['unpadded base64', json.replace(/[=]+"/g, '"')],
    [
      'instants with an offset',
      json.replace(/T10:00:00\.000Z/g, 'T11:00:00+01:00'),
    ],
    [
      'unknown fields',
      JSON.stringify({ ...document, comment: { tags: [1, 2] } }),
    ],
  ])('restores the same with %s', async (_description, content) => {
    expect(await restoreSnapshot(content)).toEqual(await restoreSnapshot(json));
  });

  test.each([1, 2, 3, 4, 5])(
    'restores an escape in base64 that a slice boundary splits after %d characters',
    async characterCount => {
      const reordered = JSON.stringify({ attachments: null, ...document });
      const index = 32 * 1024 - characterCount;
      const content =
        reordered.slice(0, index) +
        escapeCharacter(reordered[index]) +
        reordered.slice(index + 1);
      expect(await restoreSnapshot(content)).toEqual(
        await restoreSnapshot(json),
      );
    },
  );
});

test.each([undefined, null])(
  'restores a file in which every added field is %s',
  async value => {
    const snapshot = await restoreSnapshot(
      editFixture(backup => {
        backup.deductions = value;
        backup.attachments[0].sha256 = value;
        Object.assign(backup.move, {
          currency: 'JPY',
          minorUnitExponent: value,
          senderName: value,
          forwardingAddress: value,
        });
      }),
    );
    expect(snapshot).toMatchObject({
      moves: [
        { minorUnitExponent: 0, senderName: null, forwardingAddress: null },
      ],
      deductions: [],
      attachments: fixture.attachments.map(({ sha256 }) => ({ sha256 })),
    });
  },
);

test('ignores stored notification ids', async () => {
  const snapshot = await restoreSnapshot(
    editFixture(backup => (backup.tasks[0].notificationId = 'other-device')),
  );
  expect(snapshot.tasks[0].notificationId).toBeNull();
});

describe('refusal', () => {
  const json = JSON.stringify(fixture);

  test.each([
    ['an empty file', 'empty', ''],
    ['plain text', 'not_json', 'Dear landlord'],
    ['trailing text', 'not_json', `${json} x`],
    ['a photo', 'not_utf8', buildFileBytes('jpeg')],
    ['UTF-16', 'not_utf8', Buffer.from(`\ufeff${json}`, 'utf16le')],
    ['a cut inside an attachment', 'truncated', json.slice(0, -10)],
    ['a missing last brace', 'truncated', json.slice(0, -1)],
    ['unrelated JSON', 'not_a_backup', '{"name": "handback"}'],
    ['an array', 'not_a_backup', '[]'],
    ['a formatVersion that is text', 'invalid_field', '{"formatVersion": "1"}'],
    [
      'a newer formatVersion',
      'newer_version',
      '{"formatVersion": 2, "moves": []}',
    ],
    ['17 levels of nesting', 'too_deep', `{"a":${'['.repeat(16)}`],
    [
      '100,001 records',
      'too_many_records',
      `{"tasks":[${'{},'.repeat(100001)}`,
    ],
  ])('refuses %s with %s', async (_description, code, content) => {
    await expect(restoreSnapshot(content)).rejects.toMatchObject({ code });
  });

  test.each([
    ['tasks', { deadline: '2027-02-30' }, 'invalid_field'],
    ['tasks', { title: '' }, 'invalid_field'],
    ['tasks', { status: 'done' }, 'invalid_field'],
    ['tasks', { reminderLeadDays: 2 }, 'invalid_field'],
    ['tasks', { createdAt: 'yesterday' }, 'invalid_field'],
    ['tasks', { id: fixture.tasks[1].id }, 'duplicate_id'],
    ['tasks', { moveId: fixture.tasks[1].id }, 'broken_reference'],
    ['payments', { taskId: fixture.move.id }, 'broken_reference'],
    ['payments', { amountMinor: 0 }, 'invalid_field'],
    ['payments', { amountMinor: 1.5 }, 'invalid_field'],
    ['payments', { amountMinor: 1e13 }, 'amount_too_large'],
    ['attachments', { data: 'JVBE!!!!' }, 'invalid_base64'],
    ['attachments', { data: 'JV==JVBE' }, 'invalid_base64'],
    ['attachments', { data: '' }, 'size_mismatch'],
    ['attachments', { data: null }, 'invalid_field'],
    ['attachments', { sizeBytes: 1 }, 'size_mismatch'],
    ['attachments', { mimeType: 'image/png' }, 'type_mismatch'],
    [
      'attachments',
      { data: fixture.attachments[0].data.replace('aXh0', 'aXh1') },
      'checksum_mismatch',
    ],
  ])('refuses %s with %j as %s', async (table, changes, code) => {
    await expect(
      restoreSnapshot(
        editFixture(backup => Object.assign(backup[table][0], changes)),
      ),
    ).rejects.toMatchObject({ code });
  });

  test('refuses a missing table instead of restoring it as empty', async () => {
    await expect(
      restoreSnapshot(editFixture(backup => delete backup.payments)),
    ).rejects.toMatchObject({ code: 'invalid_field', path: ['payments'] });
  });

  test('does not read attachments from a "__proto__" key', async () => {
    const content = json.replace(
      /"attachments":(.*)\}$/,
      '"__proto__":{"attachments":$1}}',
    );
    await expect(restoreSnapshot(content)).rejects.toMatchObject({
      code: 'invalid_field',
      path: ['attachments'],
    });
  });

  test('refuses 31 attachments on one task', async () => {
    const content = editFixture(
      backup =>
        (backup.attachments = Array.from({ length: 31 }, () => ({
          ...fixture.attachments[0],
          id: createId(),
        }))),
    );
    await expect(restoreSnapshot(content)).rejects.toMatchObject({
      code: 'too_many_attachments',
    });
  });

  test('refuses attachment data above MAX_ATTACHMENT_BYTES', async () => {
    const content = editFixture(backup =>
      Object.assign(
        backup.attachments[0],
        encodeAttachment(new Uint8Array(MAX_ATTACHMENT_BYTES + 1)),
      ),
    );
    await expect(restoreSnapshot(content)).rejects.toMatchObject({
      code: 'attachment_too_large',
    });
  });

  test('refuses a file above MAX_BACKUP_BYTES without opening it', async () => {
    const { fileSystem } = await createTestContext();
    const file = {
      sizeBytes: MAX_BACKUP_BYTES + 1,
      openFile: jest.fn(),
      releaseFile: jest.fn(),
    };
    await expect(
      readBackup(fileSystem, file, '/cache', UNINTERRUPTED_CONTROL),
    ).rejects.toMatchObject({ code: 'too_large' });
    expect(file.openFile).not.toHaveBeenCalled();
  });
});
