import { createWorkspace } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { useCommitAction } from '../../state/useCommitAction';
import { useHasPaidFeature } from '../../state/useLocalState';
import { WORKSPACES_PAYWALL_PATH } from './paywallPath';
import { WorkspaceNameSheet } from './WorkspaceNameSheet';

export function NewWorkspaceSheet(): ReactNode {
  const { t } = useLingui();
  const commitAction = useCommitAction();
  const { idGenerator } = useServices();
  // One id per sheet, so that a repeated submission writes the same workspace.
  const [workspaceId] = useState(() => idGenerator.createId());
  const canCreate = useHasPaidFeature('workspaces');

  if (!canCreate) return <Redirect href={WORKSPACES_PAYWALL_PATH} />;
  return (
    <WorkspaceNameSheet
      title={t`New workspace`}
      workspace={null}
      onSave={(name) =>
        commitAction((context) => createWorkspace(workspaceId, name, context), {
          confirmation: t`Workspace created`,
        })
      }
    />
  );
}
