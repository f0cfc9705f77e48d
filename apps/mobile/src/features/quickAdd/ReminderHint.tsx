import {
  countDaysBetween,
  getReminderPosition,
  WAITING_STATUS_FIELDS,
  type ItemDraft,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { useReminderContext } from '../../state/contexts';
import { useProfile } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';

const WEEK_DAY_COUNT = 7;

function useReminderMessage(draft: ItemDraft): string {
  const { t } = useLingui();
  const { formatTime, formatDate, formatDateAs } = useFormatter();
  const { today, tier } = useReminderContext();
  const time = formatTime(useProfile().digestTime);
  const { latestDate, nextDate } = getReminderPosition(
    { ...draft, ...WAITING_STATUS_FIELDS },
    tier,
    today,
  );
  if (latestDate !== null || nextDate === null) return t`This is due for a follow-up today`;

  const dayCount = countDaysBetween(today, nextDate);
  if (dayCount === 1) return t`We’ll remind you tomorrow at ${time}`;
  const weekday = formatDateAs(nextDate, 'weekday');
  if (dayCount < WEEK_DAY_COUNT) return t`We’ll remind you ${weekday} at ${time}`;
  const date = formatDate(nextDate, today);
  return t`We’ll remind you on ${date} at ${time}`;
}

export function ReminderHint({ draft }: { draft: ItemDraft }): ReactNode {
  return (
    <View style={styles.hint}>
      <Icon icon={BellRing} color="textSecondary" size={15} />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {useReminderMessage(draft)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
