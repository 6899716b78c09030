import { STAMP_FIELD_LABELS } from '@/constants/template';
import { formatFieldValues } from '@/services/stamp/stampLines';
import { getStampContent } from '@/services/stamping/photoStampText';
import type { Photo, PhotoDetailRow } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { StampFieldKey } from '@/types/template.types';
import { FULL_DATE_FORMAT } from '@/utils/format/readings';

const REPORTED_FIELD_KEYS: StampFieldKey[] = [
  'datetime',
  'coords',
  'accuracy',
  'altitude',
  'heading',
  'address',
  'nearestPlace',
  'weather',
  'custom',
];

/**
 * Lists the fields that have a value, in the words and units of the photo's stamp, whether or not
 * its template shows them.
 */
export function listPhotoDetails(
  photo: Photo,
  project: Project,
  fieldKeys = REPORTED_FIELD_KEYS,
): PhotoDetailRow[] {
  const content = getStampContent(photo, project);
  const style = { ...photo.templateSnapshot, dateFormat: FULL_DATE_FORMAT };
  return fieldKeys
    .map((key) => ({
      label: STAMP_FIELD_LABELS[key],
      text: formatFieldValues(key, content, style).join('\n'),
    }))
    .filter(({ text }) => text !== '');
}
