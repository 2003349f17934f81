import { RealmProvider, useRealm } from '@realm/react';
import type { PropsWithChildren, ReactElement } from 'react';
import type Realm from 'realm';
import { createDatabase } from '../../createDatabase';
import type { Database } from '../../Database';
import { DatabaseContext } from '../../DatabaseManager';
import { createRealmStorageEngine } from './storageEngine';

const databasesByRealm = new WeakMap<Realm, Database>();

/** Returns the one Database of realm; a second would not see the first one's writes. */
export function getRealmDatabase(realm: Realm): Database {
  const database =
    databasesByRealm.get(realm) ??
    createDatabase(createRealmStorageEngine(realm));
  databasesByRealm.set(realm, database);
  return database;
}

function DatabaseContextProvider({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <DatabaseContext value={getRealmDatabase(useRealm())}>
      {children}
    </DatabaseContext>
  );
}

/** Takes an open realm, because RealmProvider only logs a failure to open one itself. */
export function RealmDatabaseProvider({
  realm,
  children,
}: PropsWithChildren<{ realm: Realm }>): ReactElement {
  return (
    <RealmProvider realm={realm}>
      <DatabaseContextProvider>{children}</DatabaseContextProvider>
    </RealmProvider>
  );
}
