import { BLOB_CHUNK_SCHEMA, SCHEMA_VERSION, TABLE_SCHEMAS } from './schema';

// A failure means that stored data needs a migration and a new fixture; released fixtures never change.
test('matches the fixture of SCHEMA_VERSION', () => {
  const releasedSchema = require(
    `../../../../test/fixtures/realm-schema-v${SCHEMA_VERSION}.json`,
  );
  expect([...Object.values(TABLE_SCHEMAS), BLOB_CHUNK_SCHEMA]).toEqual(
    releasedSchema,
  );
});
