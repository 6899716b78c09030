import { BYTES_PER_MEGABYTE, LOW_STORAGE_BYTE_COUNT } from '@/constants/limits';
import type { FileStorage } from '@/types/file.types';
import { UserFacingError } from '@/utils/errors';
import { formatByteCount } from '@/utils/quantities';
import { truncateText } from '@/utils/text';

const MAX_ERROR_TEXT_LENGTH = 140;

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

/**
 * Returns the user-facing cause of a failed operation. Native errors do not identify
 * a full disk, so the free space decides.
 */
export async function explainFailure(files: FileStorage, error: unknown): Promise<string> {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isStorageLow(await files.getFreeByteCount())) {
    return 'The phone’s storage is full. Free up some space and try again.';
  }
  return `Try again. The phone reported: ${truncateText(String(error), MAX_ERROR_TEXT_LENGTH)}`;
}
