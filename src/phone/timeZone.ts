import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

/** SQLite evaluates 'now' once per statement, and converts it with the system's C library. */
const UTC_OFFSET_QUERY =
  "SELECT (unixepoch('now', 'localtime') - unixepoch('now')) / 60 AS offsetMin";

let memoryDatabase: SQLiteDatabase | undefined;

/**
 * `Date.getTimezoneOffset` is unsuitable: Hermes caches the zone for the life of the process, so
 * after a flight it would still give the departure's local time.
 */
export function getUtcOffsetMin(): number {
  memoryDatabase ??= openDatabaseSync(':memory:');
  const row = memoryDatabase.getFirstSync<{ offsetMin: number }>(UTC_OFFSET_QUERY);
  if (!row) {
    throw new Error('The UTC offset query returned no row');
  }
  return row.offsetMin;
}
