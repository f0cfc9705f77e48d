import { isCurrencyLocked, validateEditedAmount, type Item } from '@iou/core';
import { msg } from '@lingui/core/macro';
import type { Language } from '../../i18n/language';
import { getAmountErrorMessage } from '../amountErrors';
import { itemFormValuesSchema, type ItemFormValues } from './itemFormValues';

export type ItemFormErrors = Partial<Record<keyof ItemFormValues, string>>;

function getAmountError(
  values: ItemFormValues,
  item: Item | undefined,
  language: Language,
): string | undefined {
  const { i18n, languageTag } = language;
  if (values.amountText.trim() === '') {
    const isRequired = item !== undefined && isCurrencyLocked(item);
    return isRequired ? i18n._(msg`An item with payments needs an amount.`) : undefined;
  }
  const context = { currency: values.currency, locale: languageTag };
  return getAmountErrorMessage(values.amountText, context, i18n, (minorUnits) =>
    item ? validateEditedAmount(item, minorUnits) : null,
  );
}

/** `item` is the stored item when the form edits one. */
export function getItemFormErrors(
  values: ItemFormValues,
  item: Item | undefined,
  language: Language,
): ItemFormErrors {
  const { i18n } = language;
  const amountError = getAmountError(values, item, language);
  const schema = itemFormValuesSchema
    .refine(
      ({ personName, title, amountText }) => `${personName}${title}${amountText}`.trim() !== '',
      { path: ['personName'], message: i18n._(msg`Say who or what you’re waiting on.`) },
    )
    .refine(() => amountError === undefined, { path: ['amountText'], message: amountError });
  const result = schema.safeParse(values, {
    errorMap: () => ({ message: i18n._(msg`This value can’t be saved.`) }),
  });
  return Object.fromEntries(
    result.error?.issues.map(({ path, message }) => [String(path[0]), message]) ?? [],
  );
}
