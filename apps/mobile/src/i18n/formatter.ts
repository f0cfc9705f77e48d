import {
  countDaysBetween,
  formatMoney,
  isolateText,
  type CalendarDate,
  type Money,
  type TextDirection,
  type TimeOfDay,
} from '@iou/core';
import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const RTL_LETTER = /[\u0590-\u08ff]/;

/** Less than half a year, so that the nearest such day is the one meant. */
const MAX_DAYS_WITHOUT_YEAR = 180;

const DATE_STYLES = {
  day: { month: 'short', day: 'numeric' },
  dayWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  dayWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortMonth: { month: 'short' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  /** Protects a name or title inside a sentence from bidirectional reordering. */
  isolateText: (text: string) => string;
  /** Joins the parts of a one-line caption with the language's separator. */
  joinParts: (parts: string[]) => string;
  formatMoney: (money: Money) => string;
  formatNumber: (value: number) => string;
  formatTime: (time: TimeOfDay) => string;
  formatDateAs: (date: CalendarDate, style: Exclude<DateStyle, 'time'>) => string;
  /** "Jan 15", with the year when it is far from `today`. */
  formatDate: (date: CalendarDate, today: CalendarDate) => string;
  /** A stand-alone value: "Today", "Tomorrow", "Yesterday" or "Fri, Jan 15". */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
}

export function createFormatter(
  i18n: I18n,
  languageTag: string,
  direction: TextDirection,
): Formatter {
  const numberFormat = new Intl.NumberFormat(languageTag);
  // A middle dot is indistinguishable from the Arabic-Indic digit zero (٠).
  const partSeparator = direction === 'rtl' ? '، ' : ' · ';
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  /** Calendar dates and wall-clock times have no zone, so both are formatted as UTC. */
  function formatUtc(isoText: string, style: DateStyle): string {
    let dateFormat = dateFormats.get(style);
    if (!dateFormat) {
      // Hermes on iOS applies a calendar from the language tag, but not from the options.
      const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
      dateFormat = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory`, options);
      dateFormats.set(style, dateFormat);
    }
    return dateFormat.format(new Date(isoText));
  }

  function isolateIfNeeded(text: string): string {
    return direction === 'rtl' || RTL_LETTER.test(text) ? isolateText(text) : text;
  }

  function formatWithYearIfNeeded(
    date: CalendarDate,
    today: CalendarDate,
    style: DateStyle,
  ): string {
    const isNear = Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
    return formatUtc(date, isNear ? style : 'dayWithYear');
  }

  return {
    isolateText: isolateIfNeeded,
    joinParts: (parts) => parts.join(partSeparator),
    formatMoney: (money) => isolateIfNeeded(formatMoney(money, languageTag)),
    formatNumber: (value) => numberFormat.format(value),
    formatTime: (time) => formatUtc(`2000-01-01T${time}:00Z`, 'time'),
    formatDateAs: formatUtc,
    formatDate: (date, today) => formatWithYearIfNeeded(date, today, 'day'),
    formatRelativeDate(date, today) {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) return i18n._(msg`Today`);
      if (dayCount === 1) return i18n._(msg`Tomorrow`);
      if (dayCount === -1) return i18n._(msg`Yesterday`);
      return formatWithYearIfNeeded(date, today, 'dayWithWeekday');
    },
  };
}
