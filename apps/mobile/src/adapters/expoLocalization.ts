import { getCalendars, getLocales } from 'expo-localization';
import type { Localization } from '../services/device';

/** Xiaomi phones report a system property as the region, and `Intl` rejects a malformed one. */
const REGION_SUBTAG = /^(?:[A-Z]{2}|\d{3})$/;

export const expoLocalization: Localization = {
  getDeviceSettings() {
    const locales = getLocales();
    const regions = [locales[0].regionCode, locales[0].languageRegionCode];
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      region: regions.find((region) => REGION_SUBTAG.test(region ?? '')) ?? null,
      currency: locales[0].currencyCode,
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    };
  },
};
