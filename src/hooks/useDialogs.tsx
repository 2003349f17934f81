import { useMemo, type ReactNode } from 'react';
import {
  ChoiceDialog,
  type ChoiceDialogOptions,
} from '../components/modals/ChoiceDialog';
import type { DialogContent } from '../components/modals/Dialog';
import {
  useOverlays,
  type PresentOverlay,
} from '../components/modals/overlayContexts';
import { showSuccessToast } from '../components/modals/ToastHost';

type MessageOptions = DialogContent & { details?: ReactNode };

interface ConfirmationOptions extends MessageOptions {
  confirmLabel: string;
  cancelLabel?: string;
}

export type FailureText = Pick<DialogContent, 'title' | 'message'>;

interface Dialogs {
  /** Resolves null on cancel. */
  requestChoice<Value extends string>(
    options: ChoiceDialogOptions<Value>,
  ): Promise<Value | null>;
  /** The "error" tone marks the action as destructive. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  confirmDeletion(title: string, message: string): Promise<boolean>;
  confirmDiscard(): Promise<boolean>;
  showMessage(content: MessageOptions): Promise<void>;
  showFailure(text: FailureText): Promise<void>;
  /** Resolves true when operation succeeds; otherwise shows failureText and resolves false. */
  runWithErrorDialog(
    operation: () => unknown,
    failureText?: FailureText,
  ): Promise<boolean>;
  /** Like runWithErrorDialog, and confirms a successful write with a toast. */
  runWrite(
    writeChange: () => unknown,
    successMessage: string,
  ): Promise<boolean>;
}

export const SYSTEM_SETTINGS_FAILURE_TEXT: FailureText = {
  title: 'Couldn’t open settings',
  message: 'Open your phone’s Settings app and look for Handback.',
};

const WRITE_FAILURE_TEXT: FailureText = {
  title: 'Couldn’t save',
  message:
    'Nothing was changed. Check that your phone has free space, then try again.',
};

function createDialogs(presentOverlay: PresentOverlay): Dialogs {
  const dialogs: Dialogs = {
    requestChoice: options =>
      presentOverlay(onClose => (
        <ChoiceDialog {...options} onClose={onClose} />
      )),

    async requestConfirmation({ confirmLabel, ...options }) {
      const variant = options.tone === 'error' ? 'destructive' : 'primary';
      const choice = await dialogs.requestChoice({
        ...options,
        choices: [{ label: confirmLabel, value: 'confirm', variant }],
      });
      return choice === 'confirm';
    },

    confirmDeletion: (title, message) =>
      dialogs.requestConfirmation({
        icon: 'trash',
        tone: 'error',
        title,
        message,
        confirmLabel: 'Delete',
      }),

    confirmDiscard: () =>
      dialogs.requestConfirmation({
        icon: 'create',
        tone: 'error',
        title: 'Discard changes?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }),

    async showMessage(content) {
      await dialogs.requestChoice({
        ...content,
        choices: [{ label: 'OK', value: 'ok' }],
        cancelLabel: null,
      });
    },

    showFailure: text =>
      dialogs.showMessage({ icon: 'alert-circle', tone: 'error', ...text }),

    async runWithErrorDialog(operation, failureText = WRITE_FAILURE_TEXT) {
      try {
        await operation();
        return true;
      } catch {
        await dialogs.showFailure(failureText);
        return false;
      }
    },

    runWrite: (writeChange, successMessage) =>
      dialogs.runWithErrorDialog(async () => {
        await writeChange();
        showSuccessToast(successMessage);
      }),
  };
  return dialogs;
}

export function useDialogs(): Dialogs {
  const { presentOverlay } = useOverlays();
  return useMemo(() => createDialogs(presentOverlay), [presentOverlay]);
}
