import type { Size } from '@/types/geometry.types';

/* A concrete viaduct over a river. The scene is 1000 units high and scrolls with the bearing. */
const SCENE_HEIGHT = 1000;
const UNITS_PER_DEGREE = 13;
const SPAN_WIDTH = 560;
const WATER_Y = 720;

type Context = OffscreenCanvasRenderingContext2D;

/** The visible horizontal range, in scene units. */
interface View {
  left: number;
  width: number;
}

/** A repeatable pseudo-random number in [0, 1). */
function computeNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

function fillBand(
  context: Context,
  view: View,
  top: number,
  bottom: number,
  colors: [string, string],
) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(view.left, top, view.width, bottom - top);
}

function fillEllipse(
  context: Context,
  color: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Lists the multiples of `interval` that lie in the view or within one span of it. */
function listPositions(view: View, interval: number): number[] {
  const firstIndex = Math.floor((view.left - SPAN_WIDTH) / interval);
  const count = Math.ceil((view.width + 2 * SPAN_WIDTH) / interval) + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * interval);
}

function drawLandscape(context: Context, view: View) {
  fillBand(context, view, 0, WATER_Y, ['#5f9fd3', '#e9f2f4']);
  for (const x of listPositions(view, 70)) {
    fillEllipse(
      context,
      '#ffffff38',
      x,
      60 + 170 * computeNoise(x),
      60 + 90 * computeNoise(x + 1),
      10 + 12 * computeNoise(x + 2),
    );
  }
  for (const x of listPositions(view, 330)) {
    fillEllipse(context, '#9db8b4', x, WATER_Y, 380, 130 + 100 * computeNoise(x));
  }
  for (const x of listPositions(view, 6)) {
    const color = `hsl(${85 + 35 * computeNoise(x)} 28% ${26 + 18 * computeNoise(x + 1)}%)`;
    fillEllipse(context, color, x, WATER_Y - 62 * computeNoise(x + 2), 24, 30);
  }
  fillBand(context, view, WATER_Y, SCENE_HEIGHT, ['#6f9a9b', '#2b5666']);
  for (const x of listPositions(view, 4)) {
    fillEllipse(
      context,
      '#ffffff22',
      x,
      WATER_Y + 6 + 280 * computeNoise(x),
      14 + 40 * computeNoise(x + 1),
      1.3,
    );
  }
}

function drawPier(context: Context, x: number) {
  const shaft = { left: x - 62, width: 124 };
  fillBand(context, shaft, 800, 960, ['#1d3c4688', '#1d3c4600']);
  fillBand(context, shaft, 420, 790, ['#cfcabd', '#9f9b8b']);
  fillBand(context, { left: x + 34, width: 28 }, 420, 790, ['#00000030', '#00000030']);
  fillBand(context, { left: x - 40 + 50 * computeNoise(x), width: 14 }, 440, 600, [
    '#8a4b2599',
    '#8a4b2500',
  ]);
  fillBand(context, { left: x - 96, width: 192 }, 396, 440, ['#8f8b80', '#c9c4b7']);
  fillBand(context, { left: x - 84, width: 168 }, 770, 802, ['#a9a596', '#5d6150']);

  context.strokeStyle = '#45413a';
  context.lineWidth = 1.8;
  context.beginPath();
  for (let y = 560; y < 740; y += 12) {
    context.lineTo(x - 40 + (y - 560) / 4 + 12 * computeNoise(x + y), y);
  }
  context.stroke();
}

function drawDeck(context: Context, view: View) {
  fillBand(context, view, 322, 396, ['#24484a', '#437573']);
  for (const x of listPositions(view, 70)) {
    fillBand(context, { left: x, width: 5 }, 322, 396, ['#183335', '#2c5554']);
    fillBand(context, { left: x, width: 4 }, 250, 294, ['#56626a', '#56626a']);
  }
  fillBand(context, view, 292, 324, ['#e6e2d6', '#b9b4a6']);
  fillBand(context, view, 248, 254, ['#8a969d', '#56626a']);
  fillBand(context, view, 270, 273, ['#56626a', '#56626a']);
}

export function renderScene({ width, height }: Size, bearingDeg: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) {
    throw new Error(`Could not create a 2D context of ${width} × ${height}`);
  }
  const scale = height / SCENE_HEIGHT;
  const view = { left: 300 + bearingDeg * UNITS_PER_DEGREE, width: width / scale };
  context.scale(scale, scale);
  context.translate(-view.left, 0);

  drawLandscape(context, view);
  listPositions(view, SPAN_WIDTH).forEach((x) => drawPier(context, x));
  drawDeck(context, view);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}
