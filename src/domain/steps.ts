import { TASK_STATUSES, type StepEvent, type TaskStatus } from './records';
import { compareByCreation } from './sorting';

export type StepState = 'initial' | 'recorded' | 'skipped' | 'next' | 'pending';

export interface Step {
  status: TaskStatus;
  state: StepState;
  /** Holds the date of a recorded step. */
  event: StepEvent | null;
}

export function getStatusIndex(status: TaskStatus): number {
  return TASK_STATUSES.indexOf(status);
}

export function getNextStatus(status: TaskStatus): TaskStatus | null {
  return TASK_STATUSES[getStatusIndex(status) + 1] ?? null;
}

/** Returns the last recorded status before currentStatus. */
export function getPreviousStatus(
  currentStatus: TaskStatus,
  events: readonly StepEvent[],
): TaskStatus {
  const recordedStatuses = TASK_STATUSES.slice(
    0,
    getStatusIndex(currentStatus),
  ).filter(status => events.some(event => event.status === status));
  return recordedStatuses.pop() ?? 'not_started';
}

function getStepState(
  status: TaskStatus,
  currentStatus: TaskStatus,
  hasEvent: boolean,
): StepState {
  if (status === 'not_started') {
    return 'initial';
  }
  const offset = getStatusIndex(status) - getStatusIndex(currentStatus);
  if (offset > 0) {
    return offset === 1 ? 'next' : 'pending';
  }
  return hasEvent || offset === 0 ? 'recorded' : 'skipped';
}

/** Returns all five steps in order. */
export function buildSteps(
  currentStatus: TaskStatus,
  events: readonly StepEvent[],
): Step[] {
  const newestFirst = [...events].sort(compareByCreation).reverse();
  return TASK_STATUSES.map(status => {
    const event =
      newestFirst.find(candidate => candidate.status === status) ?? null;
    const state = getStepState(status, currentStatus, event !== null);
    return { status, state, event: state === 'recorded' ? event : null };
  });
}
