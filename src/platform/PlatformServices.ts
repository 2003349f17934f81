import type { AppLifecycle } from './AppLifecycle';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DatabaseManager } from './DatabaseManager';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { DocumentPicker } from './DocumentPicker';
import type { FileExporter } from './FileExporter';
import type { FileSystem } from './FileSystem';
import type { ImageResizer } from './ImageResizer';
import type { KeyStore } from './KeyStore';
import type { Localization } from './Localization';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PdfGenerator } from './PdfGenerator';
import type { PhotoPicker } from './PhotoPicker';
import type { PlatformViews } from './PlatformViews';
import type { ScreenReader } from './ScreenReader';
import type { ZipArchiver } from './ZipArchiver';

/** Everything that App needs from the device. The entry point supplies it. */
export interface PlatformServices {
  appLifecycle: AppLifecycle;
  camera: Camera;
  clock: Clock;
  databaseManager: DatabaseManager;
  deviceAuthenticator: DeviceAuthenticator;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  keyStore: KeyStore;
  localization: Localization;
  notificationScheduler: NotificationScheduler;
  pdfGenerator: PdfGenerator;
  photoPicker: PhotoPicker;
  screenReader: ScreenReader;
  views: PlatformViews;
  zipArchiver: ZipArchiver;
}
