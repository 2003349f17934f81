import Realm from 'realm';
import type { RecordsByTable, TableName } from '../../../domain/records';
import type { DatabaseWriter } from '../../Database';
import type { StorageEngine } from '../../StorageEngine';
import { TABLE_SCHEMAS } from './schema';

type RealmObject = Record<string, unknown>;

/** Copies the values, so that no live Realm object leaves the adapter. */
function copyRecord<Table extends TableName>(
  table: Table,
  object: RealmObject,
): RecordsByTable[Table] {
  const keys = Object.keys(TABLE_SCHEMAS[table].properties);
  return Object.fromEntries(
    keys.map(key => [key, object[key]]),
  ) as RecordsByTable[Table];
}

export function createRealmStorageEngine(realm: Realm): StorageEngine {
  const writer: DatabaseWriter = {
    upsertRecord(table, record) {
      realm.create<RealmObject>(
        TABLE_SCHEMAS[table].name,
        record,
        Realm.UpdateMode.Modified,
      );
    },
    deleteRecord(table, id) {
      const object = realm.objectForPrimaryKey(TABLE_SCHEMAS[table].name, id);
      if (object) {
        realm.delete(object);
      }
    },
  };

  return {
    readRecord(table, id) {
      const object = realm.objectForPrimaryKey(TABLE_SCHEMAS[table].name, id);
      return object && copyRecord(table, object);
    },
    readRecords: table =>
      realm
        .objects(TABLE_SCHEMAS[table].name)
        .map(object => copyRecord(table, object)),
    readRecordsByTask: (table, taskId) =>
      realm
        .objects(TABLE_SCHEMAS[table].name)
        .filtered('taskId == $0', taskId)
        .map(object => copyRecord(table, object)),
    runTransaction: writeRecords => realm.write(() => writeRecords(writer)),
  };
}
