import { hasAnyTag, hasTag, hasValue, isCurrency, type Token } from './tokens/token';
import type { Sentence } from './tokens/tokenize';
import type { Tag } from './vocabulary';

const CONTENT_TAGS: Tag[] = [
  'noun',
  'object',
  'name',
  'role',
  'nameSuffix',
  'namePrefix',
  'timeOfDay',
];

function isContent(token: Token): boolean {
  if (token.term === null) return token.type !== 'symbol';
  const { tags } = token.term;
  return hasAnyTag(token, CONTENT_TAGS) || (tags.size === 0 && !isCurrency(token));
}

function canJoinContent(token: Token): boolean {
  return (
    token.type === 'symbol' ||
    hasTag(token, 'connector') ||
    hasAnyTag(token, ['next', 'previous', 'afterDay']) ||
    hasValue(token, 'portion')
  );
}

/** Leaves "iPhone" as it is. */
function capitalizeTitle(title: string): string {
  return /^\S+[A-Z]/.test(title) ? title : title.charAt(0).toUpperCase() + title.slice(1);
}

/**
 * Joins the runs of content words that no field consumed, with the connectors inside each run.
 * Returns an empty string when none is left.
 */
export function buildTitle({ text, tokens }: Sentence): string {
  const runs: { start: number; end: number }[] = [];
  let isRunOpen = false;
  for (const token of tokens) {
    const lastRun = runs.at(-1);
    if (token.field === null && isContent(token)) {
      if (lastRun && isRunOpen) lastRun.end = token.end;
      else runs.push({ start: token.start, end: token.end });
      isRunOpen = true;
    } else if (token.field !== null || !canJoinContent(token) || /[()"]/.test(token.text)) {
      isRunOpen = false;
    }
  }
  const title = runs.map(({ start, end }) => text.slice(start, end)).join(' ');
  return capitalizeTitle(title.replace(/\s+/g, ' '));
}
