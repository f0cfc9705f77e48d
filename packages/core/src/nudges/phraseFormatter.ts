import { getDateParts, type CalendarDate } from '../calendar';
import type { NudgeTone } from '../contracts';
import { getTextDirection, type Locale } from '../locales';
import { formatMoney, type Money } from '../money';
import { isolateText, removeBidiControls } from '../text';
import type { Register } from './phrases/nudgePhrases';

export interface NudgeStyle {
  tone: NudgeTone;
  locale: Locale;
  /** The ISO 3166 code that selects the format of amounts and dates. */
  region: string | null;
}

const ARABIC_SCRIPT = /[\u0600-\u06ff]/;

/** `Intl` constructors are slow on Hermes. */
const dateFormatterCache = new Map<string, Intl.DateTimeFormat>();

export function getRegister(tone: NudgeTone): Register {
  return tone === 'friendly' || tone === 'polite' ? 'informal' : 'formal';
}

export function getLanguageTag({ locale, region }: NudgeStyle): string {
  return region === null ? locale : `${locale}-${region}`;
}

/** Replaces in one pass, so that a placeholder inside a value stays text. */
export function fillPhrase(phrase: string, values: Partial<Record<string, string>>): string {
  return phrase.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

/** Isolates `text` only where directions can mix, because a control character shortens an SMS. */
export function embedText(text: string, locale: Locale): string {
  const plainText = removeBidiControls(text);
  const canMixDirections = getTextDirection(locale) === 'rtl' || ARABIC_SCRIPT.test(plainText);
  return canMixDirections ? isolateText(plainText) : plainText;
}

/** Keeps the directional marks of `formatMoney`, which `embedText` would remove. */
export function formatNudgeAmount(money: Money, style: NudgeStyle): string {
  const amountText = formatMoney(money, getLanguageTag(style));
  return getTextDirection(style.locale) === 'rtl' ? isolateText(amountText) : amountText;
}

/** Includes the year only when it differs from that of `today`. */
export function formatNudgeDate(
  date: CalendarDate,
  today: CalendarDate,
  style: NudgeStyle,
): string {
  const languageTag = getLanguageTag(style);
  const year = getDateParts(date).year === getDateParts(today).year ? undefined : 'numeric';
  const cacheKey = `${languageTag} ${year ?? ''}`;
  let formatter = dateFormatterCache.get(cacheKey);
  if (!formatter) {
    // Hermes on iOS applies a calendar from the language tag, but not from the options.
    formatter = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory`, {
      timeZone: 'UTC',
      year,
      month: 'long',
      day: 'numeric',
    });
    dateFormatterCache.set(cacheKey, formatter);
  }
  return formatter.format(new Date(date));
}
