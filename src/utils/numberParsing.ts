/** The code points of zero in Arabic, Persian, Devanagari, Bengali and Thai numerals. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Accepts a decimal comma, non-Latin digits, spaces and a trailing unit. Returns null otherwise. */
export function parseTypedNumber(text: string): number | null {
  const asciiText = Array.from(text.normalize('NFKC'), convertToAsciiDigit)
    .join('')
    .replace(/\s/g, '')
    .replace(/[,٫]/, '.')
    .replace('−', '-');
  const numberText = /^([+-]?(?:\d+\.?\d*|\.\d+))(?:%|pt|x|×)?$/i.exec(asciiText)?.[1];
  return numberText === undefined ? null : Number(numberText);
}
