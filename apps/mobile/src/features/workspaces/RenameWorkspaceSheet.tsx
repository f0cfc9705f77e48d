import { renameWorkspace } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { useCommitAction } from '../../state/useCommitAction';
import { DeletedWorkspaceNotice } from './DeletedWorkspaceNotice';
import { useRouteWorkspace } from './useRouteWorkspace';
import { WorkspaceNameSheet } from './WorkspaceNameSheet';

export function RenameWorkspaceSheet(): ReactNode {
  const { t } = useLingui();
  const commitAction = useCommitAction();
  const workspace = useRouteWorkspace();

  if (!workspace) {
    return (
      <Sheet>
        <DeletedWorkspaceNotice />
      </Sheet>
    );
  }
  if (workspace.isPersonal) return <Redirect href="/workspaces" />;
  return (
    <WorkspaceNameSheet
      title={t`Rename workspace`}
      workspace={workspace}
      onSave={(name) => commitAction((context) => renameWorkspace(workspace, name, context))}
    />
  );
}
