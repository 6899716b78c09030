import type {
  COORDINATE_FORMATS,
  DATE_FORMATS,
  LOGO_POSITIONS,
  STAMP_FIELD_KEYS,
  STAMP_FONT_FAMILIES,
  STAMP_LAYOUTS,
  TEMPLATE_NUMBER_RANGES,
  UNIT_SYSTEMS,
} from '@/constants/template';

import type { StoragePath } from './file.types';

export type StampLayout = (typeof STAMP_LAYOUTS)[number];
export type StampFieldKey = (typeof STAMP_FIELD_KEYS)[number];
export type StampFontFamily = (typeof STAMP_FONT_FAMILIES)[number];
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type LogoPosition = (typeof LOGO_POSITIONS)[number];
export type DateFormat = (typeof DATE_FORMATS)[number];
export type TemplateNumberKey = keyof typeof TEMPLATE_NUMBER_RANGES;

export interface StampField {
  key: StampFieldKey;
  visible: boolean;
  order: number;
}

/** Everything that determines how a stamp looks. Each photo stores its own copy. */
export interface StampStyle {
  layout: StampLayout;
  fields: StampField[];
  fontFamily: StampFontFamily;
  /** One point is 1/390 of the picture's short side. */
  fontSizePt: number;
  lineSpacing: number;
  /** Percent, 0 to 100. */
  bgOpacity: number;
  /** `#RRGGBB`. */
  textColor: string;
  coordFormat: CoordinateFormat;
  dateFormat: DateFormat;
  units: UnitSystem;
  /** Copied into `Photo.customText` at capture. */
  customLines: string[];
  logoUri: StoragePath | null;
  logoPos: LogoPosition;
  /** Percent of the picture's width. */
  logoScalePct: number;
}

export interface StampTemplate extends StampStyle {
  id: string;
  name: string;
  /** Derived from `Settings.defaultTemplateId`; it is not stored. */
  isDefault: boolean;
}

/** A template as it is stored and edited. */
export interface TemplateRecord {
  id: string;
  name: string;
  style: StampStyle;
}
