import { showSuccessToast } from '../components/modals/ToastHost';
import { formatFileSize } from '../domain/fileSizes';
import type { OutputFile } from '../services/outputFiles';
import { useDialogs } from './useDialogs';
import { useAmountFormat } from './useMove';

interface FileDelivery {
  /** Resolves true only after a confirmed save. */
  saveFile(file: OutputFile, savedMessage: string): Promise<boolean>;
  shareFile(file: OutputFile): Promise<boolean>;
  /** Offers Save and Share until one succeeds or the user gives up, then releases file. */
  offerFile(file: OutputFile, fileLabel: string): Promise<void>;
}

export function useFileDelivery(): FileDelivery {
  const { requestChoice, runWithErrorDialog, showFailure } = useDialogs();
  const { decimalSeparator } = useAmountFormat();

  async function saveFile(
    file: OutputFile,
    savedMessage: string,
  ): Promise<boolean> {
    const result = await file.saveFile().catch(() => 'failed');
    if (result === 'saved') {
      showSuccessToast(savedMessage);
    } else if (result === 'failed') {
      await showFailure({
        title: 'Couldn’t save the file',
        message:
          'Any copy in that location may be incomplete. Check for free space, or choose another location.',
      });
    }
    return result === 'saved';
  }

  function shareFile(file: OutputFile): Promise<boolean> {
    return runWithErrorDialog(() => file.shareFile(), {
      title: 'Couldn’t share the file',
      message: 'Try again, or save it and send it from there.',
    });
  }

  async function offerFile(file: OutputFile, fileLabel: string): Promise<void> {
    let isDelivered = false;
    while (!isDelivered) {
      const choice = await requestChoice({
        icon: 'checkmark',
        title: `${fileLabel} ready to save`,
        message: `${file.filename} (${formatFileSize(file.sizeBytes, decimalSeparator)}) is not encrypted. Keep it somewhere you trust.`,
        choices: [
          { label: 'Choose where to save', value: 'save' },
          { label: 'Share', value: 'share', variant: 'tinted' },
        ],
      });
      if (choice === null) {
        break;
      }
      isDelivered = await (choice === 'save'
        ? saveFile(file, `${fileLabel} saved`)
        : shareFile(file));
    }
    await file.releaseFile();
  }

  return { saveFile, shareFile, offerFile };
}
