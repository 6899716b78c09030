import fs from 'node:fs';

import { nativeState } from 'expo-file-system';

import { fileStorage } from '@/phone/fileStorage';
import { deletePhotos } from '@/services/photo/photoDeletion';

import { createRootDirectory, launchApp, listPhotoPaths } from '../../support/testApp';

jest.mock('expo-file-system', () => jest.requireActual('../../standIns/expoFileSystemStandIn'));

beforeEach(() => {
  nativeState.rootDirectory = createRootDirectory();
  nativeState.maxWriteLength = Infinity;
});

test('a photo is captured, archived, deleted and restored through the adapter', async () => {
  const app = await launchApp({ rootDirectory: nativeState.rootDirectory, files: fileStorage });
  const { id } = await app.takePhoto();
  const { bytes } = await app.exportProject('archive');
  await deletePhotos(app.services, [id]);

  await app.restoreFromBytes(bytes);

  expect(app.listFiles()).toEqual(listPhotoPaths(await app.getPhoto(id)));
});

test('a short write is an error', async () => {
  nativeState.maxWriteLength = 2;

  await expect(fileStorage.writeBytes('documents/a.jpg', Uint8Array.of(1, 2, 3))).rejects.toThrow(
    'Expected 3 bytes in documents/a.jpg, found 2',
  );
});

test('deleting a missing path is not an error', async () => {
  await expect(fileStorage.deletePath('documents/missing.jpg')).resolves.toBeUndefined();
});

test('leftovers of the camera are deleted, and exports are not', async () => {
  await fileStorage.writeBytes('cache/Camera/a.jpg', Uint8Array.of(1));
  await fileStorage.writeBytes('cache/exports/a.csv', Uint8Array.of(1));

  await fileStorage.deleteUnimportedFiles();

  expect(fs.readdirSync(`${nativeState.rootDirectory}/cache`)).toEqual(['exports']);
});
