import { getCalendars, getLocales } from 'expo-localization';
import type { Localization } from '../services/device';

export const expoLocalization: Localization = {
  getDeviceSettings() {
    const locales = getLocales();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      region: locales[0].regionCode,
      currency: locales[0].currencyCode,
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    };
  },
};
