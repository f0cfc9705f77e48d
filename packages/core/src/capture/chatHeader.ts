import { isChatLabel, isGroupSubtitle, isNavigationLabel } from './chatLabels';
import type { TextBlock } from './textBlock';

const STATUS_BAR_MAX_TOP = 0.1;
const TITLE_MAX_TOP = 0.36;
const SUBTITLE_MAX_GAP = 0.03;
const CLOCK = /\p{Nd}:\p{Nd}{2}/u;
/** Back arrows, unread counts and chevrons around a name. */
const NAME_DECORATION = /^[^\p{L}]+|[^\p{L}\p{M}]+$/gu;
/** Two to 40 characters in up to four words, not starting in lower case. */
const NAME = /^(?=.{2,40}$)(?!\p{Ll})[\p{L}\p{M}.'’-]+(?: [\p{L}\p{M}.'’-]+){0,3}$/u;

export interface ChatHeader {
  /** The other person of a one-to-one chat. */
  contactName: string | null;
  isGroup: boolean;
  /** The blocks that start above this position are the status bar and the title bar. */
  bottom: number;
}

export function readName(line: string): string | null {
  const name = line.replace(NAME_DECORATION, '');
  return NAME.test(name) && !isNavigationLabel(name) && !isChatLabel(name) ? name : null;
}

/** Returns 0 for a cropped screenshot. `blocks` are ordered from the top. */
export function findStatusBarBottom(blocks: readonly TextBlock[]): number {
  const clockBlock = blocks.find(
    ({ top, lines }) => top < STATUS_BAR_MAX_TOP && CLOCK.test(lines[0]?.slice(0, 6) ?? ''),
  );
  return clockBlock?.bottom ?? 0;
}

/** Without a status bar above it, a title cannot be told from a short first message. */
export function readChatHeader(blocks: readonly TextBlock[]): ChatHeader {
  const statusBarBottom = findStatusBarBottom(blocks);
  const titleBlock = blocks.find(
    ({ top, lines }) => top >= statusBarBottom && top < TITLE_MAX_TOP && readName(lines[0] ?? ''),
  );
  if (statusBarBottom === 0 || !titleBlock) {
    return { contactName: null, isGroup: false, bottom: statusBarBottom };
  }

  const bottom = titleBlock.bottom + SUBTITLE_MAX_GAP;
  const isGroup = blocks
    .filter(({ top }) => top >= titleBlock.top && top < bottom)
    .some(({ lines }) => lines.some((line) => !isChatLabel(line) && isGroupSubtitle(line)));
  return { contactName: isGroup ? null : readName(titleBlock.lines[0] ?? ''), isGroup, bottom };
}
