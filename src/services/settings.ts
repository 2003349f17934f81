import { SETTINGS_ID, type Settings } from '../domain/records';
import type { Database } from '../platform/Database';

const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  lockEnabled: false,
  remindersEnabled: true,
  notificationPermissionRequested: false,
  lastBackupAt: null,
  dataRevision: 0,
  lastBackupRevision: null,
};

export function readSettings(database: Database): Settings {
  return database.getRecord('settings', SETTINGS_ID) ?? DEFAULT_SETTINGS;
}

export function updateSettings(
  database: Database,
  changes: Partial<Omit<Settings, 'id'>>,
): void {
  database.runTransaction(writer =>
    writer.upsertRecord('settings', { ...readSettings(database), ...changes }),
  );
}
