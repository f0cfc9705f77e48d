import {
  getFirstName,
  getLocalDate,
  type CalendarDate,
  type Item,
  type Money,
  type TimelineEntry,
} from '@iou/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import type { Language } from '../../i18n/language';
import { describeResolution } from '../../items/itemDescriptions';
import type { Tint } from '../../theme/colors';

export interface EntryDescription {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  /** Shown before the date. */
  details?: (string | null)[];
  /** Replaces the date on which the event was recorded. */
  date?: CalendarDate;
  /** The counterparty's own words. */
  quotation?: string;
  money?: Money;
}

const NO_BREAK_SPACE = '\u00a0';

const NUDGE_TITLES = {
  friendly: msg`Friendly nudge`,
  polite: msg`Polite nudge`,
  professional: msg`Professional nudge`,
  firm: msg`Firm nudge`,
};

export function describeTimelineEntry(
  entry: TimelineEntry,
  item: Item,
  today: CalendarDate,
  language: Language,
): EntryDescription {
  const { i18n, formatter } = language;
  const name = formatter.isolateText(getFirstName(item.personName));
  const hasName = item.personName !== '';
  const linkSource = i18n._(msg`by payback link`);

  switch (entry.type) {
    case 'created':
      return { icon: Plus, tint: 'neutral', title: i18n._(msg`Added`) };
    case 'nudge':
      return { icon: Send, tint: 'neutral', title: i18n._(NUDGE_TITLES[entry.payload.tone]) };
    case 'payment': {
      const { payment } = entry;
      return {
        icon: Banknote,
        tint: 'primary',
        title: i18n._(msg`Payment`),
        details: [payment.note],
        date: payment.paidAt,
        money: payment,
      };
    }
    case 'payment_voided':
      return {
        icon: CircleX,
        tint: 'danger',
        title: i18n._(msg`Payment removed`),
        money: entry.payment,
      };
    case 'amount_increased': {
      const { amountIncrease } = entry;
      const title = i18n._(item.direction === 'payable' ? msg`Borrowed more` : msg`Lent more`);
      return {
        icon: HandCoins,
        tint: 'payable',
        title,
        details: [amountIncrease.note],
        date: amountIncrease.increasedAt,
        money: amountIncrease,
      };
    }
    case 'promise': {
      const date = formatter.formatDate(entry.payload.date, today);
      return { icon: CalendarClock, tint: 'warning', title: i18n._(msg`Promised for ${date}`) };
    }
    case 'snooze': {
      const date = formatter.formatDate(entry.payload.until, today);
      return { icon: AlarmClock, tint: 'neutral', title: i18n._(msg`Snoozed until ${date}`) };
    }
    case 'responded':
      return { icon: MessageCircle, tint: 'neutral', title: i18n._(msg`Responded`) };
    case 'resolved':
      return {
        icon: Check,
        tint: 'primary',
        title: describeResolution({ ...item, ...entry.payload }, language),
      };
    case 'reopened':
      return { icon: RotateCcw, tint: 'neutral', title: i18n._(msg`Reopened`) };
    case 'link_done': {
      const title = i18n._(hasName ? msg`${name} marked it done` : msg`Marked as done`);
      return { icon: Check, tint: 'primary', title, details: [linkSource] };
    }
    case 'link_more_time': {
      const date = formatter.formatDate(entry.payload.date, today);
      const title = i18n._(hasName ? msg`${name} asked for more time` : msg`More time requested`);
      return {
        icon: CalendarClock,
        tint: 'warning',
        title,
        details: [i18n._(msg`Until ${date}`), linkSource],
      };
    }
    case 'link_reply': {
      const title = i18n._(hasName ? msg`${name} replied` : msg`Reply received`);
      return {
        icon: MessageCircle,
        tint: 'payable',
        title,
        details: [linkSource],
        quotation: entry.payload.message,
      };
    }
  }
}

export function formatEntryCaption(
  entry: TimelineEntry,
  description: EntryDescription,
  today: CalendarDate,
  { formatter }: Language,
): string {
  const date = formatter.formatDate(description.date ?? getLocalDate(entry.at), today);
  const details = (description.details ?? []).filter((detail) => detail !== null);
  return formatter.joinParts([
    ...details.map(formatter.isolateText),
    date.replaceAll(' ', NO_BREAK_SPACE),
  ]);
}
