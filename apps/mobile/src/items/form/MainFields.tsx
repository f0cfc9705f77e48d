import { getKindName, MAX_LENGTHS } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { DateRow } from '../../components/DateRow';
import { FieldRow } from '../../components/FieldRow';
import { RowGroup } from '../../components/RowGroup';
import { useLanguage } from '../../i18n/language';
import { useToday } from '../../state/useLocalState';
import { AmountField } from './AmountField';
import { PersonField } from './PersonField';
import type { ItemForm } from './useItemForm';

interface MainFieldsProps {
  form: ItemForm;
  knownPersonNames: readonly string[];
  hasStartDate: boolean;
  isCurrencyLocked?: boolean;
}

/** The fields that Quick Add and the Item Form share. */
export function MainFields({
  form,
  knownPersonNames,
  hasStartDate,
  isCurrencyLocked = false,
}: MainFieldsProps): ReactNode {
  const { t } = useLingui();
  const { locale } = useLanguage();
  const today = useToday();
  const { values, errors, setValues } = form;
  return (
    <RowGroup>
      <PersonField form={form} knownPersonNames={knownPersonNames} />
      <AmountField form={form} isCurrencyLocked={isCurrencyLocked} />
      <FieldRow
        label={t({ message: 'For', context: 'Label of what a debt is for' })}
        icon={Pencil}
        placeholder={getKindName(values.kind, locale)}
        value={values.title}
        error={errors.title}
        maxLength={MAX_LENGTHS.title}
        returnKeyType="done"
        onChangeText={(title) => setValues({ title })}
      />
      {hasStartDate && (
        <DateRow
          label={t`Since`}
          value={values.startedAt}
          today={today}
          maximumDate={today}
          error={errors.startedAt}
          onChange={(startedAt) => setValues({ startedAt })}
        />
      )}
      <DateRow
        label={t`Promised`}
        icon={CalendarClock}
        value={values.promisedDate}
        today={today}
        error={errors.promisedDate}
        onChange={(promisedDate) => setValues({ promisedDate })}
        onClear={() => setValues({ promisedDate: null })}
      />
    </RowGroup>
  );
}
