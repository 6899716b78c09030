import path from 'node:path';

import sharp from 'sharp';

import { palette } from '@/theme/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/images');

/** A plumb bob on its line, inside the corners of a viewfinder. */
const MARK = `
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="${palette.offWhite}" stroke-width="44"
      d="M-320 -170V-320H-170M170 -320H320V-170M320 170V320H170M-170 320H-320V170"/>
    <path stroke="${palette.orange}" stroke-width="18" d="M0 -332V-170"/>
  </g>
  <g fill="${palette.orange}">
    <rect x="-44" y="-190" width="88" height="50" rx="12"/>
    <path d="M-62 -124H62L142 -34V-14H-142V-34Z"/>
    <path d="M-136 6H136L0 290Z"/>
  </g>`;

const ICONS = [
  { fileName: 'icon.png', scale: 1, background: palette.navy },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', scale: 0.62, background: 'none' },
  { fileName: 'splash.png', scale: 1, background: 'none' },
];

for (const { fileName, scale, background } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})">${MARK}</g>
  </svg>`;
  void sharp(Buffer.from(svg)).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
