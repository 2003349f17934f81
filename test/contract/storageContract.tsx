import { act, renderHook } from '@testing-library/react-native';
import { MAX_ATTACHMENT_BYTES, TABLE_NAMES } from '../../src/domain/records';
import { useTasks } from '../../src/hooks/useDatabaseQuery';
import type {
  DatabaseConnection,
  DatabaseManager,
} from '../../src/platform/DatabaseManager';
import { exportAttachment } from '../../src/services/attachments/attachments';
import { readSettings } from '../../src/services/settings';
import {
  buildAttachment,
  buildDeduction,
  buildEntry,
  buildMove,
  buildPayment,
  buildStepEvent,
  buildTask,
  insertRecords,
} from '../builders';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import { buildFileBytes } from '../sampleFiles';
import { insertAttachment } from '../storageHelpers';

const ENCRYPTION_KEY = new Uint8Array(64).fill(7);
const WRONG_KEY = new Uint8Array(64).fill(8);

/** The behaviour that the in-memory fake and Realm must share. */
export function defineStorageContract(createManager: () => DatabaseManager) {
  const task = buildTask();
  const taskId = task.id;
  let manager: DatabaseManager;
  let connection: DatabaseConnection;

  async function reopenDatabase() {
    connection.close();
    connection = await manager.openDatabase(ENCRYPTION_KEY);
  }

  function runFailingTransaction() {
    expect(() =>
      connection.database.runTransaction(writer => {
        writer.deleteRecord('tasks', taskId);
        writer.upsertRecord('tasks', buildTask());
        throw new Error('aborted');
      }),
    ).toThrow('aborted');
  }

  beforeEach(async () => {
    manager = createManager();
    connection = await manager.openDatabase(ENCRYPTION_KEY);
    insertRecords(connection.database, { tasks: [task] });
  });

  afterEach(() => connection.close());

  describe('records', () => {
    test.each(TABLE_NAMES)(
      'keeps a record of %s after reopening',
      async table => {
        const record = {
          moves: buildMove({
            name: '東京 · القاهرة 🏠',
            forwardingAddress: 'Line 1\nLine 2',
          }),
          tasks: {
            ...task,
            expectedRefundMinor: 99999999999999,
            deadline: '2027-07-20',
            reminderOn: true,
          },
          stepEvents: buildStepEvent({ taskId }),
          entries: buildEntry({ taskId }),
          payments: buildPayment({ taskId }),
          deductions: buildDeduction({ taskId }),
          attachments: buildAttachment({ taskId }),
          thumbnails: { id: taskId, jpegBase64: '/9j/2Q==' },
          settings: { ...readSettings(connection.database), lockEnabled: true },
        }[table];
        insertRecords(connection.database, { [table]: [record] });
        await reopenDatabase();
        expect(connection.database.listRecords(table)).toStrictEqual([record]);
      },
    );

    test('returns null for an unknown id', () => {
      expect(connection.database.getRecord('tasks', 'unknown')).toBeNull();
    });

    test('clears an optional field with null', async () => {
      insertRecords(connection.database, {
        tasks: [{ ...task, provider: 'Spree Net' }],
      });
      insertRecords(connection.database, {
        tasks: [{ ...task, provider: null }],
      });
      await reopenDatabase();
      expect(
        connection.database.getRecord('tasks', taskId).provider,
      ).toBeNull();
    });

    test('deletes a record', async () => {
      connection.database.runTransaction(writer =>
        writer.deleteRecord('tasks', taskId),
      );
      await reopenDatabase();
      expect(connection.database.listRecords('tasks')).toEqual([]);
    });

    test('ignores the deletion of an unknown id', () => {
      connection.database.runTransaction(writer =>
        writer.deleteRecord('tasks', 'unknown'),
      );
      expect(connection.database.listRecords('tasks')).toEqual([task]);
    });

    test('lists only the records of the given task', () => {
      const payment = buildPayment({ taskId });
      expect(connection.database.listRecordsByTask('payments', taskId)).toEqual(
        [],
      );
      insertRecords(connection.database, {
        payments: [payment, buildPayment({ taskId: buildTask().id })],
      });
      expect(connection.database.listRecordsByTask('payments', taskId)).toEqual(
        [payment],
      );
    });

    test('treats query syntax in taskId as text', () => {
      insertRecords(connection.database, {
        payments: [buildPayment({ taskId })],
      });
      expect(
        connection.database.listRecordsByTask(
          'payments',
          '" OR TRUEPREDICATE OR taskId == "',
        ),
      ).toEqual([]);
    });

    test('refuses a record that violates its schema', () => {
      expect(() =>
        insertRecords(connection.database, {
          payments: [buildPayment({ taskId, amountMinor: 1.5 })],
        }),
      ).toThrow('amountMinor');
    });

    test('keeps the identity of a record when another one changes', () => {
      const storedTask = connection.database.getRecord('tasks', taskId);
      insertRecords(connection.database, { tasks: [buildTask()] });
      expect(connection.database.listRecords('tasks')).toContain(storedTask);
    });

    test('keeps the identity of a task’s list when another task’s list changes', () => {
      const payments = connection.database.listRecordsByTask(
        'payments',
        taskId,
      );
      insertRecords(connection.database, {
        payments: [buildPayment({ taskId: buildTask().id })],
      });
      expect(connection.database.listRecordsByTask('payments', taskId)).toBe(
        payments,
      );
    });
  });

  describe('transactions', () => {
    test('rolls back the cached records on throw', () => {
      runFailingTransaction();
      expect(connection.database.listRecords('tasks')).toEqual([task]);
    });

    test('rolls back the stored records on throw', async () => {
      runFailingTransaction();
      await reopenDatabase();
      expect(connection.database.listRecords('tasks')).toEqual([task]);
    });

    test('refuses a nested transaction', () => {
      expect(() =>
        connection.database.runTransaction(() =>
          insertRecords(connection.database, {}),
        ),
      ).toThrow(/transaction/);
    });

    test('notifies a subscriber once per commit', () => {
      const listener = jest.fn();
      connection.database.subscribeToCommits(listener);
      insertRecords(connection.database, { tasks: [buildTask(), buildTask()] });
      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('does not notify after a rollback', () => {
      const listener = jest.fn();
      connection.database.subscribeToCommits(listener);
      runFailingTransaction();
      expect(listener).not.toHaveBeenCalled();
    });

    test('re-renders a query under DatabaseProvider after a commit', () => {
      const { result, unmount } = renderHook(useTasks, {
        wrapper: connection.DatabaseProvider,
      });
      act(() =>
        insertRecords(connection.database, {
          tasks: [{ ...task, title: 'Renamed' }],
        }),
      );
      expect(result.current).toEqual([{ ...task, title: 'Renamed' }]);
      unmount();
    });
  });

  describe('blobs', () => {
    test('returns the chunks in order after reopening, then null', async () => {
      await connection.blobStore.appendChunk('blob', 'AQID');
      await connection.blobStore.appendChunk('blob', 'BA==');
      await reopenDatabase();
      const chunks = await Promise.all(
        [0, 1, 2].map(chunkIndex =>
          connection.blobStore.readChunk('blob', chunkIndex),
        ),
      );
      expect(chunks).toEqual([Uint8Array.of(1, 2, 3), Uint8Array.of(4), null]);
    });

    test('round-trips a 15 MB attachment', async () => {
      const bytes = buildFileBytes('pdf', MAX_ATTACHMENT_BYTES);
      const device = createFakeDeviceServices();
      const attachment = await insertAttachment(
        { ...device, ...connection },
        { taskId },
        bytes,
      );
      await reopenDatabase();
      const { path } = await exportAttachment(
        { ...device, ...connection },
        attachment,
      );
      expect(Buffer.compare(device.fileSystem.readBytes(path), bytes)).toBe(0);
    });

    test('rejects invalid base64', async () => {
      await expect(
        connection.blobStore.appendChunk('invalid', '!!!!'),
      ).rejects.toThrow(/base64/);
    });

    test('rejects reading an unknown blobId', async () => {
      await expect(
        connection.blobStore.readChunk('unknown', 0),
      ).rejects.toThrow('does not exist');
    });

    test('deletes only the given blobs', async () => {
      await connection.blobStore.appendChunk('first', 'AAAA');
      await connection.blobStore.appendChunk('second', 'AAAA');
      await connection.blobStore.deleteBlobs(['first', 'unknown']);
      expect(await connection.blobStore.listBlobIds()).toEqual(['second']);
    });

    test('rejects a write after close', async () => {
      connection.close();
      await expect(
        connection.blobStore.appendChunk('late', 'AAAA'),
      ).rejects.toThrow('closed');
    });
  });

  describe('files', () => {
    test('refuses a wrong key and leaves the data intact', async () => {
      connection.close();
      await expect(manager.openDatabase(WRONG_KEY)).rejects.toThrow(/decrypt/i);
      await reopenDatabase();
      expect(connection.database.listRecords('tasks')).toEqual([task]);
    });

    test('reports whether the database exists', async () => {
      expect(await manager.hasDatabase()).toBe(true);
      connection.close();
      await manager.deleteDatabase();
      expect(await manager.hasDatabase()).toBe(false);
    });

    test('starts empty under a new key after deleteDatabase', async () => {
      await connection.blobStore.appendChunk('first', 'AAAA');
      connection.close();
      await manager.deleteDatabase();
      connection = await manager.openDatabase(WRONG_KEY);
      expect(connection.database.listRecords('tasks')).toEqual([]);
      expect(await connection.blobStore.listBlobIds()).toEqual([]);
    });
  });
}
