import { parseAmount, type AmountContext, type AmountError } from '@iou/core';
import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const AMOUNT_ERROR_MESSAGES = {
  unreadable: msg`Enter a valid amount for this currency.`,
  not_positive: msg`Enter an amount above zero.`,
  exceeds_remaining_balance: msg`Exceeds amount owed.`,
  exceeds_maximum: msg`That amount is too large.`,
  below_paid_amount: msg`The total can’t be less than what’s already paid.`,
};

/** Returns the message for an amount field's `text`, or `undefined` when it is valid. */
export function getAmountErrorMessage(
  text: string,
  context: AmountContext,
  i18n: I18n,
  validateAmount: (minorUnits: number) => AmountError | null = () => null,
): string | undefined {
  const minorUnits = parseAmount(text, context);
  if (minorUnits === null) return i18n._(AMOUNT_ERROR_MESSAGES.unreadable);
  const error = minorUnits === 0 ? 'not_positive' : validateAmount(minorUnits);
  return error === null ? undefined : i18n._(AMOUNT_ERROR_MESSAGES[error]);
}
