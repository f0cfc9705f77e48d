import { isOpen, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AttachmentStrip } from '../../attachments/AttachmentStrip';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ItemNotFound } from '../../items/ItemNotFound';
import { useRouteItem } from '../../items/useRouteItem';
import { useAccount } from '../../state/contexts';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { ActionButtons } from './ActionButtons';
import { ItemNotes } from './ItemNotes';
import { PrimaryAction } from './PrimaryAction';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';

function ItemDetail({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const refreshControl = useSyncRefreshControl();
  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t`Edit`}
        onPress={() => router.navigate(`/items/${item.id}/edit`)}
      />
      <IconButton
        icon={Ellipsis}
        label={t`More actions`}
        onPress={() => router.navigate(`/items/${item.id}/actions`)}
      />
    </>
  );
  return (
    <>
      <BackHeader actions={actions} />
      <ScrollBody footer={<PrimaryAction item={item} />} refreshControl={refreshControl}>
        <SummaryCard item={item} />
        {isOpen(item) && <ActionButtons item={item} />}
        <ItemNotes item={item} />
        <Timeline item={item} />
        <AttachmentStrip itemId={item.id} />
      </ScrollBody>
    </>
  );
}

/** A push or a link can name an item that the first sync of this launch has yet to deliver. */
function MissingItem(): ReactNode {
  const { t } = useLingui();
  const isFirstSyncActive = useStore(
    useAccount().sync.state,
    (state) => state.isSyncing && state.lastSyncedAt === null,
  );
  return (
    <>
      <BackHeader />
      <ScrollBody>
        {isFirstSyncActive ? <LoadingState message={t`Getting your items…`} /> : <ItemNotFound />}
      </ScrollBody>
    </>
  );
}

export function ItemDetailScreen(): ReactNode {
  const item = useRouteItem();
  return <Screen>{item ? <ItemDetail item={item} /> : <MissingItem />}</Screen>;
}
