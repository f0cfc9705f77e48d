import { MAX_LENGTHS, normalizeText, cleanInputText, type Workspace } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { z } from 'zod/v3';
import { NameSheet } from '../../components/NameSheet';
import { useWorkspaceOptions } from '../../state/useWorkspaces';

interface WorkspaceNameSheetProps {
  title: string;
  /** `null` for a new workspace. */
  workspace: Workspace | null;
  onSave: (name: string) => Promise<boolean>;
}

export function WorkspaceNameSheet({
  workspace,
  ...sheetProps
}: WorkspaceNameSheetProps): ReactNode {
  const { t } = useLingui();
  const otherNames = useWorkspaceOptions()
    .filter(({ value }) => value !== workspace?.id)
    .map(({ label }) => normalizeText(label));
  const schema = z
    .string()
    .transform(cleanInputText)
    .refine((name) => name !== '', t`Give the workspace a name.`)
    .refine(
      (name) => !otherNames.includes(normalizeText(name)),
      t`You already have a workspace with this name.`,
    );
  return (
    <NameSheet
      {...sheetProps}
      initialName={workspace?.name ?? ''}
      placeholder={t`Client or project`}
      maxLength={MAX_LENGTHS.workspaceName}
      schema={schema}
    />
  );
}
