import { v7 as createUuidV7 } from 'uuid';

/** Version 7 ids sort by creation time, which orders photos that share a timestamp. */
export function createId(): string {
  return createUuidV7();
}
