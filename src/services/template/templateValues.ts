import { MAX_CUSTOM_LINE_LENGTH, MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import { TEMPLATE_NUMBER_RANGES } from '@/constants/template';
import { sortFields } from '@/services/stamp/stampLines';
import type { StampField, StampStyle, TemplateNumberKey } from '@/types/template.types';
import { clampNumber, roundToDecimals } from '@/utils/quantities';
import { normalizeLine } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

export function clampTemplateNumber(key: TemplateNumberKey, value: number): number {
  const { min, max } = TEMPLATE_NUMBER_RANGES[key];
  return roundToDecimals(clampNumber(value, min, max), 2);
}

export function normalizeStampStyle(style: StampStyle): StampStyle {
  return {
    ...style,
    fontSizePt: clampTemplateNumber('fontSizePt', style.fontSizePt),
    lineSpacing: clampTemplateNumber('lineSpacing', style.lineSpacing),
    bgOpacity: clampTemplateNumber('bgOpacity', style.bgOpacity),
    logoScalePct: clampTemplateNumber('logoScalePct', style.logoScalePct),
    customLines: style.customLines.map(normalizeLine).filter(Boolean),
  };
}

export function getTemplateNameError(name: string): string | undefined {
  return normalizeLine(name) === ''
    ? 'Enter a name for the template.'
    : getLengthError(normalizeLine(name), MAX_TEMPLATE_NAME_LENGTH);
}

export function getCustomLineError(line: string): string | undefined {
  return getLengthError(normalizeLine(line), MAX_CUSTOM_LINE_LENGTH);
}

/** Accepts `#FC0`, `fc0` and `ffcc00`, and returns `#FFCC00`. Returns null for anything else. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(normalizeLine(text).toUpperCase())?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function moveField(fields: StampField[], fromIndex: number, toIndex: number): StampField[] {
  const reorderedFields = sortFields(fields);
  const movedFields = reorderedFields.splice(fromIndex, 1);
  reorderedFields.splice(Math.max(0, toIndex), 0, ...movedFields);
  return reorderedFields.map((field, order) => ({ ...field, order }));
}
