import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GoogleSignIn, SignInButtonProps } from '../services/identity';

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** `webClientId` becomes the identity token's audience on both platforms. */
export function createNativeGoogleSignIn(clientIds: {
  webClientId: string;
  iosClientId: string;
}): GoogleSignIn {
  GoogleSignin.configure(clientIds);
  return {
    SignInButton,
    async requestCredential() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Without this, the library skips the account chooser and reuses the previous account.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (response.data.idToken === null) throw new Error('The Google credential lacks idToken');
      return { identityToken: response.data.idToken };
    },
  };
}

const styles = StyleSheet.create({ button: { width: '100%', height: 56 } });
