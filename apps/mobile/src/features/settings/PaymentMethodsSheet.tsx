import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  MAX_LENGTHS,
  parsePaymentIdentifier,
  type PaymentIdentifierType,
  type PaymentMethods,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { goBack } from '../../components/goBack';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useProfile } from '../../state/useLocalState';
import {
  buildFormSchema,
  IDENTIFIER_FIELDS,
  IDENTIFIER_TYPES,
  toFormValues,
  type PaymentMethodValues,
} from './paymentMethodFields';
import { useUpdateProfile } from './useUpdateProfile';

interface IdentifierInputProps {
  type: PaymentIdentifierType;
  control: Control<PaymentMethodValues, unknown, PaymentMethods>;
}

function IdentifierInput({ type, control }: IdentifierInputProps): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name: type });
  const { label, placeholder, hint } = IDENTIFIER_FIELDS[type];

  /** Replaces a pasted link with the identifier that will be saved. */
  function finishEditing(): void {
    field.onChange(parsePaymentIdentifier(type, field.value) ?? field.value);
    field.onBlur();
  }
  return (
    <TextField
      ref={field.ref}
      label={label}
      placeholder={placeholder}
      labelNote={t(hint)}
      value={field.value}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      inputMode={type === 'upi' ? 'email' : 'text'}
      returnKeyType="done"
      onChangeText={field.onChange}
      onBlur={finishEditing}
    />
  );
}

export function PaymentMethodsSheet(): ReactNode {
  const { t, i18n } = useLingui();
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: toFormValues(useProfile().paymentMethods),
    resolver: standardSchemaResolver(buildFormSchema(i18n)),
    mode: 'onTouched',
  });
  const { field: bankDetailsField } = useController({ control, name: 'bankDetails' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const savePaymentMethods = handleSubmit(async (paymentMethods) => {
    const feedback = { confirmation: t`Payment details saved` };
    if (!(await updateProfile({ paymentMethods }, feedback))) return;
    disableDiscardGuard();
    goBack();
  });
  return (
    <Sheet title={t`How to pay`}>
      <ScrollBody footer={<Button label={t`Save`} onPress={savePaymentMethods} />}>
        <Banner
          icon={EyeOff}
          tint="primary"
          message={t`Nobody sees these until you turn them on for a payback link.`}
        />
        {IDENTIFIER_TYPES.map((type) => (
          <IdentifierInput key={type} type={type} control={control} />
        ))}
        <TextField
          label={t`Bank details`}
          placeholder={t`Account name, IBAN or account number`}
          value={bankDetailsField.value}
          maxLength={MAX_LENGTHS.bankDetails}
          multiline
          autoCorrect={false}
          onChangeText={bankDetailsField.onChange}
        />
      </ScrollBody>
    </Sheet>
  );
}
