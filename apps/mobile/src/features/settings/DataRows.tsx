import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useLocalState } from '../../state/useLocalState';
import { useExportAccount } from './useExportAccount';
import { useSyncStatus } from './useSyncStatus';

function SyncRow(): ReactNode {
  const { t } = useLingui();
  const { label, icon } = useSyncStatus();
  const failedCount = useLocalState(
    (state) => state.rejections.length + state.unreadableEntryCount,
  );
  const hasFailures = failedCount > 0;
  return (
    <Row
      icon={hasFailures ? TriangleAlert : icon}
      label={t`Sync`}
      value={
        hasFailures
          ? t({
              message: plural(failedCount, {
                one: '# change not saved',
                other: '# changes not saved',
              }),
            })
          : t(label)
      }
      color={hasFailures ? 'danger' : undefined}
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}

export function DataRows(): ReactNode {
  const { t } = useLingui();
  const exportAccount = useExportAccount();
  return (
    <RowGroup>
      <SyncRow />
      <Row
        icon={FileUp}
        label={t`Import a CSV file`}
        description={t`From a spreadsheet, Splitwise or IOU`}
        onPress={() => router.navigate('/import')}
      />
      <Row
        icon={Download}
        label={t`Export my data`}
        description={t`All your records in one JSON file`}
        onPress={exportAccount}
      />
    </RowGroup>
  );
}
