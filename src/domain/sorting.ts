import type { CalendarDate } from './dates';

/** Compares by code unit, which orders ISO dates and version 7 UUIDs by time. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Oldest first; records of one date are in creation order. */
export function sortByDate<Item extends { id: string; date: CalendarDate }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (left, right) =>
      compareStrings(left.date, right.date) ||
      compareStrings(left.id, right.id),
  );
}

interface CreatedRecord {
  id: string;
  createdAt: string;
}

/** Oldest first. */
export function compareByCreation(
  left: CreatedRecord,
  right: CreatedRecord,
): number {
  return (
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}
