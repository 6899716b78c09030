import type { SqlExecutor } from '@/types/database.types';
import type { PhotoFilter, PhotoSummary } from '@/types/photo.types';
import { splitSearchTerms } from '@/utils/text';

import { IN_JSON_LIST, joinConditions, selectColumn, selectValue, type SqlCondition } from './sql';

function buildFilterCondition({ projectId, dayRange, searchText = '' }: PhotoFilter): SqlCondition {
  const conditions: SqlCondition[] = splitSearchTerms(searchText).map((term) => ({
    sql: `instr(searchText, ?)
          OR projectId IN (SELECT id FROM projects WHERE instr(projects.searchText, ?))`,
    parameters: [term, term],
  }));
  if (projectId) {
    conditions.push({ sql: 'projectId = ?', parameters: [projectId] });
  }
  if (dayRange) {
    const { startDay, endDay } = dayRange;
    conditions.push({ sql: 'localDay BETWEEN ? AND ?', parameters: [startDay, endDay] });
  }
  return joinConditions(conditions);
}

/** Across projects the local day sorts first, so that a westward flight cannot split a day. */
function getSortColumns(filter: PhotoFilter): string[] {
  return filter.projectId ? ['capturedAt', 'id'] : ['localDay', 'capturedAt', 'id'];
}

function buildOrderClause(filter: PhotoFilter, direction: 'ASC' | 'DESC'): string {
  const sortTerms = getSortColumns(filter).map((column) => `${column} ${direction}`);
  return `ORDER BY ${sortTerms.join(', ')}`;
}

/** Lists the newest photo first. */
export function listPhotoSummaries(
  executor: SqlExecutor,
  filter: PhotoFilter,
  limit: number,
): Promise<PhotoSummary[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  return executor.selectRows(
    `SELECT id, photoNumber, capturedAt, tzOffsetMin, localDay, status, thumbnailUri, note,
       (SELECT name FROM projects WHERE projects.id = projectId) AS projectName
     FROM photos WHERE ${sql} ${buildOrderClause(filter, 'DESC')} LIMIT ?`,
    [...parameters, limit],
  );
}

export function listPhotoIds(executor: SqlExecutor, filter: PhotoFilter): Promise<string[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  return selectColumn(executor, `SELECT id FROM photos WHERE ${sql}`, parameters);
}

export function countPhotos(executor: SqlExecutor, filter: PhotoFilter): Promise<number> {
  const { sql, parameters } = buildFilterCondition(filter);
  return selectValue(executor, `SELECT count(*) FROM photos WHERE ${sql}`, parameters);
}

export async function findAdjacentPhotoId(
  executor: SqlExecutor,
  filter: PhotoFilter,
  photoId: string,
  side: 'newer' | 'older',
): Promise<string | null> {
  const { sql, parameters } = buildFilterCondition(filter);
  const sortKey = getSortColumns(filter).join(', ');
  const [operator, direction] =
    side === 'newer' ? (['>', 'ASC'] as const) : (['<', 'DESC'] as const);
  const [adjacentId] = await selectColumn<string>(
    executor,
    `SELECT id FROM photos
     WHERE ${sql} AND (${sortKey}) ${operator} (SELECT ${sortKey} FROM photos WHERE id = ?)
     ${buildOrderClause(filter, direction)} LIMIT 1`,
    [...parameters, photoId],
  );
  return adjacentId ?? null;
}

export function listPhotoNumbers(executor: SqlExecutor, projectId: string): Promise<number[]> {
  return selectColumn(executor, 'SELECT photoNumber FROM photos WHERE projectId = ?', [projectId]);
}

/** Lists the distinct notes of the project's latest 500 photos, most recent first. */
export function listRecentNotes(
  executor: SqlExecutor,
  projectId: string,
  limit: number,
): Promise<string[]> {
  return selectColumn(
    executor,
    `SELECT note
     FROM (SELECT note, capturedAt FROM photos WHERE projectId = ? ORDER BY capturedAt DESC LIMIT 500)
     WHERE note <> '' GROUP BY note ORDER BY max(capturedAt) DESC LIMIT ?`,
    [projectId, limit],
  );
}

export function countPhotosById(executor: SqlExecutor, photoIds: string[]): Promise<number> {
  return selectValue(executor, `SELECT count(*) FROM photos WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify(photoIds),
  ]);
}

export async function findNewestPhoto(
  executor: SqlExecutor,
  projectId: string,
): Promise<PhotoSummary | undefined> {
  const [newestPhoto] = await listPhotoSummaries(executor, { projectId }, 1);
  return newestPhoto;
}
