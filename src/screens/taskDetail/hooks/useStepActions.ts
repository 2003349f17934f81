import { formatAmount } from '../../../domain/amountFormat';
import { joinLabels, STATUS_LABELS } from '../../../domain/labels';
import type { StepEvent, Task } from '../../../domain/records';
import { getNextStatus } from '../../../domain/steps';
import { useDatePicker } from '../../../hooks/useDatePicker';
import { useDialogs } from '../../../hooks/useDialogs';
import { useAmountFormat } from '../../../hooks/useMove';
import { useServices } from '../../../hooks/useServices';
import { getTaskRefundSummary } from '../../../services/refunds';
import {
  advanceTaskStep,
  closeTask,
  undoTaskStep,
  updateStepDate,
} from '../../../services/steps';

/** Each action resolves true when it changed the task. */
interface StepActions {
  recordNextStep(): Promise<boolean>;
  markClosed(): Promise<boolean>;
  undoStep(): Promise<boolean>;
  editStepDate(event: StepEvent): Promise<boolean>;
}

export function useStepActions(task: Task): StepActions {
  const services = useServices();
  const format = useAmountFormat();
  const pickDate = useDatePicker();
  const { requestConfirmation, runWrite } = useDialogs();
  const nextStatus = getNextStatus(task.status) ?? 'closed';

  async function markClosed(): Promise<boolean> {
    const { outstandingMinor } = getTaskRefundSummary(services.database, task);
    const warning = joinLabels(
      [
        outstandingMinor > 0 &&
          `${formatAmount(outstandingMinor, format)} is still outstanding and stays in your balance.`,
        nextStatus !== 'closed' &&
          'The steps in between are marked as skipped.',
      ],
      ' ',
    );
    const isConfirmed =
      warning === '' ||
      (await requestConfirmation({
        icon: outstandingMinor > 0 ? 'warning' : 'checkmark-done',
        tone: outstandingMinor > 0 ? 'warning' : 'primary',
        title: 'Close this task?',
        message: warning,
        confirmLabel: 'Close task',
      }));
    return (
      isConfirmed && runWrite(() => closeTask(services, task.id), 'Task closed')
    );
  }

  return {
    markClosed,
    recordNextStep: () =>
      nextStatus === 'closed'
        ? markClosed()
        : runWrite(
            () => advanceTaskStep(services, task.id),
            `Recorded: ${STATUS_LABELS[nextStatus].toLowerCase()}`,
          ),
    undoStep: () =>
      runWrite(() => undoTaskStep(services, task.id), 'Last step undone'),
    async editStepDate(event) {
      const date = await pickDate(STATUS_LABELS[event.status], event.date);
      return (
        date !== null &&
        runWrite(() => updateStepDate(services, event.id, date), 'Date saved')
      );
    },
  };
}
