import type { CalendarDate } from '../calendar';
import type { ItemRecord } from '../contracts';
import { countWaitingDays } from './item';

export type Urgency = 'normal' | 'warning' | 'danger';

const WARNING_DAY_COUNT = 7;
const DANGER_DAY_COUNT = 21;

export function getUrgency(item: ItemRecord, today: CalendarDate): Urgency {
  if (item.promisedDate !== null && item.promisedDate >= today) return 'normal';
  const dayCount = countWaitingDays(item, today);
  if (dayCount >= DANGER_DAY_COUNT) return 'danger';
  return dayCount >= WARNING_DAY_COUNT ? 'warning' : 'normal';
}
