import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../state/contexts';
import { useSelectedWorkspaceId, useWorkspaceOptions } from '../../state/useWorkspaces';
import { FileChooser } from './FileChooser';
import { ImportOutcome } from './ImportOutcome';
import { ImportPreview } from './ImportPreview';
import { useImportFile } from './useImportFile';
import { useImportRun } from './useImportRun';

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const { file, rejectionCause, chooseFile, updateChoices } = useImportFile();
  const { run, importItems, undoImport } = useImportRun();
  const { userId } = useAccount();
  const [workspaceId, setWorkspaceId] = useState(useSelectedWorkspaceId() ?? userId);
  const hasWorkspaces = useWorkspaceOptions().length > 1;

  function renderStep(): ReactNode {
    if (run) return <ImportOutcome run={run} onUndo={undoImport} />;
    if (!file) return <FileChooser rejectionCause={rejectionCause} onChooseFile={chooseFile} />;
    return (
      <ImportPreview
        key={file.name}
        file={file}
        workspaceId={hasWorkspaces ? workspaceId : null}
        onChangeWorkspace={setWorkspaceId}
        onChangeChoices={updateChoices}
        onChooseFile={chooseFile}
        onImport={(items) => importItems(items, workspaceId)}
      />
    );
  }

  return (
    <Screen>
      <BackHeader title={t({ message: 'Import', context: 'screen title' })} />
      {renderStep()}
    </Screen>
  );
}
