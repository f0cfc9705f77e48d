import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Button } from './Button';
import { goBack } from './goBack';
import { ScrollBody } from './ScrollBody';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';
import { useDiscardGuard } from './useDiscardGuard';

interface NameSheetProps extends Pick<TextFieldProps, 'placeholder' | 'hint' | 'autoComplete'> {
  title: string;
  initialName: string;
  maxLength: number;
  schema: z.ZodType<string>;
  /** Resolves to false when nothing was stored, which keeps the sheet open. */
  onSave: (name: string) => Promise<boolean>;
}

/** The root of a route in `(sheets)` that edits one name. */
export function NameSheet({
  title,
  initialName,
  schema,
  onSave,
  ...fieldProps
}: NameSheetProps): ReactNode {
  const { t } = useLingui();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: standardSchemaResolver(z.object({ name: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async ({ name }) => {
    if (!(await onSave(name))) return;
    disableDiscardGuard();
    goBack();
  });
  return (
    <Sheet title={title}>
      <ScrollBody
        footer={<Button label={t`Save`} isLoading={formState.isSubmitting} onPress={save} />}
      >
        <TextField
          {...fieldProps}
          label={t`Name`}
          value={field.value}
          error={fieldState.error?.message}
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={field.onChange}
          onSubmitEditing={() => save()}
        />
      </ScrollBody>
    </Sheet>
  );
}
