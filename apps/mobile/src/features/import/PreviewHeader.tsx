import type { ImportChoices } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/Select';
import { useLanguage } from '../../i18n/language';
import { useWorkspaceOptions } from '../../state/useWorkspaces';
import { SPACING } from '../../theme/metrics';
import { ColumnMappingEditor } from './ColumnMappingEditor';
import { describeFileError } from './importMessages';
import { ImportQuestions } from './ImportQuestions';
import type { ImportFile } from './useImportFile';

export interface PreviewControls {
  file: ImportFile;
  /** `null` when the user cannot choose one. */
  workspaceId: string | null;
  onChangeWorkspace: (workspaceId: string) => void;
  onChangeChoices: (changes: ImportChoices) => void;
  onChooseFile: () => Promise<void>;
}

function PreviewNotices({
  file,
  duplicateCount,
}: {
  file: ImportFile;
  duplicateCount: number;
}): ReactNode {
  const { t } = useLingui();
  const { source, items, errors } = file.result;
  const isGroup = source?.type === 'splitwise' && source.memberNames.length > 2;
  return (
    <>
      {isGroup && items.length > 0 && (
        <Banner
          icon={Info}
          tint="neutral"
          message={t`A group export doesn’t say who owes whom. This is a suggestion, and your total is exact.`}
        />
      )}
      {items.length === 0 && errors.length === 0 && (
        <Banner icon={Check} tint="primary" message={t`Nothing is owed in this file.`} />
      )}
      {duplicateCount > 0 && (
        <Banner
          icon={Check}
          tint="primary"
          message={t({
            message: plural(duplicateCount, {
              one: 'Skipping # item you already have.',
              other: 'Skipping # items you already have.',
            }),
          })}
        />
      )}
    </>
  );
}

export function PreviewHeader({
  file,
  workspaceId,
  duplicateCount,
  onChangeWorkspace,
  onChangeChoices,
  onChooseFile,
}: PreviewControls & { duplicateCount: number }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const workspaceOptions = useWorkspaceOptions();
  const { source, errors } = file.result;
  const fileError = errors.find((error) => error.rowNumber === null);
  const columns = source?.type === 'spreadsheet' ? source.columns : null;
  const [areColumnsShown, setAreColumnsShown] = useState(fileError !== undefined);

  return (
    <View style={styles.header}>
      <RowGroup>
        <Row icon={FileSpreadsheet} label={t`File`} value={file.name} onPress={onChooseFile} />
        {workspaceId !== null && (
          <SelectRow
            icon={Briefcase}
            title={t`Workspace`}
            options={workspaceOptions}
            value={workspaceId}
            onChange={onChangeWorkspace}
          />
        )}
        {columns && (
          <Row
            icon={Columns3}
            label={t`Columns`}
            value={areColumnsShown ? t`Hide` : t`Review`}
            trailing={
              <Icon
                icon={areColumnsShown ? ChevronUp : ChevronDown}
                color="textSecondary"
                size={18}
              />
            }
            onPress={() => setAreColumnsShown(!areColumnsShown)}
          />
        )}
      </RowGroup>
      {fileError && <Banner icon={Info} message={describeFileError(fileError.cause, language)} />}
      {columns && areColumnsShown && (
        <ColumnMappingEditor
          columns={columns}
          onChange={(columnMapping) => onChangeChoices({ columnMapping })}
        />
      )}
      {source && (
        <ImportQuestions source={source} choices={file.choices} onChange={onChangeChoices} />
      )}
      <PreviewNotices file={file} duplicateCount={duplicateCount} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
