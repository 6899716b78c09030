import { runFileTransaction } from '@/services/storage/fileTransaction';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import { createTemporaryPath } from '@/services/storage/paths';
import { listPhotoIds } from '@/services/storage/photoQueries';
import type { RestoreResult } from '@/types/export.types';
import type { FileStorage, PickedFile, RandomAccessReader, StoragePath } from '@/types/file.types';
import type { AppServices } from '@/types/services.types';
import type { TaskControl } from '@/types/task.types';
import { sumValues } from '@/utils/arrays';
import { throwIfAborted } from '@/utils/cancellation';
import { yieldToEventLoop } from '@/utils/scheduling';

import { type OpenArchive, openArchive } from './archiveReader';
import { planRestoredPhoto, type RestoredPhoto } from './restoredPhoto';
import { insertRestoredPhotos } from './restoredProject';

type PlannedPhoto = RestoredPhoto & { archive: OpenArchive };

/** Leaves out each photo whose id is in the library or in an earlier archive. */
function planNewPhotos(archives: OpenArchive[], libraryPhotoIds: string[]): PlannedPhoto[] {
  const knownPhotoIds = new Set(libraryPhotoIds);
  const plannedPhotos: PlannedPhoto[] = [];
  for (const archive of archives) {
    const logoPaths = new Map<string, StoragePath>();
    for (const record of archive.manifest.photos) {
      if (!knownPhotoIds.has(record.id)) {
        knownPhotoIds.add(record.id);
        plannedPhotos.push({ archive, ...planRestoredPhoto(archive, record, logoPaths) });
      }
    }
  }
  return plannedPhotos;
}

async function extractFiles(
  files: FileStorage,
  plannedPhotos: PlannedPhoto[],
  control: TaskControl,
) {
  const totalByteCount = sumValues(plannedPhotos, ({ archive, extractions }) =>
    sumValues(extractions, ({ entryName }) => archive.getEntryByteCount(entryName)),
  );
  await assertFreeSpace(files, totalByteCount);

  for (const [index, { archive, extractions }] of plannedPhotos.entries()) {
    for (const { entryName, destinationPath } of extractions) {
      await files.writeBytes(destinationPath, await archive.readVerifiedEntry(entryName));
    }
    control.onProgress({ completedCount: index + 1, totalCount: plannedPhotos.length });
    await yieldToEventLoop();
    throwIfAborted(control.signal);
  }
}

async function restoreOpenArchives(
  services: AppServices,
  archives: OpenArchive[],
  control: TaskControl,
): Promise<RestoreResult> {
  const plannedPhotos = planNewPhotos(archives, await listPhotoIds(services.database, {}));
  const projectNames = new Set<string>();

  await runFileTransaction(services, {
    createdPaths: plannedPhotos.flatMap(({ extractions }) =>
      extractions.map(({ destinationPath }) => destinationPath),
    ),
    writeFiles: () => extractFiles(services.files, plannedPhotos, control),
    async commitRows(transaction) {
      for (const archive of archives) {
        const photos = plannedPhotos
          .filter((planned) => planned.archive === archive)
          .map(({ photo }) => photo);
        if (photos.length > 0) {
          const project = await insertRestoredPhotos(transaction, archive.manifest.project, photos);
          projectNames.add(project.name);
        }
      }
      return [];
    },
  });

  for (const { photo } of plannedPhotos) {
    if (photo.status === 'pending') {
      services.stampQueue.enqueuePhoto(photo.id);
    }
  }
  const manifests = archives.map((archive) => archive.manifest);
  return {
    projectNames: [...projectNames],
    restoredPhotoCount: plannedPhotos.length,
    existingPhotoCount: sumValues(manifests, ({ photos }) => photos.length) - plannedPhotos.length,
    hasOtherParts: manifests.some(({ partCount }) => partCount > manifests.length),
  };
}

/** Restores the picked archives in one transaction: all of them, or after any failure none. */
export async function restoreArchives(
  services: AppServices,
  pickedFiles: PickedFile[],
  control: TaskControl,
): Promise<RestoreResult> {
  const { files, hasher } = services;
  const temporaryDirectory = createTemporaryPath();
  const readers: RandomAccessReader[] = [];
  try {
    for (const [index, { temporaryUri }] of pickedFiles.entries()) {
      const archivePath = `${temporaryDirectory}/${index}.zip`;
      await files.importFile(temporaryUri, archivePath);
      readers.push(await files.openReader(archivePath));
    }
    const archives: OpenArchive[] = [];
    for (const reader of readers) {
      archives.push(await openArchive(reader, hasher));
    }
    return await restoreOpenArchives(services, archives, control);
  } finally {
    await Promise.allSettled(readers.map((reader) => reader.close()));
    // The next launch deletes the directory too, so a failure here must not fail the restore.
    await Promise.allSettled([files.deletePath(temporaryDirectory)]);
  }
}
