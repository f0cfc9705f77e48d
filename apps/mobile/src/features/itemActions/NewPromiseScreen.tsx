import { addDays, type CalendarDate, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateRow } from '../../components/DateRow';
import { RowGroup } from '../../components/RowGroup';
import { MenuSheet } from '../../components/Sheet';
import { OpenRouteItem } from '../../items/OpenRouteItem';
import { useItemActions } from '../../items/useItemActions';
import { useToday } from '../../state/useLocalState';
import { closeIfSaved } from './closeIfSaved';

function NewPromiseMenu({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const { logNewPromise } = useItemActions(item);
  const [promisedDate, setPromisedDate] = useState<CalendarDate>(addDays(today, 1));
  const shortcuts = [
    { label: t`Tomorrow`, date: addDays(today, 1) },
    { label: t`In a week`, date: addDays(today, 7) },
    { label: t`In two weeks`, date: addDays(today, 14) },
  ];
  return (
    <MenuSheet title={t`New promise`}>
      <ChipRow>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === promisedDate}
            onPress={() => setPromisedDate(date)}
          />
        ))}
      </ChipRow>
      <RowGroup>
        <DateRow
          label={t`Promised`}
          icon={CalendarClock}
          value={promisedDate}
          today={today}
          minimumDate={today}
          onChange={setPromisedDate}
        />
      </RowGroup>
      <Button label={t`Save`} onPress={() => closeIfSaved(logNewPromise(promisedDate))} />
    </MenuSheet>
  );
}

export function NewPromiseScreen(): ReactNode {
  return (
    <OpenRouteItem frame={MenuSheet}>{(item) => <NewPromiseMenu item={item} />}</OpenRouteItem>
  );
}
