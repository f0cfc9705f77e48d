import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AppleSignIn, SignInButtonProps } from '../services/identity';
import { RADII } from '../theme/metrics';
import { useAppColorScheme } from '../theme/useTheme';

const { AppleAuthenticationButtonStyle: ButtonStyle, AppleAuthenticationScope: Scope } =
  AppleAuthentication;

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={useAppColorScheme() === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={RADII.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const expoAppleSignIn: AppleSignIn = {
  SignInButton,
  async requestCredential() {
    const rawNonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
        requestedScopes: [Scope.FULL_NAME, Scope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      });
      if (identityToken === null || authorizationCode === null) {
        throw new Error('The Apple credential lacks identityToken or authorizationCode');
      }
      const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { identityToken, authorizationCode, rawNonce, displayName };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({ button: { height: 54 } });
