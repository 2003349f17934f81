import { addDays, type CalendarDate } from './dates';
import type { Task } from './records';
import { compareByCreation, compareStrings } from './sorting';

export const TASK_FILTERS = ['all', 'open', 'overdue', 'closed'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

export type TaskGroupKey =
  'overdue' | 'next_7_days' | 'later' | 'no_deadline' | 'closed';

export interface TaskGroup {
  key: TaskGroupKey;
  tasks: Task[];
}

export function isTaskOverdue(task: Task, today: CalendarDate): boolean {
  return (
    task.status !== 'closed' && task.deadline !== null && task.deadline < today
  );
}

function compareTasks(left: Task, right: Task): number {
  return (
    Number(left.status === 'closed') - Number(right.status === 'closed') ||
    Number(left.deadline === null) - Number(right.deadline === null) ||
    compareStrings(left.deadline ?? '', right.deadline ?? '') ||
    compareByCreation(left, right)
  );
}

/** Nearest deadline first, then undated, then closed; ties in creation order. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(compareTasks);
}

export function filterTasks(
  tasks: readonly Task[],
  filter: TaskFilter,
  today: CalendarDate,
): readonly Task[] {
  switch (filter) {
    case 'all':
      return tasks;
    case 'open':
      return tasks.filter(task => task.status !== 'closed');
    case 'overdue':
      return tasks.filter(task => isTaskOverdue(task, today));
    case 'closed':
      return tasks.filter(task => task.status === 'closed');
  }
}

function getGroupKey(
  task: Task,
  today: CalendarDate,
  seventhDay: CalendarDate,
): TaskGroupKey {
  if (task.status === 'closed') {
    return 'closed';
  }
  if (task.deadline === null) {
    return 'no_deadline';
  }
  if (isTaskOverdue(task, today)) {
    return 'overdue';
  }
  return task.deadline <= seventhDay ? 'next_7_days' : 'later';
}

/** sortedTasks must be in sortTasks order. Empty groups are omitted. */
export function groupTasks(
  sortedTasks: readonly Task[],
  today: CalendarDate,
): TaskGroup[] {
  const seventhDay = addDays(today, 7);
  const groups: TaskGroup[] = [];
  for (const task of sortedTasks) {
    const key = getGroupKey(task, today, seventhDay);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.key === key) {
      lastGroup.tasks.push(task);
    } else {
      groups.push({ key, tasks: [task] });
    }
  }
  return groups;
}
