import fc from 'fast-check';
import { zipSync } from 'fflate';

import { openArchive } from '@/services/archive/archiveReader';
import { formatChecksumFile } from '@/services/archive/checksumFile';
import { listEntryNames } from '@/services/archive/manifest';
import { UserFacingError } from '@/utils/errors';

import { computeSha256 } from '../../support/nodePlatform';
import { parseZip } from '../../support/parsers';
import { launchApp } from '../../support/testApp';

const LAST_ORIGINAL = 'originals/0002_2027-01-07_143205.jpg';
const OTHER_BYTES = Uint8Array.of(1, 2, 3);

let archiveBytes;
let entries;
let app;

beforeEach(async () => {
  const sourceApp = await launchApp();
  await sourceApp.takePhoto();
  await sourceApp.takePhoto();
  archiveBytes = (await sourceApp.exportProject('archive')).bytes;
  entries = parseZip(archiveBytes);
  app = await launchApp();
});

function zipWithFreshChecksums(changedEntries) {
  const allEntries = { ...entries, ...changedEntries };
  const checksums = new Map(
    Object.entries(allEntries).map(([name, bytes]) => [name, computeSha256(bytes)]),
  );
  return zipSync({ ...allEntries, SHA256SUMS: Buffer.from(formatChecksumFile(checksums)) });
}

function editManifest(searchText, replacement) {
  return {
    'manifest.json': Buffer.from(
      Buffer.from(entries['manifest.json']).toString().replace(searchText, replacement),
    ),
  };
}

function zipWithout(entryName) {
  return zipSync(
    Object.fromEntries(Object.entries(entries).filter(([name]) => name !== entryName)),
  );
}

/** Overwrites a 32-bit field of the last central directory record. */
function patchDirectoryRecord(fieldOffset, value) {
  const bytes = Buffer.from(archiveBytes);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

function createMemoryReader(bytes) {
  return {
    byteCount: bytes.length,
    readChunk: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

test.each([
  ['a truncated archive', () => archiveBytes.subarray(0, archiveBytes.length - 30), 'cut off'],
  ['a file that is no ZIP', () => Buffer.from('%PDF-1.7'), 'not a Plumbshot project archive'],
  [
    'a ZIP without a manifest',
    () => zipWithout('manifest.json'),
    'not a Plumbshot project archive',
  ],
  ['a missing original', () => zipWithout(LAST_ORIGINAL), `${LAST_ORIGINAL} is missing`],
  ['missing checksums', () => zipWithout('SHA256SUMS'), 'SHA256SUMS is missing'],
  [
    'an altered original',
    () => zipSync({ ...entries, [LAST_ORIGINAL]: OTHER_BYTES }),
    `${LAST_ORIGINAL} has changed`,
  ],
  [
    'an altered original with a fresh checksum',
    () => zipWithFreshChecksums({ [LAST_ORIGINAL]: OTHER_BYTES }),
    `${LAST_ORIGINAL} has changed`,
  ],
  [
    'an altered reading',
    () => zipSync({ ...entries, ...editManifest('"lat": 40', '"lat": 41') }),
    'manifest.json has changed',
  ],
  [
    'an impossible reading',
    () => zipWithFreshChecksums(editManifest('"lat": 40', '"lat": 400')),
    'photos.0.lat',
  ],
  [
    'a newer version',
    () => zipWithFreshChecksums(editManifest('"version": 1', '"version": 2')),
    'newer version',
  ],
  [
    'a parent path',
    () => zipSync({ ...entries, '../outside.jpg': OTHER_BYTES }),
    'leaves its folder',
  ],
  [
    'an absolute path',
    () => zipSync({ ...entries, 'C:\\outside.jpg': OTHER_BYTES }),
    'leaves its folder',
  ],
  ['an oversized entry', () => patchDirectoryRecord(24, 2_000_000_000), 'the limit is 100 MB'],
  ['an encrypted entry', () => patchDirectoryRecord(8, 1), 'has a password'],
])(
  '%s is refused with its cause, and the library stays empty',
  async (_, createBytes, expectedMessage) => {
    await expect(app.restoreFromBytes(createBytes())).rejects.toThrow(expectedMessage);

    expect(await app.listPhotos()).toEqual([]);
    expect(app.listFiles()).toEqual([]);
  },
);

test('an archive past 3 GB is refused without being read', async () => {
  const reader = { byteCount: 3_000_000_001, readChunk: jest.fn() };

  await expect(openArchive(reader, app.services.hasher)).rejects.toThrow('the limit is 3 GB');
  expect(reader.readChunk).not.toHaveBeenCalled();
});

test('an archive that does not fit is refused', async () => {
  jest.spyOn(app.services.files, 'getFreeByteCount').mockResolvedValue(1000);

  await expect(app.restoreFromBytes(archiveBytes)).rejects.toThrow('Not enough storage');
});

test.each([
  ['stored', () => archiveBytes],
  ['deflated', () => zipSync(entries)],
])('a %s archive with any damage is either refused or read exactly', async (_, getIntactBytes) => {
  async function readArchive(bytes) {
    const { manifest, readVerifiedEntry } = await openArchive(
      createMemoryReader(bytes),
      app.services.hasher,
    );
    const contents = await Promise.all(listEntryNames(manifest.photos).map(readVerifiedEntry));
    return JSON.stringify([manifest, contents.map(computeSha256)]);
  }
  const intactBytes = getIntactBytes();
  const expectedContent = await readArchive(intactBytes);
  // Distances count from the end, where the central directory is.
  const distance = fc.oneof(
    fc.integer({ min: 1, max: 1000 }),
    fc.integer({ min: 1, max: intactBytes.length }),
  );
  const overwrites = fc.array(fc.tuple(distance, fc.nat(255)), { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(
      overwrites,
      fc.oneof(fc.constant(0), fc.constant(0), distance),
      async (byteOverwrites, truncatedByteCount) => {
        const bytes = intactBytes.slice();
        for (const [distanceFromEnd, value] of byteOverwrites) {
          bytes[bytes.length - distanceFromEnd] = value;
        }
        const outcome = await readArchive(
          bytes.subarray(0, bytes.length - truncatedByteCount),
        ).catch((error) => error);
        return outcome instanceof UserFacingError || outcome === expectedContent;
      },
    ),
    { numRuns: 400 },
  );
});
