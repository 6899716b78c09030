import { MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { saveCapture } from '@/services/capture/captureSaving';
import { createAppServices } from '@/services/startup/appStartup';
import { photoTable } from '@/services/storage/photoRepository';
import { buildProject, projectTable } from '@/services/storage/projectRepository';
import { readSettings } from '@/services/storage/settingsRepository';
import type { Readings } from '@/types/photo.types';
import type { AppServices } from '@/types/services.types';
import { createUniqueName } from '@/utils/text';

import { browserServices } from './browserServices';
import { renderScene } from './camera/scene';
import { DEFAULT_FIX } from './devState';
import type { StartupTask } from './startupTask';
import { insertLargeLibrary } from '../standIns/largeLibrary';

const SAMPLE_NOTES = [
  'General view from the south bank',
  'Pier 1: vertical crack, 2 mm wide',
  'Pier 2: rust stain below the bearing',
  '',
  'Pier 3: scour at the footing',
  'Girder paint in fair condition',
  '',
  'Parapet rail, no defects',
  'Pier 4: crack to be measured again in spring',
];

const MINUTES_BETWEEN_PHOTOS = 7;

function createSampleReadings(index: number): Readings {
  const minutesAgo = (SAMPLE_NOTES.length - index) * MINUTES_BETWEEN_PHOTOS;
  return {
    capturedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
    tzOffsetMin: browserServices.getUtcOffsetMin(),
    locationStatus: 'ok',
    lat: Number((DEFAULT_FIX.lat + index * 0.00014 + (index % 2) * 0.0001).toFixed(6)),
    lon: Number((DEFAULT_FIX.lon + index * 0.00021).toFixed(6)),
    accuracyM: 3 + (index % 3),
    altitudeM: 281 - index,
    isExternalSource: false,
    headingDeg: (47 + index * 37) % 360,
    isHeadingMagnetic: false,
    tiltDeg: 0.4,
  };
}

async function addSampleProject(services: AppServices): Promise<void> {
  const { database, stampQueue } = services;
  const usedNames = (await projectTable.selectRecords(database, '')).map(({ name }) => name);
  const project = buildProject({
    name: createUniqueName('Mill Creek viaduct', usedNames, MAX_PROJECT_NAME_LENGTH),
    siteRef: 'County roads, B-0412',
    description: 'Routine inspection of the piers, bearings and girders.',
  });
  await projectTable.insertRecord(database, project);
  const { defaultTemplateId } = await readSettings(database);

  for (const [index, note] of SAMPLE_NOTES.entries()) {
    const readings = createSampleReadings(index);
    const size = index % 3 === 1 ? { width: 1200, height: 1600 } : { width: 1600, height: 1200 };
    await saveCapture(services, {
      target: { projectId: project.id, templateId: defaultTemplateId, note, retakeOfPhotoId: null },
      readings,
      pictureUri: renderScene(size, readings.headingDeg ?? 0).then(URL.createObjectURL),
    });
  }
  await stampQueue.waitUntilIdle();
}

/** Adds photos through the app's own capture pipeline. */
export async function addSampleData(task: StartupTask): Promise<void> {
  const services = await createAppServices(browserServices);
  await addSampleProject(services);
  if (task.name === 'add-large-library') {
    await insertLargeLibrary(
      services.database,
      await photoTable.selectRecords(services.database, ''),
      task,
    );
  }
  services.lookupQueue.cancelRetry();
}
