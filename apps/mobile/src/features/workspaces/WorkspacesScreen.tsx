import { summarizeWorkspaces } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useDataset, useHasPaidFeature } from '../../state/useLocalState';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { useWorkspaceOptions } from '../../state/useWorkspaces';
import { WORKSPACES_PAYWALL_PATH } from './paywallPath';
import { WorkspaceCard } from './WorkspaceCard';

export function WorkspacesScreen(): ReactNode {
  const { t } = useLingui();
  const dataset = useDataset();
  const options = useWorkspaceOptions();
  const canCreate = useHasPaidFeature('workspaces');
  const summaries = useMemo(() => summarizeWorkspaces(dataset), [dataset]);
  const hasOnlyPersonal = options.length === 1;

  const footer = (
    <Button
      label={canCreate ? t`New workspace` : t`Unlock workspaces`}
      icon={canCreate ? Plus : Lock}
      onPress={() => router.navigate(canCreate ? '/workspaces/new' : WORKSPACES_PAYWALL_PATH)}
    />
  );
  return (
    <Screen>
      <BackHeader title={t`Workspaces`} />
      <ScrollBody footer={footer} refreshControl={useSyncRefreshControl()}>
        {!canCreate && !hasOnlyPersonal && (
          <Banner
            icon={Lock}
            message={t`You can still use and export these workspaces. Adding one needs Pro.`}
          />
        )}
        {options.map((option) => (
          <WorkspaceCard key={option.value} option={option} summary={summaries.get(option.value)} />
        ))}
        {hasOnlyPersonal && (
          <EmptyState
            icon={Briefcase}
            title={t`Keep clients apart`}
            message={
              canCreate
                ? t`Give each client or project its own list, with its own CSV export.`
                : t`With Pro, each client or project gets its own list and its own CSV export.`
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
