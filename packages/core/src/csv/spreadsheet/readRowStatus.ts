import type { ImportedItem } from '../importResult';
import type { RowContext, RowMoney } from './readRowMoney';
import type { SheetRow } from './sheetFormat';
import { matchStatus, type StatusWord } from './valueWords';

type RowStatus = Pick<ImportedItem, 'status' | 'resolution' | 'remainingMinorUnits'>;

/** A column named "Paid" holds an amount, a date or yes and no. Moves the last two to their fields. */
export function classifyPaidCell(row: SheetRow, { readers }: RowContext): SheetRow {
  if (row.paid === '') return row;
  if (!/\p{Nd}/u.test(row.paid)) return { ...row, paid: '', status: row.status || row.paid };
  if (readers.readAmount(row.paid) !== null) return row;
  const { dayFirst, monthFirst } = readers.readDate(row.paid);
  return (dayFirst ?? monthFirst) ? { ...row, paid: '', paidAt: row.paidAt || row.paid } : row;
}

/** An unknown word, such as "Chasing", leaves the item open. */
function readStatusWord(row: SheetRow, money: RowMoney | null, context: RowContext): StatusWord {
  if (row.status !== '') {
    return matchStatus(context.readers.readWordKey(row.status))?.value ?? 'waiting';
  }
  const remainingMinorUnits = money?.remainingMinorUnits ?? null;
  const isPaid = remainingMinorUnits === null ? row.paidAt !== '' : remainingMinorUnits === 0;
  return isPaid ? 'settled' : 'waiting';
}

export function readRowStatus(
  row: SheetRow,
  money: RowMoney | null,
  context: RowContext,
): RowStatus {
  const word = readStatusWord(row, money, context);
  const remainingMinorUnits = money && (money.remainingMinorUnits ?? money.totalMinorUnits);
  const settledStatus: RowStatus = {
    status: 'resolved',
    resolution: 'settled',
    remainingMinorUnits: money && 0,
  };
  switch (word) {
    case 'settled':
      return settledStatus;
    case 'resolved':
      // The app's export does not say how an item was resolved. A balance means it was not paid.
      return money?.remainingMinorUnits
        ? { status: 'resolved', resolution: 'forgiven', remainingMinorUnits }
        : settledStatus;
    case 'forgiven':
    case 'cancelled':
      return { status: 'resolved', resolution: word, remainingMinorUnits };
    default:
      return { status: word, resolution: null, remainingMinorUnits };
  }
}
