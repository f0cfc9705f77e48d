import {
  parsePaymentIdentifier,
  cleanInputText,
  type PaymentIdentifierType,
  type PaymentMethods,
} from '@iou/core';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { z } from 'zod/v3';

export type PaymentMethodValues = Record<keyof PaymentMethods, string>;

interface IdentifierField {
  label: string;
  placeholder: string;
  hint: MessageDescriptor;
  error: MessageDescriptor;
}

export const IDENTIFIER_TYPES = ['paypal', 'upi', 'venmo', 'cashApp'] as const;

export const IDENTIFIER_FIELDS: Record<PaymentIdentifierType, IdentifierField> = {
  paypal: {
    label: 'PayPal.Me',
    placeholder: 'paypal.me/name',
    hint: msg`For most currencies`,
    error: msg`Enter your PayPal.Me name or link, not your email.`,
  },
  upi: {
    label: 'UPI',
    placeholder: 'name@bank',
    hint: msg`For Indian rupees`,
    error: msg`Enter a UPI ID like name@bank.`,
  },
  venmo: {
    label: 'Venmo',
    placeholder: '@username',
    hint: msg`For US dollars`,
    error: msg`Enter your Venmo username, 5 to 30 characters without spaces.`,
  },
  cashApp: {
    label: 'Cash App',
    placeholder: '$cashtag',
    hint: msg`For US dollars`,
    error: msg`Enter your $cashtag, with at least one letter and no spaces.`,
  },
};

export function toFormValues(methods: PaymentMethods): PaymentMethodValues {
  return {
    paypal: methods.paypal ?? '',
    upi: methods.upi ?? '',
    venmo: methods.venmo ?? '',
    cashApp: methods.cashApp ?? '',
    bankDetails: methods.bankDetails ?? '',
  };
}

/** An empty field becomes `null`, which removes the method. */
export function buildFormSchema(
  i18n: I18n,
): z.ZodType<PaymentMethods, z.ZodTypeDef, PaymentMethodValues> {
  function buildIdentifierSchema(
    type: PaymentIdentifierType,
  ): z.ZodType<string | null, z.ZodTypeDef, string> {
    return z
      .string()
      .trim()
      .refine(
        (text) => text === '' || parsePaymentIdentifier(type, text) !== null,
        i18n._(IDENTIFIER_FIELDS[type].error),
      )
      .transform((text) => parsePaymentIdentifier(type, text));
  }
  return z.object({
    paypal: buildIdentifierSchema('paypal'),
    upi: buildIdentifierSchema('upi'),
    venmo: buildIdentifierSchema('venmo'),
    cashApp: buildIdentifierSchema('cashApp'),
    bankDetails: z.string().transform((text) => cleanInputText(text) || null),
  });
}
