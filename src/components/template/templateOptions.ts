import type { TileOption } from '@/components/shared/OptionTiles';
import { DATE_FORMATS, STAMP_FONT_FAMILIES, STAMP_LAYOUTS } from '@/constants/template';
import { PREVIEW_TIME } from '@/services/template/previewContent';
import type {
  CoordinateFormat,
  LogoPosition,
  StampLayout,
  UnitSystem,
} from '@/types/template.types';
import { formatLocalTime } from '@/utils/localTime';

export const LAYOUT_LABELS: Record<StampLayout, string> = {
  'bottom-bar': 'Bottom bar',
  'top-left-block': 'Top-left block',
  'bottom-right-card': 'Bottom-right card',
  'full-width-band': 'Full-width band',
};

export const LAYOUT_OPTIONS = STAMP_LAYOUTS.map((value) => ({
  value,
  label: LAYOUT_LABELS[value],
}));

export const FONT_OPTIONS = STAMP_FONT_FAMILIES.map((value) => ({
  value,
  label: value,
  fontFamily: `${value} Regular`,
}));

export const DATE_FORMAT_OPTIONS = DATE_FORMATS.map((value) => ({
  value,
  label: formatLocalTime(PREVIEW_TIME, value),
}));

export const COORDINATE_FORMAT_OPTIONS: TileOption<CoordinateFormat>[] = [
  { value: 'dec', label: 'Decimal' },
  { value: 'dms', label: 'DMS' },
  { value: 'utm', label: 'UTM' },
  { value: 'mgrs', label: 'MGRS' },
];

export const UNIT_OPTIONS: TileOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export const LOGO_POSITION_OPTIONS: TileOption<LogoPosition>[] = [
  { value: 'top-left', label: 'Top left', icon: 'north-west' },
  { value: 'top-right', label: 'Top right', icon: 'north-east' },
  { value: 'bottom-left', label: 'Bottom left', icon: 'south-west' },
  { value: 'bottom-right', label: 'Bottom right', icon: 'south-east' },
];
