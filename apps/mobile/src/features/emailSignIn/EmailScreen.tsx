import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { isEmailAddress, removeBidiControls } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { SignInStep } from './SignInStep';
import { useEmailSignIn } from './useEmailSignIn';

export function EmailScreen(): ReactNode {
  const { t } = useLingui();
  const { requestCode } = useEmailSignIn();
  const emailSchema = z
    .string()
    .transform((text) => removeBidiControls(text).trim())
    .refine(isEmailAddress, t`Enter an email address like name@example.com.`);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: '' },
    resolver: standardSchemaResolver(z.object({ email: emailSchema })),
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submitEmail = handleSubmit(async ({ email }) => {
    const failure = await requestCode(email);
    if (failure) setError('email', { message: failure.message });
    else router.navigate({ pathname: '/sign-in/code', params: { email } });
  });
  return (
    <SignInStep
      title={t`What’s your email?`}
      message={t`We’ll send you a six-digit code. There’s no password to remember.`}
      footer={
        <Button label={t`Send code`} isLoading={formState.isSubmitting} onPress={submitEmail} />
      }
    >
      <TextField
        label={t`Email`}
        placeholder="name@example.com"
        value={field.value}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitEmail()}
      />
    </SignInStep>
  );
}
