import { formatShortDate, type CalendarDate } from './dates';
import type {
  DeductionStatus,
  Move,
  TaskCategory,
  TaskStatus,
} from './records';

export const CATEGORY_LABELS: Record<TaskCategory, string> = {
  home: 'Home',
  utility: 'Utility',
  internet: 'Internet',
  membership: 'Membership',
  other: 'Other',
};

export const STATUS_LABELS: Record<TaskStatus, string> = {
  not_started: 'Not started',
  notice_sent: 'Notice sent',
  equipment_returned: 'Equipment returned',
  refund_settled: 'Refund settled',
  closed: 'Closed',
};

export const DEDUCTION_STATUS_LABELS: Record<DeductionStatus, string> = {
  accepted: 'Accepted',
  disputed: 'Disputed',
};

/** Returns "1 task" or "2 tasks". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with separator. */
export function joinLabels(
  parts: readonly (string | null | undefined | false)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns "Berlin to Lisbon", "From Berlin", "To Lisbon" or "". */
function formatRoute(origin: string, destination: string): string {
  if (origin && destination) {
    return `${origin} to ${destination}`;
  }
  return joinLabels([
    origin && `From ${origin}`,
    destination && `To ${destination}`,
  ]);
}

/** Returns "Berlin to Lisbon · 31 Jan". */
export function formatMoveSummary(move: Move, today: CalendarDate): string {
  return joinLabels([
    formatRoute(move.origin, move.destination),
    formatShortDate(move.departureDate, today),
  ]);
}
