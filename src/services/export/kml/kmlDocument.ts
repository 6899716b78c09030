import type { PartContext } from '@/services/export/formatDefinition';
import { PHOTO_FIELDS } from '@/services/export/photoFields';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import { formatCaptureTime } from '@/utils/format/readings';
import { summarizeRemarks } from '@/utils/format/remarks';
import { formatIsoWithOffset } from '@/utils/localTime';
import { convertTextToHtml, type Markup, markup } from '@/utils/markup';

/*
 * Viewers render a description as HTML. Interpolating the HTML's `source` escapes it a second
 * time, for XML, so that user text stays text at both levels.
 */

export const KML_FOOTER = '</Document>\n</kml>\n';

/** Replaces the default balloon, which would render the ExtendedData values as HTML. */
const BALLOON_HTML = '<b>$[name]</b><br/>$[description]';

export function createKmlHeader({ project, skippedPhotos }: PartContext): string {
  const skippedLines = summarizeRemarks(skippedPhotos).map((line) => `Skipped: ${line}`);
  const description = [project.description, ...skippedLines].filter(Boolean).join('\n');
  const schemaFields = Object.entries(PHOTO_FIELDS).map(
    ([name, { type }]) => markup`  <SimpleField name="${name}" type="${type}"/>\n`,
  );
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>${project.name}</name>
<description>${convertTextToHtml(description).source}</description>
<Style id="photo"><BalloonStyle><text>${BALLOON_HTML}</text></BalloonStyle></Style>
<Schema name="readings" id="readings">
${schemaFields}</Schema>
`.source;
}

export function createPlacemark(
  photo: Photo,
  project: Project,
  descriptionHtml: Markup,
  inlineStyle?: Markup,
): string {
  const schemaData = Object.entries(PHOTO_FIELDS).map(([name, field]) => {
    const value = field.getValue(photo, project);
    return value !== null && markup`    <SimpleData name="${name}">${value}</SimpleData>\n`;
  });
  return markup`<Placemark>
  <name>${formatCaptureTime(photo)}</name>
  <description>${descriptionHtml.source}</description>
  <TimeStamp><when>${formatIsoWithOffset(photo)}</when></TimeStamp>
  <styleUrl>#photo</styleUrl>${inlineStyle}
  <ExtendedData><SchemaData schemaUrl="#readings">
${schemaData}  </SchemaData></ExtendedData>
  <Point><coordinates>${photo.lon},${photo.lat}</coordinates></Point>
</Placemark>
`.source;
}
