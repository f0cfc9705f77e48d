import { LOCALE_NAMES, LOCALES } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/Select';
import { usePreferences } from '../../state/preferences';
import { useProfile } from '../../state/useLocalState';
import { useUpdateProfile } from './useUpdateProfile';

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({ value: locale, label: LOCALE_NAMES[locale] }));

function AppearanceRow(): ReactNode {
  const { t } = useLingui();
  const { appearance, updatePreferences } = usePreferences();
  const options = [
    { value: 'system', label: t`Automatic`, icon: Smartphone },
    { value: 'light', label: t({ message: 'Light', context: 'appearance' }), icon: Sun },
    { value: 'dark', label: t({ message: 'Dark', context: 'appearance' }), icon: Moon },
  ] as const;
  return (
    <SelectRow
      icon={SunMoon}
      title={t`Appearance`}
      options={options}
      value={appearance}
      onChange={(value) => updatePreferences({ appearance: value })}
    />
  );
}

function DefaultCurrencyRow(): ReactNode {
  const { t } = useLingui();
  const { defaultCurrency } = useProfile();
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={Coins}
        label={t`Default currency`}
        value={defaultCurrency}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencyPicker
          value={defaultCurrency}
          onChange={(currency) => updateProfile({ defaultCurrency: currency })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PreferenceRows(): ReactNode {
  const { t } = useLingui();
  const { locale } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <RowGroup>
      <SelectRow
        icon={Languages}
        title={t`Language`}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={(value) => updateProfile({ locale: value })}
      />
      <AppearanceRow />
      <DefaultCurrencyRow />
    </RowGroup>
  );
}
