import type { FileStorage } from '@/types/file.types';
import { UserFacingError } from '@/utils/errors';
import { truncateText } from '@/utils/text';

import { isStorageLow } from './freeSpace';

const MAX_ERROR_TEXT_LENGTH = 140;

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
