import type { Settings } from '../domain/records';
import { readSettings } from '../services/settings';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useDatabaseQuery(database => readSettings(database)[key]);
}
