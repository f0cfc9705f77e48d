import * as v from 'valibot';
import { isCalendarDate } from '../calendar';
import { LOCALES } from '../locales';
import { isCurrencyCode, MAX_AMOUNT_MINOR_UNITS } from '../money';
import { removeUnstorableCharacters } from '../text';

/** Lower case only, because PostgreSQL returns UUIDs in lower case and ids compare as strings. */
export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/, 'Expected a lower-case UUID'),
);

/** The upper bound is 3000-01-01. */
export const timestampSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(32_503_680_000_000),
);

export const calendarDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'Expected an existing date as YYYY-MM-DD'),
);

export const timeOfDaySchema = v.pipe(
  v.string(),
  v.regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm'),
);

export const timeZoneSchema = v.pipe(
  v.string(),
  v.regex(/^[\w+\-/:]{1,64}$/, 'Expected an IANA time zone name'),
);

export const currencySchema = v.pipe(
  v.string(),
  v.check(isCurrencyCode, 'Expected an ISO 4217 currency code'),
);

export const amountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_AMOUNT_MINOR_UNITS),
);

export const localeSchema = v.picklist(LOCALES);

export function buildTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    v.maxLength(maxLength),
    v.check(
      (text) => removeUnstorableCharacters(text) === text,
      'Expected text without NUL or unpaired surrogates',
    ),
  );
}
