import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useServices } from '../../services/useServices';
import { useSession } from '../../state/contexts';
import { useUnsyncedChangeCount } from './useUnsyncedChangeCount';

export function AccountRows(): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useServices();
  const session = useSession();
  const unsyncedCount = useUnsyncedChangeCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t`Sign out?`,
      message: t({
        message: plural(unsyncedCount, {
          0: 'Your items stay in your account and are removed from this phone.',
          one: '# change hasn’t synced yet and will be lost. Connect first to keep it.',
          other: '# changes haven’t synced yet and will be lost. Connect first to keep them.',
        }),
      }),
      confirmLabel: t`Sign out`,
      cancelLabel: t`Cancel`,
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await session.signOut();
  }
  return (
    <RowGroup>
      <Row icon={LogOut} label={t`Sign out`} trailing={null} onPress={confirmSignOut} />
      <Row
        icon={Trash2}
        label={t`Delete account`}
        color="danger"
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </RowGroup>
  );
}
