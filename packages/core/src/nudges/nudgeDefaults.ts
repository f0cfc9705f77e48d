import type { NudgeTone } from '../contracts';
import { compareEvents, findLatestEvent, type Item } from '../items';
import type { Locale } from '../locales';
import { getPersonKey } from '../people';
import type { NudgedItems } from './nudgeMessage';

export interface NudgeDefaults {
  tone: NudgeTone;
  locale: Locale;
  contact: string | null;
}

/** Items that name nobody do not belong to one person. */
function getPersonItems(nudgedItems: NudgedItems, allItems: Iterable<Item>): readonly Item[] {
  const personKey = getPersonKey(nudgedItems[0].personName);
  if (personKey === '') return nudgedItems;
  return [...allItems].filter((item) => getPersonKey(item.personName) === personKey);
}

/** The tone and language of the person's latest nudge, and the contact on any of their items. */
export function getNudgeDefaults(
  nudgedItems: NudgedItems,
  allItems: Iterable<Item>,
  appLocale: Locale,
): NudgeDefaults {
  const personItems = getPersonItems(nudgedItems, allItems);
  const latestNudge = personItems
    .flatMap((item) => findLatestEvent(item, ['nudge']) ?? [])
    .sort(compareEvents)
    .at(-1);
  const contactItem = [...nudgedItems, ...personItems].find(({ contact }) => contact !== null);
  return {
    tone: latestNudge?.payload.tone ?? 'friendly',
    locale: latestNudge?.payload.locale ?? appLocale,
    contact: contactItem?.contact ?? null,
  };
}
