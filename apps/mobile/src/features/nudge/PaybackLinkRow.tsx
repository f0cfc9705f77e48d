import { getFirstName, type NudgedItems } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Link from 'lucide-react-native/icons/link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter } from '../../i18n/language';
import { useIsOnline } from '../../state/useIsOnline';

interface PaybackLinkRowProps {
  items: NudgedItems;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PaybackLinkRow({ items, isOn, onChange }: PaybackLinkRowProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { personName } = items[0];
  const firstName = formatter.isolateText(getFirstName(personName));

  if (!useIsOnline()) {
    return (
      <Row
        leading={<IconBadge icon={WifiOff} tint="warning" />}
        label={t`You’re offline`}
        description={t`This nudge goes without a payback link.`}
      />
    );
  }
  return (
    <SwitchRow
      leading={<IconBadge icon={Link} />}
      label={items.length === 1 ? t`Add payback link` : t`Add a link for each item`}
      description={
        personName === ''
          ? t`They can answer without the app`
          : t`${firstName} can answer without the app`
      }
      isOn={isOn}
      onChange={onChange}
    />
  );
}
