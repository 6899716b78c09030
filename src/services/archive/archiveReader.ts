import { getDotPath, safeParse } from 'valibot';

import {
  isCompressionSupported,
  listZipEntries,
  readZipEntry,
  type ZipEntry,
} from '@/services/zip/zipReader';
import type { RandomAccessReader } from '@/types/file.types';
import type { Hasher } from '@/types/system.types';
import { sumValues } from '@/utils/arrays';
import { hasAsciiAt } from '@/utils/bytes';
import { UserFacingError } from '@/utils/errors';
import { formatByteCount } from '@/utils/quantities';

import { CHECKSUM_ENTRY_NAME, parseChecksumFile } from './checksumFile';
import {
  ARCHIVE_VERSION,
  listEntryNames,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
} from './manifest';

const MAX_ARCHIVE_BYTE_COUNT = 3_000_000_000;
const MAX_ENTRY_BYTE_COUNT = 100_000_000;

/** An absolute path, a drive letter or a ".." segment. */
const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

const NOT_AN_ARCHIVE_MESSAGE = 'The file is not a Plumbshot project archive.';

export interface OpenArchive {
  manifest: Manifest;
  getEntryByteCount(entryName: string): number;
  /** Rejects unless the content matches the entry's checksum. */
  readVerifiedEntry(entryName: string): Promise<Uint8Array>;
}

function createAlteredError(entryName: string, cause?: unknown): UserFacingError {
  return new UserFacingError(`The archive was altered or damaged: ${entryName} has changed.`, {
    cause,
  });
}

function assertSizeLimit(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new UserFacingError(
      `${subject} is too large: the limit is ${formatByteCount(maxByteCount)}.`,
    );
  }
}

async function listSafeEntries(reader: RandomAccessReader): Promise<ZipEntry[]> {
  assertSizeLimit('The archive', reader.byteCount, MAX_ARCHIVE_BYTE_COUNT);
  if (!hasAsciiAt(await reader.readChunk(0, 2), 0, 'PK')) {
    throw new UserFacingError(NOT_AN_ARCHIVE_MESSAGE);
  }
  const entries = await listZipEntries(reader).catch((cause: unknown) => {
    throw new UserFacingError('The archive is cut off or damaged. Copy it again.', { cause });
  });

  for (const entry of entries) {
    if (ESCAPING_PATH.test(entry.name)) {
      throw new UserFacingError('The archive is unsafe: it has a path that leaves its folder.');
    }
    if (entry.isEncrypted || !isCompressionSupported(entry)) {
      throw new UserFacingError(
        'The archive has a password or an unusual compression. Unzip it, then zip it again without.',
      );
    }
    assertSizeLimit(
      'A file in the archive',
      Math.max(entry.byteCount, entry.compressedByteCount),
      MAX_ENTRY_BYTE_COUNT,
    );
  }
  assertSizeLimit(
    'The archive',
    sumValues(entries, (entry) => entry.byteCount),
    MAX_ARCHIVE_BYTE_COUNT,
  );
  return entries;
}

/** Zipping an unpacked archive again usually puts its entries under a directory. */
function findRootDirectory(entries: ZipEntry[]): string {
  const [manifestEntry, secondManifestEntry] = entries.filter(({ name }) =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (!manifestEntry) {
    throw new UserFacingError(NOT_AN_ARCHIVE_MESSAGE);
  }
  if (secondManifestEntry) {
    throw new UserFacingError('The file holds several archives. Zip each of them by itself.');
  }
  return manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
}

function parseManifest(manifestBytes: Uint8Array): Manifest {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(manifestBytes));
  } catch (cause) {
    throw createAlteredError(MANIFEST_ENTRY_NAME, cause);
  }

  const header = safeParse(manifestHeaderSchema, json);
  if (!header.success) {
    throw new UserFacingError(NOT_AN_ARCHIVE_MESSAGE);
  }
  if (header.output.version > ARCHIVE_VERSION) {
    throw new UserFacingError(
      'The archive was made by a newer version of Plumbshot. Update the app to restore it.',
    );
  }
  const manifest = safeParse(manifestSchema, json, { abortEarly: true });
  if (!manifest.success) {
    throw createAlteredError(`${getDotPath(manifest.issues[0])} in ${MANIFEST_ENTRY_NAME}`);
  }
  return manifest.output;
}

/** Validates the archive's structure and manifest. Each refusal is a `UserFacingError`. */
export async function openArchive(
  reader: RandomAccessReader,
  hasher: Hasher,
): Promise<OpenArchive> {
  const entries = await listSafeEntries(reader);
  const rootDirectory = findRootDirectory(entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(entryName: string): ZipEntry {
    const entry = entriesByName.get(rootDirectory + entryName);
    if (!entry) {
      throw new UserFacingError(`The archive is incomplete: ${entryName} is missing.`);
    }
    return entry;
  }

  async function readEntry(entryName: string): Promise<Uint8Array> {
    return readZipEntry(reader, getEntry(entryName)).catch((cause: unknown) => {
      throw createAlteredError(entryName, cause);
    });
  }

  // The version is checked before the checksums, whose format a newer version may change.
  const manifest = parseManifest(await readEntry(MANIFEST_ENTRY_NAME));
  const checksums = parseChecksumFile(
    new TextDecoder().decode(await readEntry(CHECKSUM_ENTRY_NAME)),
  );

  async function readVerifiedEntry(entryName: string): Promise<Uint8Array> {
    const bytes = await readEntry(entryName);
    if ((await hasher.computeSha256(bytes)) !== checksums.get(entryName)) {
      throw createAlteredError(entryName);
    }
    return bytes;
  }

  await readVerifiedEntry(MANIFEST_ENTRY_NAME);
  listEntryNames(manifest.photos).forEach(getEntry);
  for (const { originalFile, originalSha256, wasOriginalAltered } of manifest.photos) {
    if (
      originalSha256 !== null &&
      !wasOriginalAltered &&
      originalSha256 !== checksums.get(originalFile)
    ) {
      throw createAlteredError(originalFile);
    }
  }
  return {
    manifest,
    getEntryByteCount: (entryName) => getEntry(entryName).byteCount,
    readVerifiedEntry,
  };
}
