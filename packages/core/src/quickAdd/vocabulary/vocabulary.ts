import type { ItemKind } from '../../contracts';

/**
 * Comma-separated phrases in any case or accentuation. Braces list alternatives, which may be
 * empty: `{i|we} {still|} owe` stands for four phrases.
 */
export type PhraseList = string;

type DateTag =
  | 'next'
  | 'previous'
  | 'current'
  | 'final' // "end of", "last"
  | 'initial' // "start of"
  | 'middle'
  | 'agoBefore' // "hace" 3 días
  | 'agoAfter' // 3 days "ago"
  | 'earlierThan' // 3 days "before" Friday
  | 'beforeDuration' // "in" 3 days
  | 'afterDuration' // 3 days "later"
  | 'beforeDay' // "on the" 15
  | 'afterDay' // 15 "तारीख"
  | 'dateFiller' // may stand between the parts of a date
  | 'deadline' // marks the adjacent date as promised
  | 'since' // marks the adjacent date as the start
  | 'negation' // excludes the next date: "not" Friday
  | 'genitive' // joins a date to the noun that it modifies
  | 'timeOfDay'
  | 'beforeTime' // "at" 5
  | 'afterTime' // 5 "pm"
  | 'tenseDependent' // a day offset that counts backwards in the past tense
  | 'overdue' // "was due": the promised date has passed
  | 'reported' // "promised", "was going to": the promised date may have passed
  | 'past'
  | 'future';

type AmountTag =
  | 'and' // joins number words, and ends a clause
  | 'but' // ends a clause
  | 'one' // an article that counts as 1 before a unit, scale or currency
  | 'decimalPoint'
  | 'needsCount' // a scale that is not a number by itself: "grand"
  | 'subunit' // "cents"
  | 'beforeSubunit' // 25 euros "con" 50
  | 'identifier' // the next number is a reference, as in "invoice" 42
  | 'model' // the next number is a model number, as in "iPhone" 13
  | 'measure' // the previous number is a quantity, as in 5 "kg"
  | 'operator' // makes a calculation or a range of two numbers: 20 "+" 15, 20 "or" 30
  | 'division' // "half", "split": only a part of the amount is owed
  | 'beforeRate' // 3 tickets "at" 25
  | 'afterRate' // 25 "each"
  | 'repayment' // the next amount has been paid back
  | 'remainder'; // the adjacent amount is what is still owed

type KindTag =
  | Exclude<ItemKind, 'item' | 'other'>
  | 'debt' // owing, paying: money unless an object is named
  | 'loan' // lending, returning: an item unless money is named
  | 'refundable' // a company or a deposit: money that comes back from it is a refund
  | 'possession' // "has": an item unless another kind is named
  | 'handover' // "will give": an item if the object has a possessor
  | 'transit' // "arrives": a delivery unless another kind is named
  | 'task'; // "will fix": a promise unless another kind is named

type DirectionTag =
  | 'payable' // the writer owes, whatever the rest of the sentence says
  | 'receivable'
  | 'subjectOwes' // a verb whose subject is the debtor
  | 'subjectIsOwed'
  | 'sourceIsOwed' // a verb of borrowing whose form does not identify its subject
  | 'purchase' // "bought": the subject is the debtor when the other party is the seller
  | 'source' // "from": the next person is the seller
  | 'oblique' // the adjacent person is not the subject
  | 'self' // the writer as a subject
  | 'selfObject' // the writer as a recipient or an owner, in a verb-final language
  | 'selfSource' // "from me", in a verb-final language
  | 'collection' // "has to collect": after `selfSource`, the writer owes
  | 'addressee' // "you", which identifies a chat message
  | 'demand'; // in a chat message, the sender asks for what is owed

type PersonTag =
  | 'beforePerson'
  | 'afterPerson'
  | 'maybeBeforePerson'
  | 'maybeAfterPerson'
  | 'beforeRecipient' // lent it "to" Sam
  | 'determiner' // the next word is a common noun
  | 'afterTopic' // the previous word is a common noun: "के लिए"
  | 'article'
  | 'beforeReason' // "for": the next words are a common noun or a beneficiary
  | 'possessive'
  | 'name'
  | 'alsoName' // a term that can be a name, such as "April"
  | 'role' // "mom", "landlord"
  | 'namePrefix' // "Dr", "أبو"
  | 'nameSuffix' // "Ltd", "जी"
  | 'nameParticle'; // María "del" Carmen

type WordTag =
  | 'object' // a noun for what can be lent or counted
  | 'noun' // any other content word: kept in the title, never a name
  | 'connector' // kept in the title only between content words
  | 'adverb'; // transparent between a person and a cue

export type Tag = DateTag | AmountTag | KindTag | DirectionTag | PersonTag | WordTag;

export type ValueType =
  | 'number'
  | 'ordinal'
  | 'scale' // multiplies the previous number
  | 'fraction' // is added to the next number: "साढ़े" is 0.5
  | 'portion' // a part of the adjacent scale, unit or currency: "half" is 0.5
  | 'weekday' // 0 is Sunday
  | 'month' // 1 is January
  | 'holiday' // month and day: 1225 is 25 December
  | 'dayOffset' // days from today
  | 'unit' // length in days, where 30 is a calendar month and 365 a calendar year
  | 'duration'; // a unit with its count, in days: "أسبوعين" is 14

export type Script = 'latin' | 'devanagari' | 'arabic';

export interface Vocabulary {
  /** The app languages whose users are the most likely to write it. */
  locales: readonly string[];
  script: Script;
  /** Verbs end their clause, and case markers follow their noun. */
  isVerbFinal: boolean;
  /** Particles that are written attached to the next word. */
  clitics?: { prefixes: readonly string[]; article: string; dative: string };
  values: Partial<Record<ValueType, Record<number, PhraseList>>>;
  /** Keyed by the space-separated codes that share a name, the most common one first. */
  currencies: Record<string, PhraseList>;
  phrases: readonly (readonly [tags: readonly Tag[], phrases: PhraseList])[];
}
