import type { CalendarDate } from '../calendar';
import type { Locale } from '../locales';
import type { CurrencyCode } from '../money';

export interface QuickAddContext {
  /** Today, in the device's time zone. */
  referenceDate: CalendarDate;
  /** The app's language. It sets the fallback title, not the language that is read. */
  locale: Locale;
  /** An ISO 3166 alpha-2 code, which sets the order of day and month in numeric dates. */
  region: string;
  defaultCurrency: CurrencyCode;
  /** Indexed once per array identity, so pass the same array while it is unchanged. */
  knownPersonNames?: readonly string[];
}
