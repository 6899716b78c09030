import fc from 'fast-check';

import {
  LOGO_POSITIONS,
  STAMP_FIELD_KEYS,
  STAMP_FONT_FAMILIES,
  STAMP_LAYOUTS,
} from '@/constants/template';
import { loadStampFonts } from '@/services/stamp/stampFonts';
import { computeStampGeometry } from '@/services/stamp/stampGeometry';
import { buildStampLines } from '@/services/stamp/stampLines';

import { createStampContent, createStyle } from '../../support/fixtures';
import { nodeAssets } from '../../support/nodeAssets';

const TOLERANCE = 0.5;
const LANDSCAPE_SIZE = { width: 4032, height: 3024 };

const LONG_CONTENT = createStampContent({
  address: 'Flat 14, Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, '.repeat(3),
  weatherText: 'Thunderstorms with heavy hail',
  note: 'Spalling on the east face. '.repeat(70),
  customText: Array(3).fill('W'.repeat(60)),
  projectName: 'M'.repeat(80),
});

let fonts;

beforeAll(async () => {
  fonts = await loadStampFonts(nodeAssets);
});

function createVisibility(visibleKeys) {
  return Object.fromEntries(STAMP_FIELD_KEYS.map((key) => [key, visibleKeys.includes(key)]));
}

function layOutStamp(style, pictureSize, logoSize = null) {
  return computeStampGeometry({
    pictureSize,
    lines: buildStampLines(LONG_CONTENT, style),
    style,
    fonts,
    logoSize,
  });
}

function getIntersection(a, b) {
  return {
    width: Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
    height: Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
  };
}

function isContained(inner, outer) {
  const { width, height } = getIntersection(inner, outer);
  return width >= inner.width - TOLERANCE && height >= inner.height - TOLERANCE;
}

function hasOverlap(a, b) {
  const { width, height } = getIntersection(a, b);
  return a !== b && width > TOLERANCE && height > TOLERANCE;
}

function expectValidLayout({ bounds, background, textBoxes, logo }) {
  const elements = [...textBoxes, logo].filter(Boolean);
  expect([background, logo].filter((rect) => rect && !isContained(rect, bounds))).toEqual([]);
  expect(textBoxes.filter((box) => !isContained(box, background))).toEqual([]);
  expect(elements.filter((a) => elements.some((b) => hasOverlap(a, b)))).toEqual([]);
}

test('any template within the limits stays inside any picture, without overlap', () => {
  const generateSize = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  const styleOverrides = fc.record({
    layout: fc.constantFrom(...STAMP_LAYOUTS),
    fontFamily: fc.constantFrom(...STAMP_FONT_FAMILIES),
    fontSizePt: fc.integer({ min: 10, max: 32 }),
    lineSpacing: fc.double({ min: 1, max: 2, noNaN: true }),
    logoPos: fc.constantFrom(...LOGO_POSITIONS),
    logoScalePct: fc.integer({ min: 5, max: 30 }),
  });

  fc.assert(
    fc.property(
      styleOverrides,
      fc.subarray([...STAMP_FIELD_KEYS]),
      generateSize(300, 8000),
      fc.option(generateSize(1, 1800)),
      (overrides, visibleKeys, pictureSize, logoSize) => {
        expectValidLayout(
          layOutStamp(createStyle(overrides, createVisibility(visibleKeys)), pictureSize, logoSize),
        );
      },
    ),
    { numRuns: 200 },
  );
});

describe.each(STAMP_LAYOUTS)('the %s', (layout) => {
  test.each(LOGO_POSITIONS)(
    'fits every field at 32 pt, spacing 2 and a 30%% logo %s',
    (logoPos) => {
      const style = createStyle(
        { layout, logoPos, fontSizePt: 32, lineSpacing: 2, logoScalePct: 30 },
        createVisibility(STAMP_FIELD_KEYS),
      );

      expectValidLayout(layOutStamp(style, LANDSCAPE_SIZE, { width: 500, height: 500 }));
    },
  );

  test('has the same layout in the viewfinder and at 12 MP', () => {
    const style = createStyle({ layout });

    expect(layOutStamp(style, { width: 520, height: 390 })).toEqual(
      layOutStamp(style, LANDSCAPE_SIZE),
    );
  });
});

test('a long note is cut after three lines', () => {
  const [noteBox] = layOutStamp(
    createStyle({}, createVisibility(['note'])),
    LANDSCAPE_SIZE,
  ).textBoxes;

  expect(noteBox.height / noteBox.text.lineHeight).toBeCloseTo(3, 1);
});
