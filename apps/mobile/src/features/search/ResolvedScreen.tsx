import { listResolvedItems } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useSelectedWorkspaceItems } from '../../state/useWorkspaces';
import { ItemList } from './ItemList';

export function ResolvedScreen(): ReactNode {
  const { t } = useLingui();
  const items = useSelectedWorkspaceItems();
  const resolvedItems = useMemo(() => listResolvedItems(items), [items]);
  return (
    <Screen>
      <BackHeader
        title={t({ message: 'Resolved', context: 'Title of the list of resolved items' })}
      />
      {resolvedItems.length > 0 ? (
        <ItemList items={resolvedItems} />
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={t`Nothing resolved yet`}
          message={t`What you resolve is kept here, and can be reopened.`}
        />
      )}
    </Screen>
  );
}
