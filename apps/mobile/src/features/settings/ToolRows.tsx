import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useFormatter } from '../../i18n/language';
import { useProfile } from '../../state/useLocalState';
import { useWorkspaceOptions } from '../../state/useWorkspaces';

export function ToolRows(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const workspaceCount = useWorkspaceOptions().length;
  const methodCount = Object.values(useProfile().paymentMethods).filter(Boolean).length;
  return (
    <RowGroup>
      <Row
        icon={Briefcase}
        label={t`Workspaces`}
        value={formatNumber(workspaceCount)}
        onPress={() => router.navigate('/workspaces')}
      />
      <Row
        icon={Wallet}
        label={t`How to pay`}
        value={methodCount > 0 ? formatNumber(methodCount) : t`Set up`}
        onPress={() => router.navigate('/settings/payment-methods')}
      />
    </RowGroup>
  );
}
