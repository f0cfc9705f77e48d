import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { useController, useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod/v3';

interface NameForm {
  /** For a `TextField` or a `FieldRow`. */
  inputProps: Pick<TextInputProps, 'autoFocus' | 'autoCapitalize' | 'returnKeyType'> & {
    label: string;
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  isDirty: boolean;
  isSubmitting: boolean;
  submitName: () => Promise<void>;
}

/** A form with one name field. `onSubmit` receives the output of `schema`. */
export function useNameForm(
  initialName: string,
  schema: z.ZodType<string>,
  onSubmit: (name: string) => Promise<void>,
): NameForm {
  const { t } = useLingui();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: standardSchemaResolver(z.object({ name: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitName = handleSubmit(({ name }) => onSubmit(name));
  return {
    inputProps: {
      label: t`Name`,
      value: field.value,
      error: fieldState.error?.message,
      autoFocus: true,
      autoCapitalize: 'words',
      returnKeyType: 'done',
      onChangeText: field.onChange,
      onSubmitEditing: () => void submitName(),
    },
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submitName,
  };
}
