import type { Rect, Size } from '@/types/geometry.types';
import type { StampLine, TextBox } from '@/types/stamp.types';
import type { LogoPosition, StampLayout, StampStyle } from '@/types/template.types';
import { fitSize } from '@/utils/geometry';

import type { StampFonts } from './stampFonts';
import {
  arrangeAsColumn,
  arrangeAsFlow,
  arrangeAsTable,
  type ArrangementInput,
  type TextArrangement,
} from './textArrangement';

/** Skia rounds line heights to whole units, so the layout uses units finer than a point. */
const UNITS_PER_POINT = 8;
const SHORT_SIDE = 390 * UNITS_PER_POINT;
const PADDING = 8 * UNITS_PER_POINT;

const MAX_BLOCK_WIDTH = 0.8 * SHORT_SIDE;
const MAX_LOGO_HEIGHT_FRACTION = 0.4;
const SHRINK_FACTOR = 0.94;

interface LayoutDefinition {
  corner: LogoPosition;
  isFullWidth: boolean;
  /** Distance from the picture's edges. It is also the background's corner radius. */
  inset: number;
  arrangeText: (input: ArrangementInput) => TextArrangement | null;
}

const LAYOUT_DEFINITIONS: Record<StampLayout, LayoutDefinition> = {
  'bottom-bar': { corner: 'bottom-left', isFullWidth: true, inset: 0, arrangeText: arrangeAsFlow },
  'full-width-band': {
    corner: 'bottom-left',
    isFullWidth: true,
    inset: 0,
    arrangeText: arrangeAsTable,
  },
  'top-left-block': {
    corner: 'top-left',
    isFullWidth: false,
    inset: 0,
    arrangeText: arrangeAsColumn,
  },
  'bottom-right-card': {
    corner: 'bottom-right',
    isFullWidth: false,
    inset: PADDING,
    arrangeText: arrangeAsColumn,
  },
};

interface GeometryInput {
  pictureSize: Size;
  lines: StampLine[];
  style: StampStyle;
  fonts: StampFonts;
  logoSize: Size | null;
}

/** In layout units, which depend on the picture's aspect ratio but not on its resolution. */
export interface StampGeometry {
  bounds: Rect;
  background: Rect | null;
  cornerRadius: number;
  textBoxes: TextBox[];
  rules: Rect[];
  logo: Rect | null;
}

const isTopCorner = (corner: LogoPosition) => corner.startsWith('top');
const isLeftCorner = (corner: LogoPosition) => corner.endsWith('left');

function alignToCorner(size: Size, container: Rect, corner: LogoPosition, inset: number): Rect {
  return {
    ...size,
    x: container.x + (isLeftCorner(corner) ? inset : container.width - size.width - inset),
    y: container.y + (isTopCorner(corner) ? inset : container.height - size.height - inset),
  };
}

function shrinkToFit(layout: LayoutDefinition, input: ArrangementInput, maxHeight: number) {
  for (let fontSize = input.fontSize; ; fontSize *= SHRINK_FACTOR) {
    const arrangement = layout.arrangeText({ ...input, fontSize });
    if (arrangement && arrangement.height <= maxHeight) {
      return arrangement;
    }
  }
}

/**
 * A logo whose corner the background covers is embedded beside the text. Any other logo reduces
 * the space that the background may take, so the two never overlap.
 */
function getLogoPlacement(layout: LayoutDefinition, logoPos: LogoPosition) {
  if (isTopCorner(logoPos) !== isTopCorner(layout.corner)) {
    return 'opposite-edge';
  }
  return layout.isFullWidth || logoPos === layout.corner ? 'embedded' : 'same-edge';
}

export function computeStampGeometry(input: GeometryInput): StampGeometry {
  const { pictureSize, lines, style, fonts } = input;
  const layout = LAYOUT_DEFINITIONS[style.layout];
  const unitsPerPixel = SHORT_SIDE / Math.min(pictureSize.width, pictureSize.height);
  const width = Math.round(pictureSize.width * unitsPerPixel);
  const height = Math.round(pictureSize.height * unitsPerPixel);
  const bounds = { x: 0, y: 0, width, height };

  const logoSize =
    input.logoSize &&
    fitSize(input.logoSize, {
      width: (width * style.logoScalePct) / 100,
      height: height * MAX_LOGO_HEIGHT_FRACTION,
    });
  const cornerLogo = logoSize && alignToCorner(logoSize, bounds, style.logoPos, PADDING);
  if (lines.length === 0) {
    return {
      bounds,
      background: null,
      cornerRadius: 0,
      textBoxes: [],
      rules: [],
      logo: cornerLogo,
    };
  }

  const placement = logoSize && getLogoPlacement(layout, style.logoPos);
  const embeddedLogo = placement === 'embedded' ? logoSize : null;
  const embeddedWidth = embeddedLogo ? embeddedLogo.width + PADDING : 0;
  const blockedWidth = logoSize && placement === 'same-edge' ? logoSize.width + 2 * PADDING : 0;
  const blockedHeight =
    logoSize && placement === 'opposite-edge' ? logoSize.height + 2 * PADDING : 0;

  const margins = 2 * (layout.inset + PADDING);
  const availableWidth = width - margins - embeddedWidth - blockedWidth;
  const maxWidth = Math.floor(
    layout.isFullWidth ? availableWidth : Math.min(availableWidth, MAX_BLOCK_WIDTH),
  );
  const fontSize = style.fontSizePt * UNITS_PER_POINT;
  const maxHeight = height - margins - blockedHeight;
  const text = shrinkToFit(layout, { lines, style, fonts, fontSize, maxWidth }, maxHeight);

  const backgroundSize = {
    width: layout.isFullWidth ? width : text.width + embeddedWidth + 2 * PADDING,
    height: Math.max(text.height, embeddedLogo?.height ?? 0) + 2 * PADDING,
  };
  const background = alignToCorner(backgroundSize, bounds, layout.corner, layout.inset);
  const textX = background.x + PADDING + (isLeftCorner(style.logoPos) ? embeddedWidth : 0);
  const textY = background.y + (background.height - text.height) / 2;
  const translateRect = <Item extends Rect>(rect: Item): Item => ({
    ...rect,
    x: rect.x + textX,
    y: rect.y + textY,
  });

  return {
    bounds,
    background,
    cornerRadius: layout.inset,
    textBoxes: text.textBoxes.map(translateRect),
    rules: text.rules.map(translateRect),
    logo: embeddedLogo
      ? alignToCorner(embeddedLogo, background, style.logoPos, PADDING)
      : cornerLogo,
  };
}
