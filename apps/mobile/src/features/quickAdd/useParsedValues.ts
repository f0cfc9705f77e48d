import { getKindName, parseQuickAdd } from '@iou/core';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/language';
import { toAmountText, type ItemFormValues } from '../../items/form/itemFormValues';
import { useEmptyValues } from '../../items/form/useNewItem';
import { useServices } from '../../services/useServices';
import { getDeviceRegion } from '../../session/profileDefaults';

/** The form values that `text` describes. */
export function useParsedValues(text: string, knownPersonNames: readonly string[]): ItemFormValues {
  const { locale, languageTag } = useLanguage();
  const { localization } = useServices();
  const emptyValues = useEmptyValues();
  const { currency: defaultCurrency, startedAt: referenceDate } = emptyValues;
  const parsed = useMemo(() => {
    const region = getDeviceRegion(localization);
    return parseQuickAdd(text, {
      referenceDate,
      locale,
      region,
      defaultCurrency,
      knownPersonNames,
    });
  }, [text, referenceDate, locale, localization, defaultCurrency, knownPersonNames]);

  if (text.trim() === '') return emptyValues;
  // The form supplies the kind's name itself, so that the title follows a change of kind.
  const hasOwnTitle = parsed.title !== getKindName(parsed.kind, locale);
  return {
    ...emptyValues,
    kind: parsed.kind,
    direction: parsed.direction,
    title: hasOwnTitle ? parsed.title : '',
    personName: parsed.personName ?? '',
    amountText: toAmountText(parsed, languageTag),
    currency: parsed.currency ?? defaultCurrency,
    startedAt: parsed.startedAt ?? referenceDate,
    promisedDate: parsed.promisedDate,
  };
}
