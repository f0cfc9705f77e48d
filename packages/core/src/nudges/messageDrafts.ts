import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as v from 'valibot';
import { normalizeDigits, removeBidiControls, removeUnstorableCharacters } from '../text';

export type DraftChannel = 'whatsApp' | 'sms' | 'mail';

/** An app that can open a prefilled message, and the recipient in that app's format. */
export interface DraftTarget {
  channel: DraftChannel;
  address: string;
}

export interface DraftContent {
  subject: string;
  body: string;
}

const emailSchema = v.pipe(v.string(), v.rfcEmail());

/** `region` supplies the country code of a national number. Empty for an unusable `contact`. */
export function getDraftTargets(contact: string, region: string | null): DraftTarget[] {
  const address = normalizeDigits(removeBidiControls(contact)).trim();
  if (v.safeParse(emailSchema, address).success) return [{ channel: 'mail', address }];

  const country = region !== null && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(address, country);
  if (phoneNumber?.isValid()) {
    return [
      { channel: 'whatsApp', address: phoneNumber.number.replace('+', '') },
      { channel: 'sms', address: phoneNumber.number },
    ];
  }
  // WhatsApp requires a country code, but the carrier can resolve a number without one.
  const dialString = address.replace(/[\s().-]/g, '');
  return /^\+?\d{3,15}$/.test(dialString) ? [{ channel: 'sms', address: dialString }] : [];
}

/** `encodeURIComponent` throws on an unpaired surrogate. */
function encodeText(text: string): string {
  return encodeURIComponent(removeUnstorableCharacters(text));
}

/** `platform` is the name of the operating system, such as `ios` or `android`. */
export function buildDraftUrl(
  { channel, address }: DraftTarget,
  { subject, body }: DraftContent,
  platform: string,
): string {
  switch (channel) {
    case 'whatsApp':
      return `https://wa.me/${address}?text=${encodeText(body)}`;
    case 'sms':
      return `sms:${address}${platform === 'ios' ? '&' : '?'}body=${encodeText(body)}`;
    case 'mail': {
      // RFC 6068 requires CRLF line breaks and a literal @.
      const recipient = encodeText(address).replace('%40', '@');
      const mailBody = encodeText(body.replace(/\r?\n/g, '\r\n'));
      return `mailto:${recipient}?subject=${encodeText(subject)}&body=${mailBody}`;
    }
  }
}
