import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/types/database.types';
import type { FileStorage } from '@/types/file.types';
import type { PlatformServices } from '@/types/services.types';

import { nodeAssets } from './nodeAssets';
import { createNodeFileStorage, NATIVE_TEMPORARY_DIRECTORY } from './nodeFileStorage';
import { createLookupStandIn } from '../standIns/lookupStandIn';

export const DATABASE_FILE_NAME = 'plumbshot.db';

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function openNodeDatabase(rootDirectory: string): SqlConnection {
  const database = new Database(path.join(rootDirectory, DATABASE_FILE_NAME));
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters) as never[],
    closeAsync: async () => (database.isOpen ? database.close() : undefined),
  };
}

/** Returns the URI of a new file, as the camera, the printer or a picker would. */
export async function createNativeTemporaryFile(
  files: FileStorage,
  bytes: Uint8Array,
): Promise<string> {
  const storagePath = `${NATIVE_TEMPORARY_DIRECTORY}/${randomUUID()}`;
  await files.writeBytes(storagePath, bytes);
  return files.getUri(storagePath);
}

/** Real files and real SQLite under `rootDirectory`. A caller adds the other adapters that it uses. */
export function createNodePlatform(
  rootDirectory: string,
  overrides: Partial<PlatformServices> = {},
) {
  return {
    openDatabase: async () => openNodeDatabase(rootDirectory),
    files: createNodeFileStorage(rootDirectory),
    assets: nodeAssets,
    getUtcOffsetMin: () => 0,
    hasher: { computeSha256: async (bytes) => computeSha256(bytes) },
    lookups: createLookupStandIn(() => 'ok'),
    ...overrides,
  } as PlatformServices;
}
