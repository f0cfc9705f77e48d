import { sumByCurrency } from '../money';
import { getKindName } from '../quickAdd';
import type { NudgeFacts } from './nudgeFacts';
import {
  embedText,
  fillPhrase,
  formatNudgeAmount,
  formatNudgeDate,
  getRegister,
  type NudgeStyle,
} from './phraseFormatter';
import { NUDGE_PHRASES } from './phrases';

function describeItem(facts: NudgeFacts, style: NudgeStyle): string {
  const { kind, title, remaining, promisedDate, today } = facts;
  let line = `• ${embedText(title ?? getKindName(kind, style.locale), style.locale)}`;
  if (remaining) line += `: ${formatNudgeAmount(remaining, style)}`;
  if (promisedDate !== null) {
    const date = formatNudgeDate(promisedDate, today, style);
    line += ` (${fillPhrase(NUDGE_PHRASES[style.locale].listPromise, { date })})`;
  }
  return line;
}

/** One total per currency. Empty when no currency has two amounts to add. */
function describeTotal(itemFacts: readonly NudgeFacts[], style: NudgeStyle): string[] {
  const amounts = itemFacts.flatMap(({ remaining }) => remaining ?? []);
  const totals = sumByCurrency(amounts);
  if (totals.length === amounts.length) return [];
  const amount = totals.map((total) => formatNudgeAmount(total, style)).join(' + ');
  return [fillPhrase(NUDGE_PHRASES[style.locale].listTotal, { amount })];
}

/** The message about several items of one person, without a greeting or links. */
export function buildCombinedNudgeBody(
  itemFacts: readonly NudgeFacts[],
  style: NudgeStyle,
): string {
  const { tone, locale } = style;
  const phrases = NUDGE_PHRASES[locale];
  return [
    `${phrases.openers[tone][0]} ${phrases.listIntroductions[getRegister(tone)]}`,
    '',
    ...itemFacts.map((facts) => describeItem(facts, style)),
    ...describeTotal(itemFacts, style),
    '',
    `${phrases.listRequests[tone]} ${phrases.closings[tone][0]}`,
  ].join('\n');
}
