import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import { createFakeDatabaseManager } from './databaseManager';
import { createFakeDeviceAuthenticator } from './deviceAuthenticator';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileExporter } from './fileExporter';
import { createFakeFileSystem } from './fileSystem';
import { createFakeImageResizer } from './imageResizer';
import { createFakeKeyStore } from './keyStore';
import { createFakeLocalization } from './localization';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakePdfGenerator } from './pdfGenerator';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeScreenReader } from './screenReader';
import { createFakeZipArchiver } from './zipArchiver';

/** Every platform service except the views, so it does not import React Native. */
export function createFakeDeviceServices() {
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem();
  return {
    appLifecycle: createFakeAppLifecycle(),
    camera: createFakeCamera(fileSystem),
    clock,
    databaseManager: createFakeDatabaseManager(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileExporter: createFakeFileExporter(fileSystem),
    fileSystem,
    imageResizer: createFakeImageResizer(fileSystem),
    keyStore: createFakeKeyStore(),
    localization: createFakeLocalization(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    pdfGenerator: createFakePdfGenerator(fileSystem),
    photoPicker: createFakePhotoPicker(fileSystem),
    screenReader: createFakeScreenReader(),
    zipArchiver: createFakeZipArchiver(fileSystem),
  };
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;
