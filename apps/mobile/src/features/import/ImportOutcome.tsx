import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollBody } from '../../components/ScrollBody';
import type { ImportRun } from './useImportRun';

interface ImportOutcomeProps {
  run: ImportRun;
  onUndo: (itemIds: string[]) => Promise<void>;
}

export function ImportOutcome({ run, onUndo }: ImportOutcomeProps): ReactNode {
  const { t } = useLingui();
  if (run.phase === 'saving') {
    return (
      <EmptyState icon={FileUp} title={t`Importing…`}>
        <View style={styles.progress}>
          <ProgressBar fraction={run.savedCount / run.totalCount} label={t`Importing…`} />
        </View>
      </EmptyState>
    );
  }

  const itemCount = run.itemIds.length;
  const isComplete = itemCount === run.totalCount;
  const footer = (
    <>
      <Button label={t`See totals per person`} onPress={() => router.dismissTo('/people')} />
      <Button label={t`Undo import`} variant="plain" onPress={() => onUndo(run.itemIds)} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <EmptyState
        icon={isComplete ? Check : TriangleAlert}
        tint={isComplete ? 'primary' : 'warning'}
        title={t({
          message: plural(itemCount, { one: '# item imported', other: '# items imported' }),
        })}
        message={
          isComplete
            ? t`We’ll remind you about the open ones.`
            : t`The rest couldn’t be saved. Free up space and import the file again: only the missing items are added.`
        }
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ progress: { width: '70%' } });
