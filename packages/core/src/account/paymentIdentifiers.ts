import { PAYMENT_IDENTIFIER_PATTERNS } from '../contracts';
import { removeBidiControls } from '../text';

export type PaymentIdentifierType = keyof typeof PAYMENT_IDENTIFIER_PATTERNS;

/** Each pattern captures the identifier from a link that the provider's app shares. */
const LINK_PATTERNS: Record<PaymentIdentifierType, RegExp> = {
  paypal: /^(?:https?:\/\/)?(?:www\.)?(?:paypal\.me|paypal\.com\/paypalme)\/([^/?#]+)/i,
  upi: /^upi:\/\/pay\?(?:.*&)?pa=([^&]+)/i,
  venmo: /^(?:https?:\/\/)?(?:www\.|account\.)?venmo\.com\/(?:u\/|(?!u\/))([^/?#]+)/i,
  cashApp: /^(?:https?:\/\/)?(?:www\.)?cash\.app\/(\$[^/?#]+)/i,
};

/** Reads a name, an `@name`, a `$tag` or a profile link. Returns `null` for any other text. */
export function parsePaymentIdentifier(type: PaymentIdentifierType, text: string): string | null {
  const input = removeBidiControls(text).trim().replace('%40', '@');
  const identifier = (LINK_PATTERNS[type].exec(input)?.[1] ?? input).replace(/^[@$]/, '');
  return PAYMENT_IDENTIFIER_PATTERNS[type].test(identifier) ? identifier : null;
}
