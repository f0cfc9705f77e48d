import { getDateParts, getFirstDate, type CalendarMonth } from '@iou/core';
import { useFormatter } from '../../i18n/language';
import { useToday } from '../../state/useLocalState';

/** "December", with the year when it is not the current one. */
export function useMonthName(month: CalendarMonth): string {
  const date = getFirstDate(month);
  const isCurrentYear = getDateParts(date).year === getDateParts(useToday()).year;
  return useFormatter().formatDateAs(date, isCurrentYear ? 'month' : 'monthWithYear');
}
