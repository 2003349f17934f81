import type { AmountFormat } from '../domain/amountFormat';
import { getCurrencyExponent } from '../domain/currencies';
import { TABLE_NAMES, type Move } from '../domain/records';
import type { Database, DatabaseWriter } from '../platform/Database';
import { deleteOrphanedBlobs } from './blobs';
import { createId } from './ids';
import type { ServiceContext } from './ServiceContext';
import { deleteTemporaryFiles } from './temporaryFiles';
import { getTimestamp } from './time';
import { runMoveTransaction } from './transactions';

type MoveDetails = Pick<
  Move,
  'name' | 'departureDate' | 'origin' | 'destination'
>;

/** Returns the single active move, or null on first run. */
export function findMove(database: Database): Move | null {
  return database.listRecords('moves')[0] ?? null;
}

export function requireMove(database: Database): Move {
  const move = findMove(database);
  if (!move) {
    throw new Error('table moves is empty');
  }
  return move;
}

export function getAmountFormat({
  database,
  localization,
}: ServiceContext): AmountFormat {
  const { currency, minorUnitExponent } = requireMove(database);
  return { currency, minorUnitExponent, ...localization.getNumberSeparators() };
}

export function createMove(
  context: ServiceContext,
  input: MoveDetails & Pick<Move, 'currency'>,
): void {
  if (findMove(context.database)) {
    throw new Error('table moves already has a record');
  }
  const timestamp = getTimestamp(context);
  runMoveTransaction(context.database, writer =>
    writer.upsertRecord('moves', {
      ...input,
      id: createId(),
      minorUnitExponent: getCurrencyExponent(input.currency),
      senderName: null,
      forwardingAddress: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  );
}

export function updateMove(
  context: ServiceContext,
  changes: Partial<
    MoveDetails & Pick<Move, 'senderName' | 'forwardingAddress'>
  >,
): void {
  runMoveTransaction(context.database, writer =>
    writer.upsertRecord('moves', {
      ...requireMove(context.database),
      ...changes,
      updatedAt: getTimestamp(context),
    }),
  );
}

/** Deletes every record except Settings, inside the caller's transaction. */
export function deleteMoveRecords(
  database: Database,
  writer: DatabaseWriter,
): void {
  for (const table of TABLE_NAMES.filter(name => name !== 'settings')) {
    for (const { id } of database.listRecords(table)) {
      writer.deleteRecord(table, id);
    }
  }
}

/** Deletes the move and everything in it. The key and Settings stay. */
export async function deleteMove(context: ServiceContext): Promise<void> {
  const { database, fileSystem } = context;
  await deleteTemporaryFiles(fileSystem);
  runMoveTransaction(database, writer => deleteMoveRecords(database, writer));
  await deleteOrphanedBlobs(context);
}
