import type { Rect, Size } from '@/types/geometry.types';
import type { StampLine, StampText, TextBox } from '@/types/stamp.types';
import type { StampStyle } from '@/types/template.types';

import type { StampFonts } from './stampFonts';
import { measureText } from './stampText';

/** Multiples of the font size. */
const FIELD_GAP_EM = 1.2;
const RULE_THICKNESS_EM = 0.05;
const ROW_GAP_EM = 0.25;
const LABEL_SIZE_EM = 0.75;

const MAX_LABEL_WIDTH_FRACTION = 0.45;

export interface ArrangementInput {
  lines: StampLine[];
  style: StampStyle;
  fonts: StampFonts;
  fontSize: number;
  maxWidth: number;
}

/** Positions are relative to the top-left corner of the text area. */
export interface TextArrangement extends Size {
  textBoxes: TextBox[];
  rules: Rect[];
}

function createTextBox(fonts: StampFonts, text: StampText): TextBox {
  return { x: 0, y: 0, ...measureText(fonts, text), text };
}

function getBaseText({ style, fontSize, maxWidth }: ArrangementInput, content: string): StampText {
  return {
    content,
    fontFamily: style.fontFamily,
    fontWeight: 'Regular',
    fontSize,
    lineHeight: fontSize * style.lineSpacing,
    maxWidth,
    isTruncated: false,
  };
}

function createValueBoxes(input: ArrangementInput): TextBox[] {
  return input.lines.map((line, index) =>
    createTextBox(input.fonts, {
      ...getBaseText(input, line.text),
      fontWeight: index === 0 ? 'Bold' : 'Regular',
      isTruncated: line.key === 'note',
    }),
  );
}

function encloseBoxes(textBoxes: TextBox[], rules: Rect[]): TextArrangement {
  return {
    textBoxes,
    rules,
    width: Math.max(0, ...textBoxes.map((box) => box.x + box.width)),
    height: Math.max(0, ...textBoxes.map((box) => box.y + box.height)),
  };
}

/** One field per row. */
export function arrangeAsColumn(input: ArrangementInput): TextArrangement {
  const textBoxes = createValueBoxes(input);
  let y = 0;
  for (const box of textBoxes) {
    box.y = y;
    y += box.height;
  }
  return encloseBoxes(textBoxes, []);
}

/** As many fields per row as fit, with a vertical rule between them. */
export function arrangeAsFlow(input: ArrangementInput): TextArrangement {
  const { fontSize, maxWidth } = input;
  const gap = fontSize * FIELD_GAP_EM;
  const textBoxes = createValueBoxes(input);
  const rules: Rect[] = [];
  const isSingleLine = (box: TextBox) => box.height < box.text.lineHeight * 1.5;

  textBoxes.forEach((box, index) => {
    const previousBox = textBoxes[index - 1];
    if (!previousBox) {
      return;
    }
    const x = previousBox.x + previousBox.width + gap;
    if (x + box.width <= maxWidth && isSingleLine(previousBox) && isSingleLine(box)) {
      box.x = x;
      box.y = previousBox.y;
      const ruleY = box.y + (box.height - fontSize) / 2;
      rules.push({
        x: x - gap / 2,
        y: ruleY,
        width: fontSize * RULE_THICKNESS_EM,
        height: fontSize,
      });
    } else {
      box.y = previousBox.y + previousBox.height;
    }
  });
  return encloseBoxes(textBoxes, rules);
}

/** One labeled row per field. Returns null when the labels leave too little width for the values. */
export function arrangeAsTable(input: ArrangementInput): TextArrangement | null {
  const { lines, fonts, fontSize, maxWidth } = input;
  const labelBoxes = lines.map(({ label }) =>
    label === ''
      ? null
      : createTextBox(fonts, {
          ...getBaseText(input, label.toUpperCase()),
          fontSize: fontSize * LABEL_SIZE_EM,
        }),
  );
  const labelWidth = Math.max(0, ...labelBoxes.map((box) => box?.width ?? 0));
  const valueX = labelWidth > 0 ? labelWidth + fontSize * FIELD_GAP_EM : 0;
  if (valueX > maxWidth * MAX_LABEL_WIDTH_FRACTION) {
    return null;
  }

  const rowGap = fontSize * ROW_GAP_EM;
  const textBoxes: TextBox[] = [];
  const rules: Rect[] = [];
  let y = 0;
  createValueBoxes({ ...input, maxWidth: maxWidth - valueX }).forEach((valueBox, index) => {
    const labelBox = labelBoxes[index];
    if (labelBox) {
      textBoxes.push({ ...labelBox, y });
    }
    if (index > 0) {
      rules.push({
        x: 0,
        y: y - rowGap / 2,
        width: maxWidth,
        height: fontSize * RULE_THICKNESS_EM,
      });
    }
    textBoxes.push({ ...valueBox, x: valueX, y });
    y += valueBox.height + rowGap;
  });
  return encloseBoxes(textBoxes, rules);
}
