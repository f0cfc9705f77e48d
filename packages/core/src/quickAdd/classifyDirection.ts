import type { Direction, ItemKind } from '../contracts';
import type { Person } from './person/extractPerson';
import { containsTag, hasAnyTag, hasTag, type Token } from './tokens/token';
import type { Sentence } from './tokens/tokenize';
import type { Tag } from './vocabulary';

/** Kinds that the writer waits for, unless a phrase says otherwise. */
const AWAITED_KINDS: ItemKind[] = ['refund', 'delivery', 'approval'];

function findCueIndex(tokens: readonly Token[], tags: readonly Tag[]): number {
  return tokens.findIndex((token) => token.field === null && hasAnyTag(token, tags));
}

/** Whether a preposition or postposition, such as "from" or "को", governs the person. */
function isOblique({ tokens, isVerbFinal }: Sentence, person: Person): boolean {
  if (isVerbFinal) return hasTag(tokens[person.end], 'oblique');
  return hasTag(tokens[person.start - 1], 'oblique');
}

function isWriterSubject(sentence: Sentence, person: Person | null, verbIndex: number): boolean {
  const { tokens, isVerbFinal } = sentence;
  // "Sam said I can pay later" has the writer as its subject, and "I think Sam will pay" does not.
  const clauseStart = person && !isVerbFinal && person.end <= verbIndex ? person.end : 0;
  const hasSelfPronoun = containsTag(tokens.slice(clauseStart, verbIndex), 'self');
  if (hasSelfPronoun) return true;
  // "पूजा को मेरे 300 देने हैं": the person is marked like a recipient, but the writer is one.
  const hasSelfObject = containsTag(
    tokens.slice(person?.end ?? verbIndex, verbIndex),
    'selfObject',
  );
  if (hasSelfObject && hasTag(tokens[verbIndex], 'future')) return false;
  if (!person)
    return (
      verbIndex === 0 ||
      hasTag(tokens[verbIndex], 'subjectIsOwed') ||
      (isVerbFinal && !containsTag(tokens, 'possessive'))
    );
  return isOblique(sentence, person) || (!isVerbFinal && person.start > verbIndex);
}

/** An explicit phrase decides first, then the first verb with its subject. The default is receivable. */
export function classifyDirection(
  sentence: Sentence,
  person: Person | null,
  kind: ItemKind,
): Direction {
  const { tokens } = sentence;
  const explicitCue = tokens[findCueIndex(tokens, ['payable', 'receivable'])];
  if (explicitCue) return hasTag(explicitCue, 'payable') ? 'payable' : 'receivable';

  const verbIndex = findCueIndex(tokens, ['subjectOwes', 'subjectIsOwed', 'sourceIsOwed']);
  const verb = tokens[verbIndex];
  if (!verb || AWAITED_KINDS.includes(kind)) return 'receivable';
  if (hasTag(verb, 'sourceIsOwed'))
    return person && isOblique(sentence, person) ? 'payable' : 'receivable';
  const isWriterDebtor =
    isWriterSubject(sentence, person, verbIndex) === hasTag(verb, 'subjectOwes');
  return isWriterDebtor ? 'payable' : 'receivable';
}
