import { screen } from '@testing-library/react-native';
import { MAX_ATTACHMENT_BYTES } from '../../src/domain/records';
import {
  buildAttachment,
  buildDeduction,
  buildEntry,
  buildPayment,
  buildStepEvent,
  buildTask,
} from '../builders';
import { createTestContext } from '../createTestContext';
import fixture from '../fixtures/backup-v1.json';
import {
  expectLabel,
  expectText,
  openTask,
  pressControls,
  renderApp,
  runAndSettle,
} from '../renderApp';
import { buildFileBytes } from '../sampleFiles';
import {
  insertAttachment,
  listStoredRecords,
  readMoveSnapshot,
} from '../storageHelpers';
import { saveBackup } from '../userFlows';

const task = buildTask({ title: 'Old task' });
const taskId = task.id;

test('acceptance 9: restores all records and files after export and delete-all', async () => {
  let expected;
  const records = {
    tasks: [task, buildTask(), buildTask()],
    stepEvents: [buildStepEvent({ taskId })],
    entries: [buildEntry({ taskId })],
    payments: [buildPayment({ taskId })],
    deductions: [buildDeduction({ taskId })],
  };
  const device = await renderApp(records, async context => {
    await insertAttachment(context, { taskId });
    await insertAttachment(
      context,
      { taskId, mimeType: 'image/jpeg' },
      buildFileBytes('jpeg'),
    );
    expected = await readMoveSnapshot(context);
  });

  device.documentPicker.selection = [await saveBackup(device)];
  await pressControls(
    'Back',
    'Settings',
    'Delete all move data',
    'Continue',
    'Delete everything',
    'Restore backup',
    'Restore',
  );

  expectText('Leaving Berlin');
  screen.unmount();
  expect(await readMoveSnapshot(await createTestContext({}, device))).toEqual(
    expected,
  );
});

describe('export', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ tasks: [task] }, context =>
      insertAttachment(context, { taskId }),
    );
  });

  test('records the backup after a confirmed save', async () => {
    await saveBackup(device);
    expectText('Up to date');
    expectText(/^Last backup on 9 Jan/);
  });

  test('deletes the plaintext file after saving', async () => {
    await saveBackup(device);
    expect(device.fileSystem.listFiles()).toEqual([]);
  });

  test('reports a change made after the backup', async () => {
    await saveBackup(device);
    await pressControls('Back');
    await openTask(task.title);
    await pressControls('Mark done: Notice sent', 'Back', 'Reports & backup');
    expectText('Changes not backed up');
  });

  test('records no backup when the save dialog is cancelled', async () => {
    device.fileExporter.saveResult = 'cancelled';
    await saveBackup(device);
    await pressControls('Cancel');
    expectText('No backup yet');
  });

  test('records no backup when saving fails', async () => {
    jest
      .spyOn(device.fileExporter, 'saveFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await saveBackup(device);
    expectText('Couldn’t save the file');
    await pressControls('OK', 'Cancel');
    expectText('No backup yet');
  });

  test('records no backup after sharing, which proves no delivery', async () => {
    await pressControls('Reports & backup', 'Export backup', 'Share');
    expect(device.fileExporter.sharedFiles).toHaveLength(1);
    expectText('No backup yet');
  });

  test('stops on Cancel and leaves no file', async () => {
    let resumeWriting;
    await pressControls('Reports & backup');
    jest
      .spyOn(device.fileSystem, 'appendText')
      .mockReturnValueOnce(new Promise(resolve => (resumeWriting = resolve)));
    await pressControls('Export backup', 'Cancel');
    await runAndSettle(resumeWriting);
    expectText('No backup yet');
    expect(await device.fileSystem.listTemporaryPaths()).toEqual([]);
  });
});

test('refuses an export over 200 MB and lists the largest attachments first', async () => {
  const attachments = Array.from({ length: 11 }, (_, index) =>
    buildAttachment({
      taskId,
      filename: `Scan ${index}`,
      sizeBytes: MAX_ATTACHMENT_BYTES - 10 + index,
    }),
  );
  await renderApp({ tasks: [task], attachments });
  await pressControls('Reports & backup', 'Export backup');
  expectText('Backup too large (max 200 MB)');
  expect(screen.getAllByText(/^Scan/)[0]).toHaveTextContent('Scan 10');
});

describe('restore', () => {
  async function pickBackup(content) {
    const device = await renderApp(
      { tasks: [task] },
      ({ notificationScheduler }) =>
        (notificationScheduler.permission = 'granted'),
    );
    device.documentPicker.selection = [
      { filename: 'download.bin', bytes: Buffer.from(content) },
    ];
    await pressControls('Reports & backup', 'Restore backup');
    return device;
  }

  test('previews the name, export date and counts', async () => {
    await pickBackup(JSON.stringify(fixture));
    expectText(fixture.move.name);
    ['Exported: 9 Jan 2027', 'Tasks: 2', 'Attachments: 2'].forEach(expectLabel);
  });

  test('changes nothing and leaves no file when the preview is cancelled', async () => {
    const device = await pickBackup(JSON.stringify(fixture));
    await pressControls('Cancel');
    expect(listStoredRecords(device, 'tasks')).toEqual([task]);
    expect(device.fileSystem.listFiles()).toEqual([]);
  });

  test('schedules the reminders of the restored tasks', async () => {
    const device = await pickBackup(JSON.stringify(fixture));
    await pressControls('Replace and restore');
    expect([
      ...device.notificationScheduler.notifications.values(),
    ]).toMatchObject([{ taskId: fixture.tasks[0].id }]);
  });

  test('says "Not a valid backup" and names the cause', async () => {
    await pickBackup(
      JSON.stringify(fixture).replace('2027-02-28', '2027-02-30'),
    );
    expectText('Not a valid backup');
    expectText(
      'Task 1 has a missing or invalid “deadline”. Nothing was changed.',
    );
  });

  test('asks for an app update for a newer formatVersion', async () => {
    await pickBackup('{"formatVersion": 2}');
    expectText('Update Handback to restore this backup');
  });
});
