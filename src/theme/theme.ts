import type { TextStyle } from 'react-native';

import type { FontAssetName } from '@/types/system.types';

export const palette = {
  navy: '#023047',
  deepNavy: '#01202F',
  translucentNavy: 'rgba(2, 48, 71, 0.45)',
  offWhite: '#FAFAF8',
  white: '#FFFFFF',
  black: '#000000',
  aqua: '#219DBB',
  sky: '#8DC9E5',
  teal: '#0B5F75',
  orange: '#FA8400',
  green: '#00FF6C',
  amber: '#FFB603',
  dangerFill: '#A8201A',
  dangerOnNavy: '#FFA69E',
  secondaryOnNavy: 'rgba(255, 255, 255, 0.85)',
  secondaryOnLight: '#46565F',
  cardFill: 'rgba(255, 255, 255, 0.1)',
  cardBorder: 'rgba(255, 255, 255, 0.15)',
  controlBorder: 'rgba(255, 255, 255, 0.4)',
  ruleOnNavy: 'rgba(255, 255, 255, 0.1)',
  ruleOnLight: '#E7E7E7',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** The drawn scene behind a template preview. */
export const sceneColors = {
  sky: '#CDE6F2',
  cloud: '#F7FBFD',
  farHill: '#9DBB98',
  nearHill: '#6C9468',
  water: '#5B8FA3',
  concrete: '#E2DFD6',
  concreteShade: '#B5B1A6',
  steel: '#9A4A2B',
} as const;

export const fonts = {
  regular: 'Roboto Slab Regular',
  bold: 'Roboto Slab Bold',
  mono: 'Space Mono Regular',
} as const satisfies Record<string, FontAssetName>;

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 24 },
  dialogTitle: { fontFamily: fonts.bold, fontSize: 20 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 18 },
  label: { fontFamily: fonts.bold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  secondary: { fontFamily: fonts.regular, fontSize: 14 },
  chip: { fontFamily: fonts.regular, fontSize: 13 },
  /** Monospaced, so that changing digits do not shift the layout. */
  figure: { fontFamily: fonts.mono, fontSize: 13 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { chip: 5, control: 8, dialog: 10 } as const;

export const sizes = {
  icon: 24,
  touchTarget: 48,
  inputHeight: 50,
  listThumbnail: 64,
  maxDialogWidth: 500,
  maxContentWidth: 720,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

/** The largest system font scale for text in a bar or chip whose size is limited. */
export const COMPACT_FONT_SCALE = 1.3;
