import { v7 as createUuidV7 } from 'uuid';

/** Version 7 UUIDs sort in creation order, which breaks ties between equal dates. */
export function createId(): string {
  return createUuidV7();
}
