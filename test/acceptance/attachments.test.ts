import { fireEvent, screen } from '@testing-library/react-native';
import {
  BYTES_PER_MEGABYTE,
  MAX_ATTACHMENT_BYTES,
} from '../../src/domain/records';
import { buildAttachment, buildTask } from '../builders';
import {
  expectNoText,
  expectText,
  openTask,
  pressControls,
  relaunchApp,
  renderTask,
  typeText,
} from '../renderApp';
import { buildFileBytes } from '../sampleFiles';
import {
  insertAttachment,
  listStoredBlobs,
  listStoredRecords,
} from '../storageHelpers';

const task = buildTask();
const JPEG_BYTES = buildFileBytes('jpeg');
const DOCX_FILE = { filename: 'Contract.docx', bytes: buildFileBytes('docx') };

describe('attaching', () => {
  let device;

  beforeEach(async () => {
    device = await renderTask(task);
  });

  test('acceptance 6: refuses a .docx with "Unsupported file type"', async () => {
    device.documentPicker.selection = [DOCX_FILE];
    await pressControls('Choose file');
    expectText('Unsupported file type');
    expect(listStoredRecords(device, 'attachments')).toEqual([]);
  });

  test('acceptance 7: shows a camera photo’s thumbnail, also after a relaunch', async () => {
    device.camera.result = JPEG_BYTES;
    await pressControls('Camera');
    expect(screen.getByTestId('thumbnail')).toBeOnTheScreen();
    await relaunchApp(device);
    await openTask(task.title);
    expect(screen.getByTestId('thumbnail')).toBeOnTheScreen();
  });

  test('names a camera photo by local date and time', async () => {
    device.camera.result = JPEG_BYTES;
    await pressControls('Camera');
    expectText('Photo 2027-01-09 11.00.00.jpg');
  });

  test.each([
    ['Camera', 'camera', 'capturePhoto'],
    ['Photos', 'photoPicker', 'pickPhotos'],
  ])('limits images from %s to 2560 px', async (label, service, method) => {
    const spy = jest.spyOn(device[service], method);
    await pressControls(label);
    expect(spy.mock.calls[0][0]).toBe(2560);
  });

  test('gives a library photo the extension of its resized format', async () => {
    device.photoPicker.selection = [
      { filename: 'IMG_0042.HEIC', bytes: JPEG_BYTES },
    ];
    await pressControls('Photos');
    expectText('IMG_0042.jpg');
  });

  test('attaches the valid files of a mixed selection and names each rejected one', async () => {
    device.documentPicker.selection = [
      DOCX_FILE,
      { filename: 'Carpet.jpg', bytes: JPEG_BYTES },
      {
        filename: 'Panorama.jpg',
        bytes: JPEG_BYTES,
        sizeBytes: MAX_ATTACHMENT_BYTES + 1,
      },
    ];
    await pressControls('Choose file');
    ['Contract.docx', 'Panorama.jpg', 'File too large (max 15 MB)'].forEach(
      expectText,
    );
    expect(listStoredRecords(device, 'attachments')).toMatchObject([
      { filename: 'Carpet.jpg' },
    ]);
  });

  test.each(['Camera', 'Photos', 'Choose file'])(
    'shows no dialog when %s is cancelled',
    async label => {
      await pressControls(label);
      expectText('Attachments');
    },
  );

  test('explains a denied camera permission and links to settings', async () => {
    const settingsSpy = jest.spyOn(device.camera, 'openSettings');
    device.camera.result = 'permission_denied';
    await pressControls('Camera');
    expectText('Camera access is off');
    await pressControls('Open settings');
    expect(settingsSpy).toHaveBeenCalled();
  });

  test('reports a picker failure', async () => {
    jest
      .spyOn(device.documentPicker, 'pickDocuments')
      .mockRejectedValue(new Error('NULL_PRESENTER'));
    await pressControls('Choose file');
    expectText('Couldn’t open your files');
  });
});

test('explains the limit when the task has 30 attachments', async () => {
  await renderTask(task, {
    attachments: Array.from({ length: 30 }, () =>
      buildAttachment({ taskId: task.id }),
    ),
  });
  await pressControls('Camera');
  expectText('This task already has 30 attachments');
});

test('warns as soon as an attachment takes the move over the backup limit', async () => {
  const attachments = Array.from({ length: 10 }, () =>
    buildAttachment({
      taskId: task.id,
      sizeBytes: MAX_ATTACHMENT_BYTES - 50000,
    }),
  );
  const device = await renderTask(task, { attachments });
  device.camera.result = buildFileBytes('jpeg', BYTES_PER_MEGABYTE);
  await pressControls('Camera');
  expectText('Too large to back up');
});

describe('viewer', () => {
  let device;

  beforeEach(async () => {
    device = await renderTask(task, {}, async context => {
      await insertAttachment(
        context,
        { taskId: task.id, filename: 'Carpet.jpg', mimeType: 'image/jpeg' },
        JPEG_BYTES,
      );
      await insertAttachment(context, { taskId: task.id });
    });
  });

  test('is the only reader of originals: launch and the grid read none', () => {
    expectText('Carpet.jpg');
    expect(device.databaseManager.readBlobIds).toEqual([]);
  });

  test('renames an attachment', async () => {
    await pressControls('Open Carpet.jpg', 'Rename');
    await typeText('File name', 'Stain at move-in');
    await pressControls('Save name', 'Back');
    expectText('Stain at move-in');
  });

  test('deletes an attachment with its bytes', async () => {
    await pressControls('Open Carpet.jpg', 'Delete', 'Delete');
    expectNoText('Carpet.jpg');
    expect(listStoredBlobs(device)).toHaveLength(1);
  });

  test('moves to the next attachment and shows the PDF’s page number', async () => {
    await pressControls('Open Carpet.jpg', 'Next attachment');
    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2, 3);
    expectText('Page 2 of 3');
  });

  test.each([
    ['password_protected', 'This PDF needs a password'],
    ['unreadable', 'Can’t show this PDF'],
  ])('explains the PDF error %s', async (reason, message) => {
    await pressControls('Open Handover.pdf');
    fireEvent(screen.getByTestId('pdf-view'), 'error', reason);
    expectText(message);
  });

  test('shares the original of an image that cannot be shown', async () => {
    await pressControls('Open Carpet.jpg');
    fireEvent(screen.getByLabelText('Carpet.jpg'), 'error');
    expectText('Can’t show this image');
    await pressControls('Share');
    expect(device.fileExporter.sharedFiles).toEqual([
      { filename: 'Carpet.jpg', mimeType: 'image/jpeg', bytes: JPEG_BYTES },
    ]);
  });

  test('deletes the plaintext copy on leaving', async () => {
    await pressControls('Open Carpet.jpg', 'Back');
    expect(device.fileSystem.listFiles()).toEqual([]);
  });

  test('keeps a shared copy until the next launch', async () => {
    await pressControls('Open Carpet.jpg', 'Share', 'Back');
    expect(device.fileSystem.listFiles()).toHaveLength(1);
    await relaunchApp(device);
    expect(device.fileSystem.listFiles()).toEqual([]);
  });
});
