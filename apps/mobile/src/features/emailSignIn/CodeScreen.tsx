import { isEmailAddress, normalizeDigits, SIGN_IN_CODE_LENGTH } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { SignInStep } from './SignInStep';
import { useEmailSignIn, type SignInFailure } from './useEmailSignIn';

/** A new code replaces the previous one, so the first mail needs time to arrive. */
const RESEND_DELAY_MS = 30_000;

/** Accepts a pasted sentence, spaces, and the digits of an Arabic, Urdu or Hindi keypad. */
function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useLingui();
  const { haptics, toaster } = useServices();
  const { requestCode, submitCode } = useEmailSignIn();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isResendDelayed, setIsResendDelayed] = useState(true);
  const emailAddress = useFormatter().isolateText(email);

  useEffect(() => {
    if (!isResendDelayed) return undefined;
    const timer = setTimeout(() => setIsResendDelayed(false), RESEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isResendDelayed]);

  async function attemptSignIn(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    const result = await submitCode(email, completeCode);
    setIsSubmitting(false);
    setFailure(result);
    haptics.playEffect(result ? 'error' : 'success');
    if (result?.code === 'code_expired') setIsResendDelayed(false);
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    if (isSubmitting || nextCode === code) return;
    setCode(nextCode);
    setFailure(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void attemptSignIn(nextCode);
  }

  async function resendCode(): Promise<void> {
    const result = await requestCode(email);
    setFailure(result);
    if (result) return;
    setCode('');
    setIsResendDelayed(true);
    toaster.showSuccess(t`New code sent`);
  }

  return (
    <SignInStep
      title={t`Check your email`}
      message={t`Enter the code we sent to ${emailAddress}.`}
      footer={
        <Button
          label={t`Sign in`}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => attemptSignIn(code)}
        />
      }
    >
      <TextField
        label={t`Six-digit code`}
        hint={t`Nothing yet? Give it a moment and check your spam folder.`}
        value={code}
        error={failure?.message}
        variant="title"
        fontSize={32}
        align="center"
        style={styles.input}
        maxFontSizeMultiplier={1.2}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={changeCode}
      />
      {!isResendDelayed && (
        <Button label={t`Send a new code`} variant="plain" onPress={resendCode} />
      )}
    </SignInStep>
  );
}

export function CodeScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return isEmailAddress(email) ? <CodeForm email={email} /> : <Redirect href="/sign-in/email" />;
}

const styles = StyleSheet.create({ input: { minHeight: 76, letterSpacing: 12 } });
