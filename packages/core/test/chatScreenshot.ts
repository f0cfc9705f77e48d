import type { TextBlock } from '../src';

const CHARACTER_WIDTH = 0.02;
const LINE_HEIGHT = 0.055;
const ROW_GAP = 0.05;
const MARGIN = 0.06;

export type ScreenRow = [alignment: 'left' | 'center' | 'right', ...lines: string[]];

/** Stacks `rows` down the screen, as text recognition would locate them. */
export function buildTextBlocks(rows: ScreenRow[], firstTop = 0.02): TextBlock[] {
  let bottom = firstTop - ROW_GAP;
  return rows.map(([alignment, ...lines]) => {
    const width = CHARACTER_WIDTH * Math.max(...lines.map((line) => line.length));
    const left = { left: MARGIN, center: (1 - width) / 2, right: 1 - MARGIN - width }[alignment];
    const top = bottom + ROW_GAP;
    bottom = top + LINE_HEIGHT * lines.length;
    return { lines, left, right: left + width, top, bottom };
  });
}

/** Puts a status bar and a title bar with `titleLines` above `rows`. */
export function buildChatScreenshot(titleLines: string[], rows: ScreenRow[]): TextBlock[] {
  return [
    ...buildTextBlocks([['right', 'LTE 87%']]),
    ...buildTextBlocks([['left', '9:41'], ['left', ...titleLines], ...rows]),
  ];
}
