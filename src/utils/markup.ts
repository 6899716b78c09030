import { escapeText, escapeUTF8 } from 'entities/escape';

/** Control characters and unpaired surrogates, which XML 1.0 forbids even when escaped. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** HTML or XML whose interpolated text has been escaped. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'object') {
    return value.source;
  }
  return escapeUTF8(String(value).replace(FORBIDDEN_CHARACTERS, ''));
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}

/** Converts plain text to HTML element content that keeps its line breaks. */
export function convertTextToHtml(text: string): Markup {
  return { source: escapeText(text.replace(FORBIDDEN_CHARACTERS, '')).replaceAll('\n', '<br/>') };
}
