import { getScript } from '../tokens/detectLanguages';
import {
  areAttached,
  hasAnyTag,
  hasTag,
  isCapitalized,
  isNumberSuffix,
  isUnknownWord,
  type Token,
  type TokenRange,
} from '../tokens/token';
import type { Tag } from '../vocabulary';

const NAME_TAGS: Tag[] = ['name', 'role', 'namePrefix'];
const FUNCTION_WORD_TAGS: Tag[] = ['connector', 'adverb', 'self', 'addressee', 'money'];
const DEBTOR_CUE_TAGS: Tag[] = ['afterPerson', 'receivable', 'debt'];
const MAX_CUE_DISTANCE = 6;
const MAX_NAME_WORD_COUNT = 5;
const MAX_UNMARKED_NAME_WORD_COUNT = 3;

/** A known person, or a word that a vocabulary lists as a name, role or title. */
export function isListedName(token: Token | undefined): boolean {
  return token !== undefined && (token.knownName !== null || hasAnyTag(token, NAME_TAGS));
}

/** The first token from `index` on that is neither an adverb nor part of a date. */
export function findNextCue(tokens: readonly Token[], index: number): Token | undefined {
  return tokens
    .slice(index, index + MAX_CUE_DISTANCE)
    .find((token) => token.field !== 'date' && !hasTag(token, 'adverb'));
}

function canBeInName(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.field !== null) return false;
  const isModelName = tokens[index + 1]?.type === 'digits' && areAttached(token, tokens[index + 1]);

  return (
    isListedName(token) || (isUnknownWord(token) && !isModelName && !isNumberSuffix(tokens, index))
  );
}

/** "Chase owes me" and "le presté a Luz": the position makes a name of an ordinary word. */
function isTermUsedAsName(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.field !== null || token.type !== 'word') return false;
  if (hasTag(token, 'alsoName')) return true;
  if (token.key.includes(' ') || hasAnyTag(token, FUNCTION_WORD_TAGS)) return false;

  const nextToken = tokens[index + 1];
  if (index === 0)
    return isCapitalized(token) && DEBTOR_CUE_TAGS.every((tag) => hasTag(nextToken, tag));
  return isCapitalized(token) && hasTag(token, 'noun') && hasTag(tokens[index - 1], 'oblique');
}

/** Whether `tokens[index]` extends the name that ends before it. */
function continuesName(tokens: readonly Token[], index: number, hasCase: boolean): boolean {
  const [previousToken, token] = [tokens[index - 1], tokens[index]];
  if (!previousToken || token?.field !== null || getScript(token) !== getScript(previousToken))
    return false;
  if (hasTag(token, 'nameSuffix')) return true;
  if (hasTag(token, 'role') && !isCapitalized(token)) return false;
  // "my neighbour Tom" is Tom.
  if (hasTag(previousToken, 'role') && !hasTag(previousToken, 'namePrefix')) return false;
  if (hasTag(previousToken, 'namePrefix'))
    return (
      canBeInName(tokens, index) ||
      (hasTag(token, 'nameParticle') && isCapitalized(tokens[index + 1])) ||
      hasAnyTag(token, ['alsoName', 'noun'])
    );
  const isAtNameEnd =
    hasTag(tokens[index + 1], 'afterPerson') || tokens[index + 1]?.field === 'amount';
  if (hasTag(token, 'alsoName') && isAtNameEnd) {
    return (
      hasCase &&
      (isCapitalized(previousToken)
        ? isCapitalized(token)
        : hasTag(previousToken, 'name') && !hasTag(token, 'future'))
    );
  }
  if (!hasCase) return canBeInName(tokens, index);

  if (hasTag(token, 'nameParticle'))
    return (
      isCapitalized(previousToken) &&
      isCapitalized(tokens[index + 1]) &&
      (canBeInName(tokens, index + 1) || hasTag(tokens[index + 1], 'nameSuffix'))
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
  const isMarkedAtEnd = hasAnyTag(findNextCue(tokens, run.end), [
    'afterPerson',
    'maybeAfterPerson',
  ]);

  const isMarkedAtStart =
    hasTag(previousToken, 'beforePerson') || (isMarkedAtEnd && !isAfterDeterminer);
  if (
    listedOffset > 0 &&
    !isMarkedAtStart &&
    !hasAnyTag(tokens[start + listedOffset], ['nameSuffix', 'role'])
  )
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
    const isAmbiguousName = !canBeInName(tokens, start);
    if (isAmbiguousName && !isTermUsedAsName(tokens, start)) continue;

    const isCapitalizedName = hasCase && isCapitalized(tokens[start]);
    let end = start + 1;
    const canContinue = !isAmbiguousName || isCapitalizedName || hasTag(tokens[end], 'nameSuffix');
    while (canContinue && end - start < MAX_NAME_WORD_COUNT && continuesName(tokens, end, hasCase))
      end++;
    const range = isCapitalizedName ? { start, end } : narrowRun(tokens, { start, end });
    ranges.push(range);
    start = range.end - 1;
  }
  return ranges;
}
