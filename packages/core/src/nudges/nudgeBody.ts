import { isPromiseMissed, type NudgeFacts } from './nudgeFacts';
import {
  embedText,
  fillPhrase,
  formatNudgeAmount,
  formatNudgeDate,
  getLanguageTag,
  getRegister,
  type NudgeStyle,
} from './phraseFormatter';
import { NUDGE_PHRASES } from './phrases';
import type { Wordings } from './phrases/nudgePhrases';

/** Each tone has three openers and two closings. */
export const NUDGE_VARIANT_COUNT = 6;

const MIN_MENTIONED_WAITING_DAY_COUNT = 3;

function describeStatus({ kind, title, remaining }: NudgeFacts, style: NudgeStyle): string {
  const { statuses, quotedTitle, titleFallbacks } = NUDGE_PHRASES[style.locale];
  const statusWithAmount = kind === 'refund' ? statuses.refundWithAmount : statuses.moneyWithAmount;
  const status = remaining ? statusWithAmount : statuses[kind];
  return fillPhrase(status[getRegister(style.tone)], {
    title:
      title === null
        ? titleFallbacks[kind]
        : fillPhrase(quotedTitle, { title: embedText(title, style.locale) }),
    amount: remaining ? formatNudgeAmount(remaining, style) : undefined,
  });
}

/** The sentences that state the delay and ask for an action. */
function buildRequest(facts: NudgeFacts, style: NudgeStyle): string[] {
  const { kind, promisedDate, today, waitingDayCount } = facts;
  const { tone, locale } = style;
  const phrases = NUDGE_PHRASES[locale];
  const request = phrases.requests[kind][tone];

  if (promisedDate !== null) {
    const date = formatNudgeDate(promisedDate, today, style);
    return isPromiseMissed(facts)
      ? [fillPhrase(phrases.missedPromises[tone], { date }), request]
      : [fillPhrase(phrases.promiseConfirmations[tone], { date })];
  }
  if (getRegister(tone) === 'informal' || waitingDayCount < MIN_MENTIONED_WAITING_DAY_COUNT) {
    return [request];
  }
  const formattedCount = waitingDayCount.toLocaleString(getLanguageTag(style));
  return [phrases.describeWaitingTime(formattedCount, waitingDayCount), request];
}

function selectWording(wordings: Wordings, variantIndex: number): string {
  return wordings[variantIndex % wordings.length] ?? wordings[0];
}

/**
 * The message about one item, without a greeting or a link. Each `variantIndex` has another
 * wording than the one before it.
 */
export function buildNudgeBody(facts: NudgeFacts, style: NudgeStyle, variantIndex = 0): string {
  const phrases = NUDGE_PHRASES[style.locale];
  const openers = facts.earlierNudgeCount > 0 ? phrases.followUpOpeners : phrases.openers;
  return [
    selectWording(openers[style.tone], variantIndex),
    ...(facts.isPartlyPaid ? [phrases.partialPayment] : []),
    describeStatus(facts, style),
    ...buildRequest(facts, style),
    selectWording(phrases.closings[style.tone], variantIndex),
  ].join(' ');
}
