import Papa from 'papaparse';
import type { CalendarDate } from '../calendar';
import { compareItemsByStart, getBalance, getEffectiveStatus, type Item } from '../items';
import { toDecimalString } from '../money';
import { escapeFormulas } from './formulaEscaping';

export const EXPORT_COLUMNS = [
  'title',
  'person',
  'amount',
  'currency',
  'remaining',
  'status',
  'startedAt',
  'direction',
  'kind',
  'promisedDate',
] as const;

type ExportRow = Record<(typeof EXPORT_COLUMNS)[number], string>;

function buildRow(item: Item, today: CalendarDate): ExportRow {
  const balance = getBalance(item);
  const formatAmount = (amountMinorUnits = 0): string =>
    balance ? toDecimalString({ amountMinorUnits, currency: balance.currency }) : '';
  return {
    title: escapeFormulas(item.title),
    person: escapeFormulas(item.personName),
    amount: formatAmount(balance?.totalMinorUnits),
    currency: balance?.currency ?? '',
    remaining: formatAmount(balance?.remainingMinorUnits),
    status: getEffectiveStatus(item, today),
    startedAt: item.startedAt,
    direction: item.direction,
    kind: item.kind,
    promisedDate: item.promisedDate ?? '',
  };
}

/** One row per item, oldest first. The byte-order mark makes Excel read the file as UTF-8. */
export function buildItemsCsv(items: Iterable<Item>, today: CalendarDate): string {
  const rows = [...items].sort(compareItemsByStart).map((item) => {
    const row = buildRow(item, today);
    return EXPORT_COLUMNS.map((column) => row[column]);
  });
  return Papa.BYTE_ORDER_MARK + Papa.unparse([[...EXPORT_COLUMNS], ...rows]);
}
