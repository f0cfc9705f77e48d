import { getBalance, getLocalDate, isOpen, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AmountRow, type RowAmount } from '../../components/AmountRow';
import { IconBadge } from '../../components/IconBadge';
import { useLanguage } from '../../i18n/language';
import { describeWaitingTime, getWaitingTimeColor } from '../../items/itemDescriptions';
import { KIND_ICONS } from '../../items/itemKinds';
import { useToday } from '../../state/useLocalState';

export function PersonItemRow({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatMoney, formatDate } = language.formatter;
  const today = useToday();
  const isPayable = item.direction === 'payable';

  function describeAmount(): RowAmount | null {
    const balance = getBalance(item);
    if (!balance) return null;
    const { currency, totalMinorUnits, remainingMinorUnits, paidMinorUnits } = balance;
    const total = formatMoney({ amountMinorUnits: totalMinorUnits, currency });
    if (!isOpen(item)) return { text: total, color: 'textSecondary' };
    return {
      text: formatMoney({ amountMinorUnits: remainingMinorUnits, currency }),
      color: isPayable ? 'payable' : 'text',
      captions: [
        ...(paidMinorUnits > 0 ? [t`of ${total}`] : []),
        ...(isPayable ? [t`you owe`] : []),
      ],
    };
  }

  const status = describeWaitingTime(item, today, language);
  const date = item.resolvedAt === null ? null : formatDate(getLocalDate(item.resolvedAt), today);
  const urgencyColor = getWaitingTimeColor(item, today);
  return (
    <AmountRow
      leading={<IconBadge icon={KIND_ICONS[item.kind]} tint={isPayable ? 'payable' : 'neutral'} />}
      label={item.title}
      description={date ? t`${status} · ${date}` : status}
      descriptionColor={urgencyColor === 'text' ? 'textSecondary' : urgencyColor}
      amount={describeAmount()}
      onPress={() => router.navigate(`/items/${item.id}`)}
    />
  );
}
