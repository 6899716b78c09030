import type { SqlExecutor } from '@/types/database.types';
import type { Project, ProjectFields, ProjectSummary } from '@/types/project.types';
import { createId } from '@/utils/ids';
import { foldCase, foldForSearch, splitSearchTerms } from '@/utils/text';

import { joinConditions, selectValue } from './sql';
import { defineTable } from './table';

export const projectTable = defineTable<Project>({
  name: 'projects',
  columns: {
    id: 'plain',
    name: 'plain',
    description: 'plain',
    siteRef: 'plain',
    isDefault: 'boolean',
    createdAt: 'plain',
    updatedAt: 'plain',
    coverPhotoId: 'plain',
    nextPhotoNumber: 'plain',
  },
  deriveColumns: ({ name, siteRef, description }) => ({
    foldedName: foldCase(name),
    searchText: foldForSearch(`${name} ${siteRef} ${description}`),
  }),
});

export function buildProject(fields: ProjectFields): Project {
  const now = new Date().toISOString();
  return {
    ...fields,
    id: createId(),
    isDefault: false,
    createdAt: now,
    updatedAt: now,
    coverPhotoId: null,
    nextPhotoNumber: 1,
  };
}

export async function findProjectByName(
  executor: SqlExecutor,
  name: string,
): Promise<Project | null> {
  const [project] = await projectTable.selectRecords(executor, 'WHERE foldedName = ?', [
    foldCase(name),
  ]);
  return project ?? null;
}

export function getDefaultProjectId(executor: SqlExecutor): Promise<string> {
  return selectValue(executor, 'SELECT id FROM projects WHERE isDefault');
}

/** Reserves `count` consecutive photo numbers and returns the first. */
export function reservePhotoNumbers(
  transaction: SqlExecutor,
  projectId: string,
  count: number,
): Promise<number> {
  return selectValue(
    transaction,
    `UPDATE projects SET nextPhotoNumber = nextPhotoNumber + ?, updatedAt = ? WHERE id = ?
     RETURNING nextPhotoNumber - ?`,
    [count, new Date().toISOString(), projectId, count],
  );
}

/** Lists the most recently used project first. */
export function listProjectSummaries(
  executor: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<ProjectSummary[]> {
  const condition = joinConditions(
    splitSearchTerms(searchText).map((term) => ({
      sql: 'instr(searchText, ?)',
      parameters: [term],
    })),
  );
  const fromProjectPhotos = 'FROM photos WHERE projectId = projects.id';
  const takeNewest = 'ORDER BY capturedAt DESC, id DESC LIMIT 1';
  return executor.selectRows(
    `SELECT id, name, siteRef,
       (SELECT count(*) ${fromProjectPhotos}) AS photoCount,
       (SELECT localDay ${fromProjectPhotos} ${takeNewest}) AS lastCaptureDay,
       coalesce(
         (SELECT thumbnailUri ${fromProjectPhotos} AND id = projects.coverPhotoId),
         (SELECT thumbnailUri ${fromProjectPhotos} AND thumbnailUri IS NOT NULL ${takeNewest})
       ) AS coverThumbnailUri
     FROM projects WHERE ${condition.sql} ORDER BY updatedAt DESC, id DESC LIMIT ?`,
    [...condition.parameters, limit],
  );
}
