import {
  findActivePaybackLink,
  type Item,
  type PaybackLink,
  type PaybackLinkResponse,
  type Timestamp,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useEffect, useState } from 'react';
import { getPaybackUrl, type PaybackUrlFailureReason } from '../../paybackLinks/getPaybackUrl';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useCommitAction } from '../../state/useCommitAction';
import { useIsOnline } from '../../state/useIsOnline';

type PaybackLinkState =
  | { status: 'loading' }
  /** `revoked` was active while the sheet was open, and `closed` was not. */
  | { status: 'revoked' | 'closed' }
  | { status: 'failed'; reason: PaybackUrlFailureReason }
  | ({ status: 'active' } & PaybackLinkResponse);

interface PaybackLinkController {
  state: PaybackLinkState;
  /** Gets the active link, or a new one. */
  loadLink: () => void;
  /** Asks for confirmation first. */
  revokeLink: (link: PaybackLink) => Promise<void>;
}

/** Once the link has been pulled, its record reflects the changes from every device. */
function applySyncedLink(state: PaybackLinkState, item: Item): PaybackLinkState {
  if (state.status !== 'active') return state;
  const link = item.paybackLinks.find(({ id }) => id === state.link.id) ?? state.link;
  return link.isActive ? { ...state, link } : { status: 'revoked' };
}

/** A closed link is not replaced silently, because the other person still has its URL. */
function getInitialState(item: Item, now: Timestamp): PaybackLinkState {
  const isClosed = item.paybackLinks.length > 0 && !findActivePaybackLink(item, now);
  return { status: isClosed ? 'closed' : 'loading' };
}

export function usePaybackLink(item: Item): PaybackLinkController {
  const { t } = useLingui();
  const services = useServices();
  const account = useAccount();
  const commitAction = useCommitAction();
  const isOnline = useIsOnline();
  const [state, setState] = useState(() => getInitialState(item, services.clock.getTime()));
  const loadLink = useCallback(() => setState({ status: 'loading' }), []);
  const itemId = item.id;

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    void getPaybackUrl(services, account, itemId).then((result) =>
      setState(result.isOk ? { status: 'active', ...result } : { status: 'failed', ...result }),
    );
  }, [isLoading, services, account, itemId]);

  const hasReconnected = isOnline && state.status === 'failed' && state.reason === 'offline';
  useEffect(() => {
    if (hasReconnected) loadLink();
  }, [hasReconnected, loadLink]);

  async function revokeLink({ id: linkId }: PaybackLink): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t`Turn off this link?`,
      message: t`Anyone who opens it will see that the request is closed.`,
      confirmLabel: t`Turn off`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isSaved = await commitAction(() => [{ type: 'revokePaybackLink', itemId, linkId }]);
    if (isSaved) setState({ status: 'revoked' });
  }

  return { state: applySyncedLink(state, item), loadLink, revokeLink };
}
