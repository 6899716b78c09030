import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

/* Each format is read with a different library than the one that writes it. */

export function parseCsv(bytes) {
  return parse(Buffer.from(bytes), { bom: true, columns: true });
}

export function parseZip(bytes) {
  return unzipSync(new Uint8Array(bytes));
}

export function parseXml(text) {
  // XML 1.0 normalizes only CR and CRLF; the parser's default also replaces U+0085 and U+2028.
  const normalizeLineEndings = (source) => source.replace(/\r\n?/g, '\n');
  return new DOMParser({ onError: onErrorStopParsing, normalizeLineEndings }).parseFromString(
    text,
    'text/xml',
  );
}

export function getElementText(parent, tagName) {
  return parent.getElementsByTagName(tagName)[0]?.textContent;
}

export function parsePlacemarks(bytes) {
  const placemarks = parseXml(Buffer.from(bytes).toString()).getElementsByTagName('Placemark');
  return Array.from(placemarks, (placemark) => ({
    name: getElementText(placemark, 'name'),
    descriptionHtml: getElementText(placemark, 'description'),
    coordinates: getElementText(placemark, 'coordinates'),
    iconHeading: getElementText(placemark, 'heading'),
    iconHref: getElementText(placemark, 'href'),
    data: Object.fromEntries(
      Array.from(placemark.getElementsByTagName('SimpleData'), (field) => [
        field.getAttribute('name'),
        field.textContent,
      ]),
    ),
  }));
}
