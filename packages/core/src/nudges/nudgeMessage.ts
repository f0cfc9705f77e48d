import type { CalendarDate } from '../calendar';
import type { Item } from '../items';
import type { Locale } from '../locales';
import { getFirstName } from '../text';
import { buildCombinedNudgeBody } from './combinedNudge';
import { buildNudgeBody } from './nudgeBody';
import { getNudgeFacts } from './nudgeFacts';
import { embedText, fillPhrase, type NudgeStyle } from './phraseFormatter';
import { NUDGE_PHRASES } from './phrases';

/** The open items of one person that one message covers. */
export type NudgedItems = readonly [Item, ...Item[]];

export interface TitledUrl {
  title: string;
  url: string;
}

/** The professional tone uses the whole name, which is often that of a company. */
export function addGreeting(
  body: string,
  personName: string,
  { tone, locale }: NudgeStyle,
): string {
  const { greetings, greetingWithoutName } = NUDGE_PHRASES[locale];
  const name = tone === 'professional' ? personName.trim() : getFirstName(personName);
  const greeting =
    name === ''
      ? greetingWithoutName
      : fillPhrase(greetings[tone], { name: embedText(name, locale) });
  return `${greeting}\n${body}`;
}

/** The fixed template for `items`, with its greeting. */
export function buildNudgeTemplate(
  items: NudgedItems,
  style: NudgeStyle,
  today: CalendarDate,
): string {
  const [firstItem] = items;
  const body =
    items.length === 1
      ? buildNudgeBody(getNudgeFacts(firstItem, today), style)
      : buildCombinedNudgeBody(
          items.map((item) => getNudgeFacts(item, today)),
          style,
        );
  return addGreeting(body, firstItem.personName, style);
}

/** Each URL has its own line, where chat apps detect it in text of either direction. */
export function addPaybackUrls(text: string, links: readonly TitledUrl[], locale: Locale): string {
  if (links.length === 0) return text;
  const lines = links.flatMap(({ title, url }) =>
    links.length === 1 ? [url] : [`• ${embedText(title, locale)}`, url],
  );
  return [text, '', NUDGE_PHRASES[locale].linkIntroduction, ...lines].join('\n');
}

export function buildMailSubject(items: NudgedItems, locale: Locale): string {
  const { mailSubject } = NUDGE_PHRASES[locale];
  return items.length === 1 ? `${mailSubject}: ${embedText(items[0].title, locale)}` : mailSubject;
}
