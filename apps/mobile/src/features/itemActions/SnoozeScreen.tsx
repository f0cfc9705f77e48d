import { addDays, SNOOZE_DAY_COUNTS, type Item } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { MenuSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { OpenRouteItem } from '../../items/OpenRouteItem';
import { useItemActions } from '../../items/useItemActions';
import { useToday } from '../../state/useLocalState';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { closeIfSaved } from './closeIfSaved';

function SnoozeMenu({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { snoozeItem } = useItemActions(item);
  return (
    <MenuSheet title={t`Snooze`}>
      <RowGroup>
        {SNOOZE_DAY_COUNTS.map((dayCount) => {
          const endDate = formatRelativeDate(addDays(today, dayCount), today);
          return (
            <Row
              key={dayCount}
              icon={AlarmClock}
              label={t({ message: plural(dayCount, { one: '# day', other: '# days' }) })}
              description={hasLargeText ? endDate : undefined}
              trailing={
                hasLargeText ? null : (
                  <Text variant="secondary" color="textSecondary">
                    {endDate}
                  </Text>
                )
              }
              onPress={() => closeIfSaved(snoozeItem(dayCount))}
            />
          );
        })}
      </RowGroup>
    </MenuSheet>
  );
}

export function SnoozeScreen(): ReactNode {
  return <OpenRouteItem frame={MenuSheet}>{(item) => <SnoozeMenu item={item} />}</OpenRouteItem>;
}
