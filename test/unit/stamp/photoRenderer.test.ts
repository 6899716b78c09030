import sharp from 'sharp';

import { STAMP_FONT_FAMILIES } from '@/constants/template';
import { renderStampedPhoto } from '@/services/stamp/photoRenderer';
import { loadStampFonts } from '@/services/stamp/stampFonts';
import { buildStampLines } from '@/services/stamp/stampLines';

import { createStampContent, createStyle, NO_FIX } from '../../support/fixtures';
import {
  createJpeg,
  createSolidImage,
  getMaxDifference,
  readExif,
  readPixel,
} from '../../support/images';
import { nodeAssets } from '../../support/nodeAssets';

const NAVY_OVER_WHITE = [78, 110, 126];

async function renderPhoto({ content = {}, style = createStyle(), ...overrides } = {}) {
  const readings = createStampContent(content);
  return renderStampedPhoto({
    originalBytes: await createJpeg(400, 300, 'white'),
    photoId: '01a2f670-8217-733f-aa92-9411b291b911',
    readings,
    lines: buildStampLines(readings, style),
    style,
    fonts: await loadStampFonts(nodeAssets),
    logoBytes: null,
    jpegQuality: 88,
    yieldToUi: async () => undefined,
    ...overrides,
  });
}

describe('a camera JPEG', () => {
  // `storedCorner` is where the upright picture's top-left corner lies in the stored pixels.
  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('with EXIF orientation %i is stamped upright', async (orientation, storedCorner) => {
    const storedImage =
      orientation < 5 ? createSolidImage(400, 300, 'white') : createSolidImage(300, 400, 'white');
    const marker = {
      input: await createSolidImage(80, 80, 'red').png().toBuffer(),
      gravity: storedCorner,
    };
    const originalBytes = await storedImage
      .composite([marker])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { stampedBytes } = await renderPhoto({ originalBytes: new Uint8Array(originalBytes) });

    expect(await sharp(stampedBytes).metadata()).toMatchObject({
      width: 400,
      height: 300,
      orientation: 1,
    });
    expect(getMaxDifference(await readPixel(stampedBytes, 0.05, 0.05), [255, 0, 0])).toBeLessThan(
      10,
    );
    expect(
      getMaxDifference(await readPixel(stampedBytes, 0.99, 0.99), NAVY_OVER_WHITE),
    ).toBeLessThan(10);
  });

  test('in Display P3 keeps its pixel values and its profile', async () => {
    const originalBytes = new Uint8Array(
      await createSolidImage(400, 300, '#e02010').withIccProfile('p3').jpeg().toBuffer(),
    );

    const { stampedBytes } = await renderPhoto({ originalBytes });

    expect(
      getMaxDifference(
        await readPixel(stampedBytes, 0.5, 0.2),
        await readPixel(originalBytes, 0.5, 0.2),
      ),
    ).toBeLessThan(3);
    expect((await sharp(stampedBytes).metadata()).icc).toEqual(
      (await sharp(originalBytes).metadata()).icc,
    );
  });

  test('gives a full-size picture, a 1600 px copy and a thumbnail', async () => {
    const render = await renderPhoto({ originalBytes: await createJpeg(1500, 2000) });

    const sizes = await Promise.all(
      [render.stampedBytes, render.previewBytes, render.thumbnailBytes].map((bytes) =>
        sharp(bytes).metadata(),
      ),
    );
    expect(sizes.map(({ width, height }) => `${width}x${height}`)).toEqual([
      '1500x2000',
      '1200x1600',
      '300x400',
    ]);
  });

  test('above 50 megapixels is refused', async () => {
    await expect(renderPhoto({ originalBytes: await createJpeg(8192, 6144) })).rejects.toThrow(
      '50 megapixels',
    );
  });
});

describe('EXIF', () => {
  test.each(['stampedBytes', 'previewBytes'])(
    'of %s holds the stamp’s values',
    async (outputName) => {
      expect(await readExif((await renderPhoto())[outputName])).toMatchObject({
        DateTimeOriginal: '2027:01:07 14:32:05',
        OffsetTimeOriginal: '-05:00',
        latitude: expect.closeTo(40.446195, 7),
        longitude: expect.closeTo(-79.948862, 7),
        GPSAltitude: 281,
        GPSHPositioningError: 4,
        GPSImgDirection: 47,
        GPSImgDirectionRef: 'T',
        ImageUniqueID: '01a2f6708217733faa929411b291b911',
      });
    },
  );

  test('keeps the sign of a southern latitude and of an altitude below sea level', async () => {
    const { stampedBytes } = await renderPhoto({
      content: { lat: -38.0253, lon: 145.2891, altitudeM: -28 },
    });

    const exif = await readExif(stampedBytes);
    expect(exif).toMatchObject({
      latitude: expect.closeTo(-38.0253, 7),
      longitude: expect.closeTo(145.2891, 7),
      GPSAltitude: 28,
    });
    expect([...exif.GPSAltitudeRef]).toEqual([1]);
  });

  test('has no GPS tag for unknown values', async () => {
    const { stampedBytes } = await renderPhoto({ content: { ...NO_FIX, headingDeg: null } });

    expect(
      Object.keys(await readExif(stampedBytes)).filter((tag) => tag.startsWith('GPS')),
    ).toEqual([]);
  });

  test('has no position when the template hides the coordinates', async () => {
    const { stampedBytes } = await renderPhoto({ style: createStyle({}, { coords: false }) });

    expect(
      Object.keys(await readExif(stampedBytes)).filter((tag) => tag.startsWith('GPS')),
    ).toEqual(['GPSVersionID', 'GPSImgDirectionRef', 'GPSImgDirection']);
  });
});

describe('text', () => {
  test.each([
    ['white', '#FFFFFF'],
    ['black', '#000000'],
  ])('in %s on a picture of the same color is outlined at 0%% opacity', async (_, textColor) => {
    const { stampedBytes } = await renderPhoto({
      originalBytes: await createJpeg(1200, 900, textColor),
      style: createStyle({ bgOpacity: 0, textColor }),
    });

    const { min, max } = (await sharp(stampedBytes).stats()).channels[0];
    expect(max - min).toBeGreaterThan(200);
  });

  // Missing glyphs would all be drawn as the same box.
  test.each(STAMP_FONT_FAMILIES)(
    'in %s has a distinct glyph for each Polish and Cyrillic letter',
    async (fontFamily) => {
      const letters = [...'ŁóźМосква'];

      const renders = await Promise.all(
        letters.map((text) =>
          renderPhoto({
            style: createStyle({ fontFamily, fontSizePt: 32 }),
            lines: [{ key: 'note', label: '', text }],
          }),
        ),
      );

      expect(new Set(renders.map(({ stampedBytes }) => stampedBytes.join())).size).toBe(
        letters.length,
      );
    },
  );
});

test('the logo is drawn in its corner at its share of the width', async () => {
  const logoBytes = new Uint8Array(await createSolidImage(100, 100, 'blue').png().toBuffer());

  const { stampedBytes } = await renderPhoto({
    logoBytes,
    style: createStyle({ logoPos: 'top-left', logoScalePct: 20 }),
  });

  expect(getMaxDifference(await readPixel(stampedBytes, 0.19, 0.1), [0, 0, 255])).toBeLessThan(15);
  expect(getMaxDifference(await readPixel(stampedBytes, 0.25, 0.1), [255, 255, 255])).toBeLessThan(
    15,
  );
});
