import sharp from 'sharp';

import { deletePhotos } from '@/services/photo/photoDeletion';

import { createStyle } from '../../support/fixtures';
import { createSolidImage, getMaxDifference, readPixel } from '../../support/images';
import { launchApp } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

const createRedImage = () => createSolidImage(40, 20, 'red');

async function createTruncatedImage(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const bytes = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

/** HEIC and AVIF share a container and differ in their brand. */
async function createHeicFile() {
  const avifBytes = await createRedImage().avif().toBuffer();
  return Buffer.from(avifBytes.toString('latin1').replaceAll('avif', 'heic'), 'latin1');
}

test.each([
  ['palette PNG', () => createRedImage().png({ palette: true })],
  [
    '16-bit interlaced PNG',
    () => createRedImage().toColourspace('rgb16').png({ progressive: true }),
  ],
  ['progressive JPEG', () => createRedImage().jpeg({ progressive: true })],
  ['CMYK JPEG', () => createRedImage().toColourspace('cmyk').jpeg()],
])('a %s is accepted whatever its name', async (_, createImage) => {
  const logoPath = await app.importLogoFile(await createImage().toBuffer(), 'LOGO.DAT');

  const pixel = await readPixel(await app.services.files.readBytes(logoPath), 0.5, 0.5);
  expect(getMaxDifference(pixel, [255, 0, 0, 255])).toBeLessThan(40);
});

test('transparency is kept', async () => {
  const logoPath = await app.importLogoFile(
    await createSolidImage(40, 20, '#ff000080').png().toBuffer(),
  );

  expect(await readPixel(await app.services.files.readBytes(logoPath), 0.5, 0.5)).toEqual([
    255, 0, 0, 128,
  ]);
});

test.each([
  ['a HEIC', createHeicFile, 'is in HEIC format'],
  ['a renamed PDF', () => Buffer.from('%PDF-1.7 content'), 'is a PDF'],
  ['an empty file', () => Buffer.alloc(0), 'is not a readable picture'],
  ['a truncated PNG', () => createTruncatedImage('png'), 'is cut off'],
  ['a truncated JPEG', () => createTruncatedImage('jpeg'), 'is cut off'],
  ['a 6 MB file', () => Buffer.alloc(6_000_000), 'is 6 MB'],
  [
    'a 26 MP picture',
    () => createSolidImage(5200, 5000).png().toBuffer(),
    'more than 25 megapixels',
  ],
])('%s is refused with its cause and leaves no file', async (_, createBytes, expectedMessage) => {
  await expect(app.importLogoFile(await createBytes())).rejects.toThrow(expectedMessage);

  expect(app.listFiles()).toEqual([]);
});

test('a logo is kept for exactly as long as a photo’s snapshot needs it', async () => {
  const logoUri = await app.importLogoFile();
  await app.saveDefaultStyle(createStyle({ logoUri }));
  const photo = await app.takePhoto();

  await app.saveDefaultStyle(createStyle());
  expect(app.listFiles()).toContain(logoUri);
  await deletePhotos(app.services, [photo.id]);
  expect(app.listFiles()).toEqual([]);
});

test('a logo that was never saved is deleted at the next launch', async () => {
  await app.importLogoFile();

  expect((await app.relaunchApp()).listFiles()).toEqual([]);
});
