import type { Direction } from '../contracts';
import type { Person } from './person/extractPerson';
import { hasAnyTag, hasTag, type Token } from './tokens/token';
import type { Sentence } from './tokens/tokenize';
import type { Tag } from './vocabulary';

function findCueIndex(tokens: readonly Token[], tags: readonly Tag[]): number {
  return tokens.findIndex((token) => token.field === null && hasAnyTag(token, tags));
}

/** Whether a preposition or postposition, such as "from" or "को", governs the person. */
function isOblique({ tokens, isVerbFinal }: Sentence, person: Person): boolean {
  if (isVerbFinal) return hasTag(tokens[person.end], 'oblique');
  const markerIndex = hasTag(tokens[person.start - 1], 'possessive')
    ? person.start - 2
    : person.start - 1;
  return hasTag(tokens[markerIndex], 'oblique');
}

function isWriterSubject(sentence: Sentence, person: Person | null, verbIndex: number): boolean {
  const { tokens, isVerbFinal } = sentence;
  const hasSelfPronoun = tokens.slice(0, verbIndex).some((token) => hasTag(token, 'self'));
  if (!person)
    return hasSelfPronoun || verbIndex === 0 || hasTag(tokens[verbIndex], 'subjectIsOwed');
  if (isOblique(sentence, person)) return true;
  return hasSelfPronoun || (!isVerbFinal && person.start > verbIndex);
}

/** An explicit phrase decides first, then the first verb with its subject. The default is receivable. */
export function classifyDirection(sentence: Sentence, person: Person | null): Direction {
  const { tokens } = sentence;
  const explicitCue = tokens[findCueIndex(tokens, ['payable', 'receivable'])];
  if (explicitCue) return hasTag(explicitCue, 'payable') ? 'payable' : 'receivable';

  const verbIndex = findCueIndex(tokens, ['subjectOwes', 'subjectIsOwed', 'sourceIsOwed']);
  const verb = tokens[verbIndex];
  if (!verb) return 'receivable';
  if (hasTag(verb, 'sourceIsOwed'))
    return person && isOblique(sentence, person) ? 'payable' : 'receivable';
  const isWriterDebtor =
    isWriterSubject(sentence, person, verbIndex) === hasTag(verb, 'subjectOwes');
  return isWriterDebtor ? 'payable' : 'receivable';
}
