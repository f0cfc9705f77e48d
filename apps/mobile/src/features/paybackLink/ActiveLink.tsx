import { getLocalDate, type Item, type PaybackLink, type PaybackLinkResponse } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { useToday } from '../../state/useLocalState';
import { PageSummary } from './PageSummary';
import { PaymentMethodsSetting } from './PaymentMethodsSetting';

interface ActiveLinkProps extends PaybackLinkResponse {
  item: Item;
  onRevoke: (link: PaybackLink) => Promise<void>;
}

export function ActiveLink({ item, link, url, onRevoke }: ActiveLinkProps): ReactNode {
  const { t } = useLingui();
  const { shareSheet, clipboard, urlOpener, toaster, haptics } = useServices();
  const { formatDate, isolateText } = useFormatter();
  const expiryDate = formatDate(getLocalDate(link.expiresAt), useToday());

  async function shareLink(): Promise<void> {
    const title = isolateText(item.title);
    const introduction = t`About “${title}”: you can answer here, no app needed.`;
    await shareSheet.shareText(`${introduction}\n${url}`);
  }

  async function copyLink(): Promise<void> {
    await clipboard.copyText(url);
    haptics.playEffect('success');
    toaster.showSuccess(t`Link copied`);
  }

  async function openPreview(): Promise<void> {
    if (!(await urlOpener.openUrl(url))) toaster.showError(t`Couldn’t open the browser.`);
  }

  return (
    <ScrollBody footer={<Button label={t`Share link`} icon={Share} onPress={shareLink} />}>
      <PageSummary item={item} />
      <RowGroup>
        <Row
          icon={Copy}
          label={t`Copy link`}
          description={url}
          trailing={null}
          onPress={copyLink}
        />
        <Row icon={Eye} label={t`Preview the page`} onPress={openPreview} />
      </RowGroup>
      <PaymentMethodsSetting item={item} link={link} />
      <RowGroup>
        <Row
          icon={CalendarClock}
          label={t`Works until ${expiryDate}`}
          description={t`It closes earlier if you resolve this item.`}
        />
        <Row
          icon={Link2Off}
          label={t`Turn off link`}
          color="danger"
          trailing={null}
          onPress={() => onRevoke(link)}
        />
      </RowGroup>
    </ScrollBody>
  );
}
