import type { PlatformServices } from '../PlatformServices';
import { appLifecycle } from './appLifecycle';
import { camera } from './camera';
import { clock } from './clock';
import { prepareDatabaseDirectory } from './databaseDirectory';
import { deviceAuthenticator } from './deviceAuthenticator';
import { documentPicker } from './documentPicker';
import { fileExporter } from './fileExporter';
import { fileSystem } from './fileSystem';
import { imageResizer } from './imageResizer';
import { keyStore } from './keyStore';
import { localization } from './localization';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfGenerator } from './pdfGenerator';
import { photoPicker } from './photoPicker';
import { createRealmDatabaseManager } from './realm/databaseManager';
import { screenReader } from './screenReader';
import { DateTimePicker } from './views/DateTimePicker';
import { LinearGradient } from './views/LinearGradient';
import { PdfView } from './views/PdfView';
import { SheetTextInput } from './views/SheetTextInput';
import { zipArchiver } from './zipArchiver';

export const nativePlatformServices: PlatformServices = {
  appLifecycle,
  camera,
  clock,
  databaseManager: createRealmDatabaseManager(prepareDatabaseDirectory),
  deviceAuthenticator,
  documentPicker,
  fileExporter,
  fileSystem,
  imageResizer,
  keyStore,
  localization,
  notificationScheduler: createNotificationScheduler(),
  pdfGenerator,
  photoPicker,
  screenReader,
  views: {
    DateTimePicker,
    LinearGradient,
    PdfView,
    SheetTextInput,
  },
  zipArchiver,
};
