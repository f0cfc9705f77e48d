import { getScript } from '../tokens/detectLanguages';
import {
  areAttached,
  hasAllTags,
  hasAnyTag,
  hasTag,
  isCapitalized,
  isNumberSuffix,
  isUnknownWord,
  type Token,
} from '../tokens/token';
import type { Tag } from '../vocabulary';

const NAME_TAGS: Tag[] = ['name', 'role', 'namePrefix'];
const FUNCTION_WORD_TAGS: Tag[] = ['connector', 'adverb', 'addressee', 'money'];

/** A known person, or a word that a vocabulary lists as a name, role or title. */
export function isListedName(token: Token | undefined): boolean {
  return token !== undefined && (token.knownName !== null || hasAnyTag(token, NAME_TAGS));
}

/** A listed name, or an unlisted word that is not attached to digits. */
export function isNameWord(tokens: readonly Token[], index: number): boolean {
  const [token, nextToken] = [tokens[index], tokens[index + 1]];
  if (token?.field !== null) return false;
  if (isListedName(token)) return true;
  const isBeforeDigits = nextToken?.type === 'digits' && areAttached(token, nextToken);
  return isUnknownWord(token) && !isBeforeDigits && !isNumberSuffix(tokens, index);
}

/** "Chase owes me" and "le presté a Luz": the position makes a name of a vocabulary term. */
export function isTermUsedAsName(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.field !== null || token.type !== 'word') return false;
  if (hasTag(token, 'alsoName')) return true;
  if (!/^\p{Lu}\p{Ll}+$/u.test(token.text) || hasAnyTag(token, ['self', 'identifier']))
    return false;

  if (index > 0) {
    return hasTag(tokens[index - 1], 'beforePerson') && hasAnyTag(token, ['noun', 'connector']);
  }
  const isDebtor = hasAllTags(tokens[index + 1], ['afterPerson', 'receivable', 'debt']);
  return isDebtor && !hasAnyTag(token, FUNCTION_WORD_TAGS);
}

/** "del" in "María del Carmen", "&" in "Smith & Sons" and "'s" in "Joe's Garage". */
function linksNameWords(tokens: readonly Token[], index: number): boolean {
  const nextToken = tokens[index + 1];
  if (!isCapitalized(nextToken)) return false;
  if (tokens[index]?.key === "'s") return hasTag(nextToken, 'nameSuffix');

  const previousToken = tokens[index - 1];
  const followsName = isCapitalized(previousToken) || hasTag(previousToken, 'namePrefix');
  const precedesName = isNameWord(tokens, index + 1) || hasTag(nextToken, 'nameSuffix');
  return hasTag(tokens[index], 'nameParticle') && followsName && precedesName;
}

/** "Green" in "Sam Green", "May" in "Anna May owes" and "علي" in "محمد علي مدين". */
function isTermUsedAsSurname(tokens: readonly Token[], index: number, hasCase: boolean): boolean {
  const [previousToken, token, nextToken] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const areCapitalized = hasCase && isCapitalized(previousToken) && isCapitalized(token);
  if (!hasTag(token, 'alsoName')) {
    const isKindNoun = hasAnyTag(token, ['maybeAfterPerson', 'identifier', 'money', 'debt']);
    return areCapitalized && hasTag(token, 'noun') && !isKindNoun;
  }
  const isAtNameEnd = hasTag(nextToken, 'afterPerson') || nextToken?.field === 'amount';
  return (
    isAtNameEnd && !hasTag(token, 'future') && (areCapitalized || hasTag(previousToken, 'name'))
  );
}

/** Whether `tokens[index]` extends the name that ends before it. */
export function continuesName(tokens: readonly Token[], index: number, hasCase: boolean): boolean {
  const [previousToken, token] = [tokens[index - 1], tokens[index]];
  if (!previousToken || token?.field !== null) return false;
  if (getScript(token) !== getScript(previousToken)) return false;

  if (hasTag(token, 'nameSuffix')) return true;
  if (hasTag(previousToken, 'nameParticle')) return isNameWord(tokens, index);
  if (hasCase && linksNameWords(tokens, index)) return true;
  if (hasTag(previousToken, 'namePrefix')) {
    return isNameWord(tokens, index) || hasAnyTag(token, ['alsoName', 'noun']);
  }
  // "my neighbour Tom" is Tom.
  if (hasTag(previousToken, 'role') || (hasTag(token, 'role') && !isCapitalized(token)))
    return false;
  if (!isNameWord(tokens, index)) return isTermUsedAsSurname(tokens, index, hasCase);

  // A keyboard capitalises the first word only: "John smith owes me".
  const isAutoCapitalized = index === 1 && hasTag(tokens[2], 'afterPerson');
  return isAutoCapitalized || isCapitalized(token) === isCapitalized(previousToken);
}
