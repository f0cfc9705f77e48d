import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services/useServices';

export function LegalRows(): ReactNode {
  const { t } = useLingui();
  const { locale } = useLanguage();
  const { network, urlOpener } = useServices();

  function openPage(path: string): Promise<boolean> {
    return urlOpener.openUrl(`${network.apiUrl}${path}?lang=${locale}`);
  }
  return (
    <RowGroup>
      <Row icon={ShieldCheck} label={t`Privacy policy`} onPress={() => openPage('/privacy')} />
      <Row icon={FileText} label={t`Terms of use`} onPress={() => openPage('/terms')} />
    </RowGroup>
  );
}
