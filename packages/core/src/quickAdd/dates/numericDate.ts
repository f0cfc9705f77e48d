import type { DateParts } from './resolveDate';

const MONTH_FIRST_REGIONS = new Set(['US', 'PR', 'PH', 'CA', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH']);
const NUMERIC_DATE_PATTERN = /^(\d{1,2}|\d{4})([/.-])(\d{1,2})(?:\2(\d{1,2}|\d{4}))?$/;

/** Follows the order of `region`, unless only the other order gives a month. */
export function parseNumericDate(text: string, region: string): DateParts | null {
  const [, firstGroup, , secondGroup, thirdGroup] =
    NUMERIC_DATE_PATTERN.exec(text.replaceAll(' ', '')) ?? [];
  if (firstGroup === undefined) return null;
  const [first, second, third] = [Number(firstGroup), Number(secondGroup), Number(thirdGroup)];
  if (firstGroup.length === 4)
    return thirdGroup ? { year: first, month: second, day: third } : null;

  const isMonthFirst = second > 12 || (first <= 12 && MONTH_FIRST_REGIONS.has(region));
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  if (thirdGroup === undefined) return { month, day };
  return { year: third < 100 ? 2000 + third : third, month, day };
}
