import { findActivePaybackLink, type Item, type PaybackLink } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { ScrollBody } from '../../components/ScrollBody';
import type { PaybackUrlFailureReason } from '../../paybackLinks/getPaybackUrl';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useLocalState } from '../../state/useLocalState';

export function NotLinkableState(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollBody footer={<Button label={t`Go back`} variant="surface" onPress={goBack} />}>
      <EmptyState
        icon={Link2Off}
        tint="neutral"
        title={t`No link for this item`}
        message={t`Payback links are for things that someone still owes you.`}
      />
    </ScrollBody>
  );
}

/** The link keeps working until its revocation reaches the server. */
function useIsRevocationDelayed(itemId: string): boolean {
  const hasSyncFailed = useStore(useAccount().sync.state, (state) => state.failureCount > 0);
  const isQueued = useLocalState(({ outbox }) =>
    outbox
      .flatMap((entry) => entry.mutations)
      .some(({ mutation }) => mutation.type === 'revokePaybackLink' && mutation.itemId === itemId),
  );
  return hasSyncFailed && isQueued;
}

interface ClosedStateProps {
  item: Item;
  status: 'revoked' | 'closed';
  onCreate: () => void;
}

export function ClosedState({ item, status, onCreate }: ClosedStateProps): ReactNode {
  const { t } = useLingui();
  const isDelayed = useIsRevocationDelayed(item.id);
  const notices = {
    revoked: {
      title: t`Link turned off`,
      message: t`Anyone who opens it will see that the request is closed.`,
    },
    closed: {
      title: t`Your earlier link is closed`,
      message: t`A link closes for good when you resolve the item, turn it off or let it expire. Send a new one to get an answer.`,
    },
    delayed: {
      title: t`Waiting for a connection`,
      message: t`The link turns off as soon as this phone syncs.`,
    },
  };
  return (
    <ScrollBody footer={<Button label={t`Create a new link`} onPress={onCreate} />}>
      <EmptyState
        icon={Link2Off}
        tint={isDelayed ? 'warning' : 'neutral'}
        {...notices[isDelayed ? 'delayed' : status]}
      />
    </ScrollBody>
  );
}

interface FailedStateProps {
  item: Item;
  reason: PaybackUrlFailureReason;
  onRetry: () => void;
  onRevoke: (link: PaybackLink) => Promise<void>;
}

export function FailedState({ item, reason, onRetry, onRevoke }: FailedStateProps): ReactNode {
  const { t } = useLingui();
  const activeLink = findActivePaybackLink(item, useServices().clock.getTime());
  const isOffline = reason === 'offline';
  const footer = (
    <>
      {!isOffline && <Button label={t`Try again`} onPress={onRetry} />}
      {activeLink && (
        <Button label={t`Turn off link`} variant="danger" onPress={() => onRevoke(activeLink)} />
      )}
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <EmptyState
        icon={isOffline ? WifiOff : CloudOff}
        tint="warning"
        title={isOffline ? t`You’re offline` : t`Couldn’t get the link`}
        message={
          isOffline
            ? t`Your link will appear here as soon as you’re connected.`
            : t`Check your connection and try again.`
        }
      />
    </ScrollBody>
  );
}
