import { getScript } from '../tokens/detectLanguages';
import {
  areAttached,
  hasAnyTag,
  hasTag,
  isCapitalized,
  isUnknownWord,
  type Token,
  type TokenRange,
} from '../tokens/token';
import type { Tag } from '../vocabulary';

const NAME_TAGS: Tag[] = ['name', 'role', 'namePrefix'];
const MAX_NAME_WORD_COUNT = 5;
const MAX_UNMARKED_NAME_WORD_COUNT = 3;

/** A known person, or a word that a vocabulary lists as a name, role or title. */
export function isListedName(token: Token | undefined): boolean {
  return token !== undefined && (token.knownName !== null || hasAnyTag(token, NAME_TAGS));
}

/** The nearest token from `index` in the direction of `step` that is not an adverb. */
export function findNeighbor(
  tokens: readonly Token[],
  index: number,
  step: 1 | -1,
): Token | undefined {
  return [0, 1, 2]
    .map((distance) => tokens[index + step * distance])
    .find((token) => !hasTag(token, 'adverb'));
}

function canBeInName(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.field !== null) return false;
  const isModelName = tokens[index + 1]?.type === 'digits' && areAttached(token, tokens[index + 1]);
  const isUnit = tokens[index - 1]?.type === 'digits' && areAttached(tokens[index - 1], token);
  return isListedName(token) || (isUnknownWord(token) && !isModelName && !isUnit);
}

/** Whether `tokens[index]` extends the name that ends before it. */
function continuesName(tokens: readonly Token[], index: number, hasCase: boolean): boolean {
  const [previousToken, token] = [tokens[index - 1], tokens[index]];
  if (!previousToken || token?.field !== null || getScript(token) !== getScript(previousToken))
    return false;
  if (hasTag(token, 'nameSuffix')) return true;
  if (hasTag(previousToken, 'namePrefix'))
    return canBeInName(tokens, index) || hasAnyTag(token, ['alsoName', 'noun']);
  if (hasTag(token, 'alsoName') && hasTag(tokens[index + 1], 'afterPerson'))
    return isListedName(previousToken) || isCapitalized(token);
  if (!hasCase) return canBeInName(tokens, index);

  if (hasTag(token, 'nameParticle'))
    return (
      isCapitalized(previousToken) &&
      isCapitalized(tokens[index + 1]) &&
      canBeInName(tokens, index + 1)
    );
  if (hasTag(previousToken, 'nameParticle')) return true;
  if (isCapitalized(token) && isCapitalized(previousToken)) {
    return (
      canBeInName(tokens, index) ||
      (hasTag(token, 'noun') && !hasAnyTag(token, ['maybeAfterPerson', 'identifier', 'money']))
    );
  }
  // A keyboard capitalises the first word only: "John smith owes me".
  const isAutoCapitalized = index === 1 && hasTag(tokens[2], 'afterPerson');
  return (
    canBeInName(tokens, index) &&
    (isCapitalized(token) === isCapitalized(previousToken) || isAutoCapitalized)
  );
}

/** Narrows a run of words without capitals, in which a name and a thing can be adjacent. */
function narrowRun(tokens: readonly Token[], run: TokenRange): TokenRange {
  let { start } = run;
  const listedOffset = tokens.slice(start, run.end).findIndex(isListedName);
  const previousToken = tokens[start - 1];
  const isAfterDeterminer =
    hasTag(previousToken, 'determiner') ||
    (previousToken?.type === 'digits' && previousToken.field === null);
  const isMarkedAtEnd = hasAnyTag(findNeighbor(tokens, run.end, 1), [
    'afterPerson',
    'maybeAfterPerson',
  ]);

  if (listedOffset > 0 && !hasAnyTag(tokens[start + listedOffset], ['nameSuffix', 'role']))
    start += listedOffset;
  else if (listedOffset === -1 && isAfterDeterminer && isMarkedAtEnd) start = run.end - 1;

  const isDelimited = isMarkedAtEnd || tokens[run.end]?.field === 'amount';
  if (
    isDelimited &&
    tokens[start]?.knownName === null &&
    run.end - start <= MAX_UNMARKED_NAME_WORD_COUNT
  )
    return { start, end: run.end };

  let end = start + 1;
  while (
    end < run.end &&
    (hasAnyTag(tokens[end], ['name', 'namePrefix', 'nameSuffix']) ||
      hasTag(tokens[end - 1], 'namePrefix'))
  )
    end++;
  return { start, end };
}

/** Lists the token ranges that have the form of a name. `hasCase` is false in all-capitals text. */
export function findNameRanges(tokens: readonly Token[], hasCase: boolean): TokenRange[] {
  const ranges: TokenRange[] = [];
  for (let start = 0; start < tokens.length; start++) {
    const isAmbiguousName = tokens[start]?.field === null && hasTag(tokens[start], 'alsoName');
    if (!canBeInName(tokens, start) && !isAmbiguousName) continue;

    const isCapitalizedName = hasCase && isCapitalized(tokens[start]);
    let end = start + 1;
    const canContinue = !isAmbiguousName || isCapitalizedName;
    while (canContinue && end - start < MAX_NAME_WORD_COUNT && continuesName(tokens, end, hasCase))
      end++;
    const range = isCapitalizedName ? { start, end } : narrowRun(tokens, { start, end });
    ranges.push(range);
    start = range.end - 1;
  }
  return ranges;
}
