import * as v from 'valibot';
import { MAX_LENGTHS } from './limits';
import { buildTextSchema } from './primitives';

/** Identifiers that are safe to insert into the provider's payment URL. */
export const PAYMENT_IDENTIFIER_PATTERNS = {
  paypal: /^[a-z\d]{1,20}$/i,
  upi: /^[\w.-]{2,64}@[a-z][a-z\d]{1,31}$/i,
  venmo: /^[\w-]{5,30}$/,
  cashApp: /^(?=.*[a-z])[\w-]{1,20}$/i,
} as const;

function buildIdentifierSchema(pattern: RegExp): v.GenericSchema<string | null> {
  return v.nullable(v.pipe(v.string(), v.regex(pattern)));
}

export const paymentMethodsSchema = v.object({
  paypal: buildIdentifierSchema(PAYMENT_IDENTIFIER_PATTERNS.paypal),
  upi: buildIdentifierSchema(PAYMENT_IDENTIFIER_PATTERNS.upi),
  venmo: buildIdentifierSchema(PAYMENT_IDENTIFIER_PATTERNS.venmo),
  cashApp: buildIdentifierSchema(PAYMENT_IDENTIFIER_PATTERNS.cashApp),
  bankDetails: v.nullable(buildTextSchema(1, MAX_LENGTHS.bankDetails)),
});
export type PaymentMethods = v.InferOutput<typeof paymentMethodsSchema>;

export const NO_PAYMENT_METHODS: PaymentMethods = {
  paypal: null,
  upi: null,
  venmo: null,
  cashApp: null,
  bankDetails: null,
};
