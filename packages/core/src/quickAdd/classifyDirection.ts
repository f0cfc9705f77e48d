import type { Direction, ItemKind } from '../contracts';
import type { Person } from './person/extractPerson';
import { containsTag, hasAllTags, hasAnyTag, hasTag, type Token } from './tokens/token';
import type { Sentence } from './tokens/tokenize';
import type { Tag } from './vocabulary';

/** Kinds that the writer waits for, unless a phrase says otherwise. */
const AWAITED_KINDS: ItemKind[] = ['refund', 'delivery', 'approval'];
const EXPLICIT_TAGS: Tag[] = ['payable', 'receivable'];
const VERB_TAGS: Tag[] = ['subjectOwes', 'subjectIsOwed', 'sourceIsOwed'];

function findCueIndex(tokens: readonly Token[], tags: readonly Tag[]): number {
  return tokens.findIndex((token) => token.field === null && hasAnyTag(token, tags));
}

/** Whether a preposition or postposition, such as "from" or "को", governs the person. */
function isOblique({ tokens, isVerbFinal }: Sentence, person: Person): boolean {
  return hasTag(tokens[isVerbFinal ? person.end : person.start - 1], 'oblique');
}

/** In "पूजा को मेरे 300 देने हैं", "को" marks the one who must pay, because the writer receives. */
function isWriterRecipient(tokens: readonly Token[], person: Person, verbIndex: number): boolean {
  const isGenitive =
    hasTag(tokens[person.end], 'oblique') && hasTag(tokens[person.end], 'maybeAfterPerson');
  const isObligation = hasTag(tokens[verbIndex], 'future');
  return (
    isObligation && !isGenitive && containsTag(tokens.slice(person.end, verbIndex), 'selfObject')
  );
}

function isWriterSubject(sentence: Sentence, person: Person | null, verbIndex: number): boolean {
  const { tokens, isVerbFinal } = sentence;
  // The writer is the subject in "Sam said I can pay later", but not in "I think Sam will pay".
  const isPersonBeforeVerb = person !== null && person.end <= verbIndex;
  const clauseStart = isPersonBeforeVerb && !isVerbFinal ? person.end : 0;
  if (containsTag(tokens.slice(clauseStart, verbIndex), 'self')) return true;

  if (!person) {
    const isSubjectOmitted = isVerbFinal ? !containsTag(tokens, 'possessive') : verbIndex === 0;
    return isSubjectOmitted || hasTag(tokens[verbIndex], 'subjectIsOwed');
  }
  if (isWriterRecipient(tokens, person, verbIndex)) return false;
  return isOblique(sentence, person) || (!isVerbFinal && !isPersonBeforeVerb);
}

/** "bought my bike", "bought Sam's couch" and "bought it from Sam", but not "bought Sam lunch". */
function isSale(tokens: readonly Token[], person: Person | null, verbIndex: number): boolean {
  if (!person || !hasTag(tokens[verbIndex], 'purchase')) return false;
  const isSeller = hasTag(tokens[person.start - 1], 'source');
  const hasOwner = hasTag(tokens[verbIndex + 1], 'possessive') || tokens[person.end]?.key === "'s";
  return isSeller || (hasOwner && containsTag(tokens, 'object'));
}

function isWriterDebtor(sentence: Sentence, person: Person | null, verbIndex: number): boolean {
  const verb = sentence.tokens[verbIndex];
  if (hasTag(verb, 'sourceIsOwed')) {
    if (!person) return false;
    // A subject precedes such a verb or follows it directly.
    const isObject = hasTag(verb, 'loan') && person.start > verbIndex + 1;
    return isObject || isOblique(sentence, person);
  }
  const isSubject = isWriterSubject(sentence, person, verbIndex);
  const isSubjectDebtor = hasTag(verb, 'subjectOwes') || isSale(sentence.tokens, person, verbIndex);
  return isSubjectDebtor ? isSubject : !isSubject;
}

/** In "राम को मुझसे 500 लेने हैं", the other person collects, because the writer is the source. */
function isCollectedFromWriter(tokens: readonly Token[], cueIndex: number): boolean {
  if (!hasTag(tokens[cueIndex], 'selfSource')) return false;
  const followingTokens = tokens.slice(cueIndex + 1);
  const verbIndex = findCueIndex(followingTokens, [...EXPLICIT_TAGS, ...VERB_TAGS]);
  return hasTag(followingTokens[verbIndex], 'collection');
}

/** An explicit phrase decides first, then the first verb with its subject. */
export function classifyDirection(
  sentence: Sentence,
  person: Person | null,
  kind: ItemKind,
): Direction {
  const { tokens } = sentence;
  const cueIndex = findCueIndex(tokens, EXPLICIT_TAGS);
  if (cueIndex !== -1) {
    const isPayable =
      hasTag(tokens[cueIndex], 'payable') || isCollectedFromWriter(tokens, cueIndex);
    return isPayable ? 'payable' : 'receivable';
  }

  const verbIndex = findCueIndex(tokens, VERB_TAGS);
  if (AWAITED_KINDS.includes(kind)) return 'receivable';
  if (verbIndex === -1) {
    // "Told Freya I would proofread it"
    const firstTask = tokens.find((token) => hasAllTags(token, ['task', 'future']));
    return kind === 'promise' && hasTag(firstTask, 'self') ? 'payable' : 'receivable';
  }
  return isWriterDebtor(sentence, person, verbIndex) ? 'payable' : 'receivable';
}
