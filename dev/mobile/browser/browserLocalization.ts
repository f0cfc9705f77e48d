import type { Localization } from '../../../apps/mobile/src/services/device';

/** A browser does not report a currency. */
const REGION_CURRENCIES: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  ES: 'EUR',
  MX: 'MXN',
  IN: 'INR',
  PK: 'PKR',
  SA: 'SAR',
  AE: 'AED',
  EG: 'EGP',
};

export const browserLocalization: Localization = {
  getDeviceSettings() {
    const { language, region = null } = new Intl.Locale(navigator.language).maximize();
    return {
      languageCodes: [language],
      region,
      currency: REGION_CURRENCIES[region ?? ''] ?? null,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  },
};
