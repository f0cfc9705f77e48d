import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { useAccount } from '../../state/contexts';
import { useProfile } from '../../state/useLocalState';

export function ProfileRow(): ReactNode {
  const { t } = useLingui();
  const { provider, email } = useAccount();
  const { displayName } = useProfile();
  const providerLabel = provider === 'apple' ? t`Signed in with Apple` : t`Signed in with Google`;
  return (
    <Row
      label={displayName || t`Add your name`}
      description={email ?? providerLabel}
      leading={<Avatar name={displayName} />}
      onPress={() => router.navigate('/settings/name')}
    />
  );
}
