import { canHavePaybackLink, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/Sheet';
import { ItemNotFound } from '../../items/ItemNotFound';
import { useRouteItem } from '../../items/useRouteItem';
import { ActiveLink } from './ActiveLink';
import { ClosedState, FailedState, NotLinkableState } from './InactiveLinkStates';
import { usePaybackLink } from './usePaybackLink';

function PaybackLinkContent({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { state, loadLink, revokeLink } = usePaybackLink(item);
  switch (state.status) {
    case 'loading':
      return <LoadingState message={t`Getting your link…`} />;
    case 'active':
      return <ActiveLink item={item} link={state.link} url={state.url} onRevoke={revokeLink} />;
    case 'revoked':
    case 'closed':
      return <ClosedState item={item} status={state.status} onCreate={loadLink} />;
    case 'failed':
      return (
        <FailedState item={item} reason={state.reason} onRetry={loadLink} onRevoke={revokeLink} />
      );
  }
}

export function PaybackLinkScreen(): ReactNode {
  const { t } = useLingui();
  const item = useRouteItem();

  function renderContent(): ReactNode {
    if (!item) return <ItemNotFound />;
    if (!canHavePaybackLink(item)) return <NotLinkableState />;
    return <PaybackLinkContent key={item.id} item={item} />;
  }
  return <Sheet title={t`Payback link`}>{renderContent()}</Sheet>;
}
