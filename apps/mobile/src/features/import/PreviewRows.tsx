import type { ImportedItem, RowError } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AmountRow, type RowAmount } from '../../components/AmountRow';
import { Avatar } from '../../components/Avatar';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { useFormatter, useLanguage } from '../../i18n/language';
import { KIND_ICONS } from '../../items/itemKinds';
import { useToday } from '../../state/useLocalState';
import { describeRowError } from './importMessages';

export function ImportedItemRow({ item }: { item: ImportedItem }): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatDate, isolateText } = useFormatter();
  const today = useToday();

  function describeAmount(): RowAmount | null {
    const { amountMinorUnits, remainingMinorUnits, currency } = item;
    if (amountMinorUnits === null || remainingMinorUnits === null || currency === null) return null;
    const total = formatMoney({ amountMinorUnits, currency });
    if (item.status === 'resolved') return { text: total, color: 'textSecondary' };

    const text = formatMoney({ amountMinorUnits: remainingMinorUnits, currency });
    const captions = remainingMinorUnits < amountMinorUnits ? [t`of ${total}`] : [];
    return item.direction === 'payable'
      ? { text, color: 'payable', captions: [...captions, t`you owe`] }
      : { text, captions: captions.length > 0 ? captions : [t`owes you`] };
  }

  const title = isolateText(item.title);
  const date = formatDate(item.startedAt ?? today, today);
  return (
    <AmountRow
      leading={<Avatar name={item.personName ?? ''} badgeIcon={KIND_ICONS[item.kind]} />}
      label={item.personName ?? item.title}
      description={item.personName ? t`${title} · ${date}` : date}
      amount={describeAmount()}
    />
  );
}

export function RowErrorRow({ error }: { error: RowError }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const rowNumber = language.formatter.formatNumber(error.rowNumber);
  return (
    <Row
      leading={<IconBadge icon={TriangleAlert} tint="warning" />}
      label={t`Row ${rowNumber}`}
      description={describeRowError(error, language)}
    />
  );
}
