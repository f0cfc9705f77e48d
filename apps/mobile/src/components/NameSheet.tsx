import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { z } from 'zod/v3';
import { Button } from './Button';
import { goBack } from './goBack';
import { ScrollBody } from './ScrollBody';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';
import { useDiscardGuard } from './useDiscardGuard';
import { useNameForm } from './useNameForm';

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
  const { inputProps, isDirty, isSubmitting, submitName } = useNameForm(
    initialName,
    schema,
    saveName,
  );
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveName(name: string): Promise<void> {
    if (!(await onSave(name))) return;
    disableDiscardGuard();
    goBack();
  }
  return (
    <Sheet title={title}>
      <ScrollBody footer={<Button label={t`Save`} isLoading={isSubmitting} onPress={submitName} />}>
        <TextField {...fieldProps} {...inputProps} />
      </ScrollBody>
    </Sheet>
  );
}
