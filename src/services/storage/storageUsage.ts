import type { SqlExecutor } from '@/types/database.types';

import { selectValue } from './sql';

/** Sums photos and exports from their rows. Thumbnails and logos, about 1%, are not counted. */
export function sumStoredByteCounts(executor: SqlExecutor): Promise<number> {
  return selectValue(
    executor,
    `SELECT (SELECT total(originalByteCount + stampedByteCount + previewByteCount) FROM photos)
       + (SELECT total(json_extract(value, '$.byteCount')) FROM export_jobs, json_each(parts))`,
  );
}
