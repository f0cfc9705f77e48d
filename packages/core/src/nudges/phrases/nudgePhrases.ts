import type { ItemKind, NudgeTone } from '../../contracts';

/** The friendly and polite tones are informal; the professional and firm tones are formal. */
export type Register = 'informal' | 'formal';

/** Alternatives for one sentence. The first is the one in the fixed template. */
export type Wordings = readonly [string, ...string[]];

/**
 * The sentences of one language. None depends on the gender of the sender or the recipient.
 * Placeholders are `{name}`, `{title}`, `{amount}` and `{date}`.
 */
export interface NudgePhrases {
  greetings: Record<NudgeTone, string>;
  greetingWithoutName: string;
  openers: Record<NudgeTone, Wordings>;
  /** Replace `openers` after an earlier nudge. */
  followUpOpeners: Record<NudgeTone, Wordings>;
  partialPayment: string;
  quotedTitle: string;
  /** Replace `quotedTitle` for an item whose title is only the name of its kind. */
  titleFallbacks: Record<ItemKind, string>;
  statuses: Record<ItemKind | 'moneyWithAmount' | 'refundWithAmount', Record<Register, string>>;
  /** `dayCount` is at least 3, and `formattedCount` is that number in the locale's digits. */
  describeWaitingTime: (formattedCount: string, dayCount: number) => string;
  missedPromises: Record<NudgeTone, string>;
  requests: Record<ItemKind, Record<NudgeTone, string>>;
  /** Replace `requests` while the promised date has not passed. */
  promiseConfirmations: Record<NudgeTone, string>;
  closings: Record<NudgeTone, Wordings>;
  listIntroductions: Record<Register, string>;
  listPromise: string;
  listTotal: string;
  listRequests: Record<NudgeTone, string>;
  linkIntroduction: string;
  mailSubject: string;
}
