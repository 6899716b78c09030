/*
 * The web view cannot report overflow, so text is paginated from upper bounds on the glyph widths
 * of Roboto Slab and its fallbacks. The real line count is never above the estimate.
 */
const NARROW_GLYPH = /[ .,:;!'()fijlrt]/;
const MEDIUM_GLYPH = /[a-ln-vx-z0-9"\-/çè-öà-åù-ü]/;
const CAPITAL_GLYPH = /[A-LN-VX-Z]/;

function getMaxGlyphWidthEm(character: string): number {
  if (NARROW_GLYPH.test(character)) {
    return 0.42;
  }
  if (MEDIUM_GLYPH.test(character)) {
    return 0.64;
  }
  return CAPITAL_GLYPH.test(character) ? 0.82 : 1.3;
}

/** Breaks at spaces, and inside a word that exceeds a line. The lines concatenate to `text`. */
export function estimateLines(text: string, lineWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  let usedWidthEm = 0;

  function breakLine() {
    lines.push(line);
    line = '';
    usedWidthEm = 0;
  }

  for (const word of text.match(/\n|[^ \n]+ *| +/g) ?? []) {
    if (word === '\n') {
      line += word;
      breakLine();
      continue;
    }
    const characters = Array.from(word);
    const wordWidthEm = characters.reduce((sum, glyph) => sum + getMaxGlyphWidthEm(glyph), 0);
    if (line !== '' && usedWidthEm + wordWidthEm > lineWidthEm) {
      breakLine();
    }
    for (const character of characters) {
      if (usedWidthEm + getMaxGlyphWidthEm(character) > lineWidthEm) {
        breakLine();
      }
      line += character;
      usedWidthEm += getMaxGlyphWidthEm(character);
    }
  }
  return line === '' ? lines : [...lines, line];
}
