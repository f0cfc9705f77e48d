import { buildItemsCsv, deleteWorkspace, getWorkspaceItems, type Workspace } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { goBack } from '../../components/goBack';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { MenuSheet } from '../../components/Sheet';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { usePreferences } from '../../state/preferences';
import { useCommitAction } from '../../state/useCommitAction';
import { useDataset, useToday } from '../../state/useLocalState';
import { useShareFile } from '../../state/useShareFile';
import { DeletedWorkspaceNotice } from './DeletedWorkspaceNotice';
import { useRouteWorkspace } from './useRouteWorkspace';

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

function WorkspaceActions({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const { isolateText } = useFormatter();
  const { updatePreferences } = usePreferences();
  const commitAction = useCommitAction();
  const shareFile = useShareFile();
  const today = useToday();
  const items = getWorkspaceItems(useDataset(), workspace.id);
  const itemCount = items.length;
  const name = workspace.isPersonal ? t`Personal` : workspace.name;

  function showItems(): void {
    updatePreferences({ selectedWorkspaceId: workspace.id });
    router.dismissTo('/');
  }

  function exportCsv(): Promise<void> {
    const baseName = `iou ${name} ${today}`.replace(NON_WORD_CHARACTERS, '-');
    const content = buildItemsCsv(items, today);
    return shareFile({ name: `${baseName}.csv`, mimeType: 'text/csv', content });
  }

  async function confirmDeletion(): Promise<void> {
    const workspaceName = isolateText(name);
    const isConfirmed = await dialogs.requestConfirmation({
      title: t`Delete “${workspaceName}”?`,
      message: t({
        message: plural(itemCount, {
          0: 'It has no items.',
          one: 'Its item moves to Personal.',
          other: 'Its # items move to Personal.',
        }),
      }),
      confirmLabel: t`Delete`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await commitAction(() => deleteWorkspace(workspace), { confirmation: t`Workspace deleted` });
  }

  return (
    <MenuSheet title={name}>
      <RowGroup>
        <Row icon={List} label={t`Show on Home`} onPress={showItems} />
        <Row
          icon={FileSpreadsheet}
          label={t`Export CSV`}
          description={t({
            message: plural(itemCount, {
              0: 'No items yet',
              one: '# item',
              other: '# items, open and resolved',
            }),
          })}
          onPress={exportCsv}
        />
        {!workspace.isPersonal && (
          <Row
            icon={Pencil}
            label={t`Rename`}
            onPress={() => router.replace(`/workspaces/${workspace.id}/rename`)}
          />
        )}
      </RowGroup>
      {!workspace.isPersonal && (
        <RowGroup>
          <Row
            icon={Trash2}
            label={t`Delete workspace`}
            color="danger"
            trailing={null}
            onPress={confirmDeletion}
          />
        </RowGroup>
      )}
    </MenuSheet>
  );
}

export function WorkspaceActionsSheet(): ReactNode {
  const workspace = useRouteWorkspace();
  if (workspace) return <WorkspaceActions workspace={workspace} />;
  return (
    <MenuSheet>
      <DeletedWorkspaceNotice />
    </MenuSheet>
  );
}
