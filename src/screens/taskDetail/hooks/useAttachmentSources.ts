import {
  SYSTEM_SETTINGS_FAILURE_TEXT,
  useDialogs,
} from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import {
  capturePhoto,
  pickDocuments,
  pickPhotos,
  type PickedFile,
} from '../../../services/pickedFiles';
import { useAttachFiles } from './useAttachFiles';

interface AttachmentSources {
  attachFromCamera(): Promise<void>;
  attachFromPhotos(): Promise<void>;
  attachFromFiles(): Promise<void>;
}

/** remainingCount is the number of files that the task can still take. */
export function useAttachmentSources(
  taskId: string,
  remainingCount: number,
): AttachmentSources {
  const services = useServices();
  const attachFiles = useAttachFiles(taskId);
  const { requestConfirmation, runWithErrorDialog, showFailure, showMessage } =
    useDialogs();

  async function attachFromSource(
    sourceLabel: string,
    pickFiles: () => Promise<PickedFile[]>,
  ): Promise<void> {
    if (remainingCount === 0) {
      await showMessage({
        icon: 'albums',
        tone: 'warning',
        title: 'This task already has 30 attachments',
        message: 'Delete one to make room, or add the file to another task.',
      });
      return;
    }
    const files = await pickFiles().catch(() => null);
    if (files === null) {
      await showFailure({
        title: `Couldn’t open ${sourceLabel}`,
        message: 'Nothing was attached. Please try again.',
      });
    } else if (files.length > 0) {
      await attachFiles(files);
    }
  }

  async function explainDeniedPermission(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'camera',
      tone: 'warning',
      title: 'Camera access is off',
      message:
        'Allow Handback to use the camera in your phone’s settings. Photos and Choose file work without it.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await runWithErrorDialog(
        () => services.camera.openSettings(),
        SYSTEM_SETTINGS_FAILURE_TEXT,
      );
    }
  }

  async function pickCameraPhoto(): Promise<PickedFile[]> {
    const result = await capturePhoto(services);
    if (result === 'permission_denied') {
      await explainDeniedPermission();
    } else if (result === 'unavailable') {
      await showFailure({
        title: 'No camera available',
        message: 'Use Photos or Choose file instead.',
      });
    }
    return typeof result === 'string' ? [] : [result];
  }

  return {
    attachFromCamera: () => attachFromSource('the camera', pickCameraPhoto),
    attachFromPhotos: () =>
      attachFromSource('your photos', () =>
        pickPhotos(services, remainingCount),
      ),
    attachFromFiles: () =>
      attachFromSource('your files', () =>
        pickDocuments(services, { allowMultiple: true }),
      ),
  };
}
