import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useSession } from '../../state/contexts';
import { useIsOnline } from '../../state/useIsOnline';
import { SPACING } from '../../theme/metrics';
import { SignInIllustration } from './SignInIllustration';
import { useProviderSignIn } from './useProviderSignIn';

function SessionNotice(): ReactNode {
  const { t } = useLingui();
  const session = useSession();
  const status = useStore(session.state, (state) => state.status);
  if (status === 'expired') {
    return (
      <Banner
        icon={KeyRound}
        message={t`Please sign in again. Your changes are kept on this phone.`}
      />
    );
  }
  if (status !== 'unreadable') return null;
  const action = { label: t`Try again`, onPress: session.restoreAccount };
  return (
    <Banner
      icon={CircleAlert}
      tint="danger"
      message={t`Couldn’t open your data on this phone.`}
      action={action}
    />
  );
}

function SignInOptions(): ReactNode {
  const { t } = useLingui();
  const { appleSignIn, googleSignIn } = useServices();
  const { state, signIn } = useProviderSignIn();
  const isOnline = useIsOnline();

  if (state.status === 'pending') return <LoadingState message={t`Signing in…`} />;
  if (!isOnline) return <Banner icon={CloudOff} message={t`Connect to sign in.`} />;
  return (
    <>
      {'provider' in state && (
        <Banner
          icon={CircleAlert}
          tint="danger"
          message={
            state.status === 'unreachable'
              ? t`Couldn’t reach the server.`
              : t`Couldn’t sign you in.`
          }
          action={{ label: t`Try again`, onPress: () => signIn(state.provider) }}
        />
      )}
      {appleSignIn && <appleSignIn.SignInButton onPress={() => void signIn('apple')} />}
      <googleSignIn.SignInButton onPress={() => void signIn('google')} />
      <Button
        label={t`Use email instead`}
        variant="plain"
        onPress={() => router.navigate('/sign-in/email')}
      />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const footer = (
    <>
      <SessionNotice />
      <SignInOptions />
    </>
  );
  return (
    <Screen>
      <ScrollBody footer={footer}>
        <View style={styles.content}>
          <SignInIllustration />
          <View style={styles.introduction}>
            <Text
              role="heading"
              variant="display"
              fontSize={36}
            >{t`Stop keeping it all in your head.`}</Text>
            <Text color="textSecondary" fontSize={17}>
              {t`Money, things and promises. We count the days and tell you when to ask.`}
            </Text>
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  introduction: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
});
