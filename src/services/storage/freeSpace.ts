import { BYTES_PER_MEGABYTE, LOW_STORAGE_BYTE_COUNT } from '@/constants/limits';
import type { FileStorage } from '@/types/file.types';
import { UserFacingError } from '@/utils/errors';
import { formatByteCount } from '@/utils/quantities';

/** Left free for the database journal. */
const RESERVED_BYTE_COUNT = BYTES_PER_MEGABYTE;

export function isStorageLow(freeByteCount: number | null): freeByteCount is number {
  return freeByteCount !== null && freeByteCount < LOW_STORAGE_BYTE_COUNT;
}

/** Rejects with a user-facing message when `requiredByteCount` bytes do not fit. */
export async function assertFreeSpace(
  files: FileStorage,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  const totalByteCount = requiredByteCount + RESERVED_BYTE_COUNT;
  if (freeByteCount !== null && freeByteCount < totalByteCount) {
    throw new UserFacingError(
      `Not enough storage: this needs about ${formatByteCount(totalByteCount)}, and ` +
        `${formatByteCount(freeByteCount)} is free. Free up some space and try again.`,
    );
  }
}
