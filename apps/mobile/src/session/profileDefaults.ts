import {
  DEFAULT_DIGEST_TIME,
  isCurrencyCode,
  isLocale,
  NO_PAYMENT_METHODS,
  type Dataset,
  type Profile,
  type ProfileDefaults,
} from '@iou/core';
import type { Localization } from '../services/device';

const FALLBACK_REGION = 'US';

export function getProfileDefaults(localization: Localization): ProfileDefaults {
  const { languageCodes, currency, timeZone } = localization.getDeviceSettings();
  return {
    locale: languageCodes.find(isLocale) ?? 'en',
    defaultCurrency: currency !== null && isCurrencyCode(currency) ? currency : 'USD',
    timeZone,
  };
}

export function getDeviceRegion(localization: Localization): string {
  return localization.getDeviceSettings().region ?? FALLBACK_REGION;
}

/** Uses the device's settings until the first pull delivers the profile. */
export function getProfile(
  { profile, userId }: Pick<Dataset, 'profile' | 'userId'>,
  localization: Localization,
): Profile {
  return (
    profile ?? {
      id: userId,
      ...getProfileDefaults(localization),
      displayName: '',
      digestTime: DEFAULT_DIGEST_TIME,
      paymentMethods: NO_PAYMENT_METHODS,
      createdAt: 0,
      groupUpdatedAt: {},
    }
  );
}
