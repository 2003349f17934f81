import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DatabaseManager } from '../src/platform/DatabaseManager';

function findMissingEngineReason(): string | null {
  try {
    require('realm');
    return null;
  } catch (error) {
    if (!/Cannot find module.*realm\.node/.test(String(error))) {
      throw error;
    }
    return 'Realm’s Node binary (realm/prebuilds/node/realm.node) is not installed';
  }
}

/** Null when the real engine loads. */
export const MISSING_ENGINE_REASON = findMissingEngineReason();

/** Returns the phone's Realm adapter on a new temporary directory. */
export function createTemporaryRealm() {
  const directory = mkdtempSync(join(tmpdir(), 'handback-realm-'));
  const {
    createRealmDatabaseManager,
  } = require('../src/platform/native/realm/databaseManager');
  const databaseManager: DatabaseManager = createRealmDatabaseManager(
    async () => directory,
  );
  return {
    directory,
    databaseManager,
    deleteDirectory: () => rmSync(directory, { recursive: true }),
  };
}
