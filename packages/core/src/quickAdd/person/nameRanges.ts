import { hasAnyTag, hasTag, isCapitalized, type Token, type TokenRange } from '../tokens/token';
import { continuesName, isListedName, isNameWord, isTermUsedAsName } from './nameWords';

const MAX_CUE_DISTANCE = 6;
const MAX_NAME_WORD_COUNT = 5;

/** The first token from `index` on that is neither an adverb nor part of a date. */
export function findNextCue(tokens: readonly Token[], index: number): Token | undefined {
  return tokens
    .slice(index, index + MAX_CUE_DISTANCE)
    .find((token) => token.field !== 'date' && !hasTag(token, 'adverb'));
}

function findNameStart(tokens: readonly Token[], run: TokenRange, isMarkedAtEnd: boolean): number {
  const previousToken = tokens[run.start - 1];
  const isQuantity = previousToken?.type === 'digits' && previousToken.field === null;
  const startsWithNoun = isQuantity || hasTag(previousToken, 'determiner');
  if (hasTag(previousToken, 'beforePerson') || (isMarkedAtEnd && !startsWithNoun)) return run.start;

  const listedOffset = tokens.slice(run.start, run.end).findIndex(isListedName);
  if (listedOffset === -1) return isMarkedAtEnd ? run.end - 1 : run.start;
  const isSurname = hasTag(tokens[run.start + listedOffset], 'nameSuffix');
  return isSurname ? run.start : run.start + listedOffset;
}

function findListedNameEnd(tokens: readonly Token[], start: number, maxEnd: number): number {
  for (let end = start + 1; end < maxEnd; end++) {
    const isListed = hasAnyTag(tokens[end], ['name', 'namePrefix', 'nameSuffix']);
    if (!isListed && !hasTag(tokens[end - 1], 'namePrefix')) return end;
  }
  return maxEnd;
}

/** Without capitals, a run of unlisted words can include a common noun: "meri guitar ravi ke paas". */
function narrowUncapitalizedRun(tokens: readonly Token[], run: TokenRange): TokenRange {
  const isMarkedAtEnd = hasAnyTag(findNextCue(tokens, run.end), [
    'afterPerson',
    'maybeAfterPerson',
  ]);
  const start = findNameStart(tokens, run, isMarkedAtEnd);

  const nextField = tokens[run.end]?.field;
  const isDelimited =
    isMarkedAtEnd || nextField === 'amount' || (start === 0 && nextField === 'date');
  const isKnownName = tokens[start]?.knownName !== null;
  return {
    start,
    end: isDelimited && !isKnownName ? run.end : findListedNameEnd(tokens, start, run.end),
  };
}

function findRunEnd(tokens: readonly Token[], start: number, hasCase: boolean): number {
  let end = start + 1;
  while (end - start < MAX_NAME_WORD_COUNT && continuesName(tokens, end, hasCase)) end++;
  return end;
}

function readNameRange(
  tokens: readonly Token[],
  start: number,
  hasCase: boolean,
): TokenRange | null {
  const isTerm = !isNameWord(tokens, start);
  if (isTerm && !isTermUsedAsName(tokens, start)) return null;

  const run = { start, end: findRunEnd(tokens, start, hasCase) };
  if (hasCase && isCapitalized(tokens[start])) return run;
  if (isTerm && !hasTag(tokens[start + 1], 'nameSuffix')) return { start, end: start + 1 };
  return narrowUncapitalizedRun(tokens, run);
}

/** Lists the token ranges that have the form of a name. `hasCase` is false in all-capitals text. */
export function findNameRanges(tokens: readonly Token[], hasCase: boolean): TokenRange[] {
  const ranges: TokenRange[] = [];
  for (let start = 0; start < tokens.length;) {
    const range = readNameRange(tokens, start, hasCase);
    if (range) ranges.push(range);
    start = range?.end ?? start + 1;
  }
  return ranges;
}
