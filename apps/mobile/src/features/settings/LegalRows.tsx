import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useOpenLegalPage } from '../../components/useOpenLegalPage';

export function LegalRows(): ReactNode {
  const { t } = useLingui();
  const openLegalPage = useOpenLegalPage();
  return (
    <RowGroup>
      <Row icon={ShieldCheck} label={t`Privacy policy`} onPress={() => openLegalPage('privacy')} />
      <Row icon={FileText} label={t`Terms of use`} onPress={() => openLegalPage('terms')} />
    </RowGroup>
  );
}
