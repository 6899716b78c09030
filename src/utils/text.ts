const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** Letters whose stroke or ligature has no Unicode decomposition, and typographic quotes. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SEARCH_REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`,
  'g',
);

/** Trims, collapses whitespace and removes the invisible characters that pasted text carries. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

export function normalizeMultilineText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The form in which names are compared. SQLite's NOCASE folds ASCII only. */
export function foldCase(text: string): string {
  // The round trip through upper case maps "ß" to "ss"; the replacement unifies Greek sigma.
  return normalizeLine(text)
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ');
}

/** Folds case and removes accents. */
export function foldForSearch(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(SEARCH_REPLACEMENT_PATTERN, (letter) => SEARCH_REPLACEMENTS[letter] ?? letter);
}

export function splitSearchTerms(searchText: string): string[] {
  return foldForSearch(searchText).split(' ').filter(Boolean);
}

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that is not in `usedNames`. */
export function createUniqueName(name: string, usedNames: string[], maxLength: number): string {
  const foldedNames = new Set(usedNames.map(foldCase));
  let uniqueName = name;
  for (let copyNumber = 2; foldedNames.has(foldCase(uniqueName)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    uniqueName = truncateText(name, maxLength - suffix.length).trimEnd() + suffix;
  }
  return uniqueName;
}
