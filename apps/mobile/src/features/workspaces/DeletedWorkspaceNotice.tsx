import { useLingui } from '@lingui/react/macro';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';

export function DeletedWorkspaceNotice(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Briefcase}
      tint="neutral"
      title={t`This workspace was deleted`}
      message={t`Its items are now in Personal.`}
    />
  );
}
