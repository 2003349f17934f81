import { formatAmount, type AmountFormat } from './amountFormat';
import { formatLongDate } from './dates';
import { joinLabels } from './labels';
import type { Move, TaskStatus } from './records';
import type { TaskDetails } from './taskDetails';

export interface FollowUpMessage {
  subject: string;
  message: string;
}

function describeHistory({ task, steps }: TaskDetails, move: Move): string {
  const stepSentences: Partial<Record<TaskStatus, string>> = {
    notice_sent: 'I gave notice',
    equipment_returned: `I returned the ${task.category === 'home' ? 'keys' : 'equipment'}`,
  };
  const referenceText = task.reference ? ` (reference ${task.reference})` : '';
  return joinLabels(
    [
      `I am following up on “${task.title}”${referenceText}.`,
      `My move-out date is ${formatLongDate(move.departureDate)}.`,
      ...steps.map(
        ({ status, event }) =>
          event &&
          stepSentences[status] &&
          `${stepSentences[status]} on ${formatLongDate(event.date)}.`,
      ),
    ],
    ' ',
  );
}

function describeRefund({ refund }: TaskDetails, format: AmountFormat): string {
  return joinLabels(
    [
      `I expected a refund of ${formatAmount(refund.expectedMinor, format)}.`,
      refund.receivedMinor > 0 &&
        `So far I have received ${formatAmount(refund.receivedMinor, format)}, thank you.`,
      refund.deductedMinor > 0 &&
        `I have accepted ${formatAmount(refund.deductedMinor, format)} in deductions.`,
      `By my records, ${formatAmount(refund.outstandingMinor, format)} is still outstanding.`,
    ],
    ' ',
  );
}

function describeDisputes(
  { deductions }: TaskDetails,
  format: AmountFormat,
): string | null {
  const lines = deductions
    .filter(({ status }) => status === 'disputed')
    .map(
      ({ reason, amountMinor }) =>
        `- ${reason}: ${formatAmount(amountMinor, format)}`,
    );
  return lines.length > 0
    ? [
        `I do not agree with ${lines.length === 1 ? 'this deduction' : 'these deductions'}:`,
        ...lines,
      ].join('\n')
    : null;
}

/** States the task's own facts only: no legal deadline, claim or advice. */
export function buildFollowUpMessage(
  details: TaskDetails,
  move: Move,
  format: AmountFormat,
): FollowUpMessage {
  const { task, refund } = details;
  const isRefundOutstanding = refund.outstandingMinor > 0;
  const paragraphs = [
    task.provider ? `Dear ${task.provider},` : 'Hello,',
    describeHistory(details, move),
    isRefundOutstanding && describeRefund(details, format),
    describeDisputes(details, format),
    isRefundOutstanding
      ? 'Could you please let me know when I can expect the outstanding amount?'
      : 'Could you please confirm where this stands, and whether you need anything else from me?',
    move.forwardingAddress &&
      `My forwarding address is:\n${move.forwardingAddress}`,
    joinLabels(['Kind regards', move.senderName], ',\n'),
  ];
  return {
    subject: joinLabels([`Follow-up: ${task.title}`, task.reference], ', '),
    message: joinLabels(paragraphs, '\n\n'),
  };
}
