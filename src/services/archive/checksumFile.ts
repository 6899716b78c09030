export const CHECKSUM_ENTRY_NAME = 'SHA256SUMS';

/** SHA-256 digests by entry name. */
export type Checksums = Map<string, string>;

/** Writes the format that `sha256sum -c` reads. */
export function formatChecksumFile(checksums: Checksums): string {
  return Array.from(checksums, ([entryName, sha256]) => `${sha256}  ${entryName}\n`).join('');
}

/** Skips a malformed line, which leaves its entry without a checksum. */
export function parseChecksumFile(text: string): Checksums {
  const checksums: Checksums = new Map();
  for (const [, sha256 = '', entryName = ''] of text.matchAll(/^([0-9a-f]{64}) [ *](.+)$/gm)) {
    checksums.set(entryName, sha256);
  }
  return checksums;
}
