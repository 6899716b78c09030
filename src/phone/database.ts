import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database.types';

export function openDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync('plumbshot.db');
}
