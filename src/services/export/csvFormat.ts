import { unparse } from 'papaparse';

import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import { formatDecimalDegrees } from '@/utils/format/coordinates';

import type { FormatDefinition } from './formatDefinition';
import { estimateTextByteCount, PHOTO_FIELDS, type PhotoFieldName } from './photoFields';
import { writeTextFile } from './textFileWriter';

const COLUMN_NAMES: PhotoFieldName[] = [
  'id',
  'project',
  'captured_at',
  'lat',
  'lon',
  'accuracy_m',
  'altitude_m',
  'heading_deg',
  'address',
  'weather',
  'note',
];

/** Without it Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

function formatCell(columnName: PhotoFieldName, photo: Photo, project: Project): string {
  const value = PHOTO_FIELDS[columnName].getValue(photo, project) ?? '';
  if (typeof value === 'string') {
    return FORMULA_START.test(value) ? `'${value}` : value;
  }
  return columnName === 'lat' || columnName === 'lon' ? formatDecimalDegrees(value) : String(value);
}

export const csvFormat: FormatDefinition = {
  fileNameSuffix: '.csv',
  mimeType: 'text/csv',
  requiresCoordinates: false,
  estimateByteCount: estimateTextByteCount,
  maxPartPhotoCount: Infinity,
  writePart: (context) =>
    writeTextFile(context, {
      header: BYTE_ORDER_MARK + COLUMN_NAMES.join(',') + LINE_BREAK,
      formatPhoto(photo) {
        const cells = COLUMN_NAMES.map((name) => formatCell(name, photo, context.project));
        return unparse([cells], { quotes: true });
      },
      separator: LINE_BREAK,
      footer: LINE_BREAK,
    }),
};
