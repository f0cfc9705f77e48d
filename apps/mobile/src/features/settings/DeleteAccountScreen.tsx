import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../services/useServices';
import { useReminderContext, useSession } from '../../state/contexts';
import { useIsOnline } from '../../state/useIsOnline';
import { useLocalState } from '../../state/useLocalState';
import { useExportAccount } from './useExportAccount';

function SubscriptionNotice(): ReactNode {
  const { t } = useLingui();
  const { tier } = useReminderContext();
  const product = useLocalState((state) => state.dataset.entitlement?.product);
  if (tier === 'free' || product === 'lifetime') return null;
  return (
    <Banner
      icon={CreditCard}
      message={t`This doesn’t cancel your subscription. Cancel it in the store first.`}
      action={{ label: t`Manage`, onPress: () => router.navigate('/paywall') }}
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLingui();
  const { dialogs, toaster } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const exportAccount = useExportAccount();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t`Delete your account?`,
      message: t`This can’t be undone.`,
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setHasFailed(false);
    if (await session.deleteAccount()) toaster.showSuccess(t`Account deleted`);
    else setHasFailed(true);
  }

  const footer = (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t`Connect to delete your account.`} />}
      {isOnline && hasFailed && (
        <Banner
          icon={CircleAlert}
          tint="danger"
          message={t`Couldn’t delete your account. Try again.`}
        />
      )}
      <Button
        label={t`Delete my account`}
        variant="danger"
        isDisabled={!isOnline}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen>
      <BackHeader title={t`Delete account`} />
      <ScrollBody footer={footer}>
        <SubscriptionNotice />
        <EmptyState
          icon={Trash2}
          tint="danger"
          title={t`Everything will be erased`}
          message={t`Your items, payments, photos and workspaces are deleted for good, and your payback links stop working.`}
        >
          <Button
            label={t`Export my data`}
            variant="surface"
            icon={Download}
            onPress={exportAccount}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
