import { getCellMinorUnits } from '../cells/amountCell';
import { isDateCell, isNumberCell } from '../cells/cellReaders';
import type { ImportedItem } from '../importResult';
import type { RowContext, RowMoney } from './readRowMoney';
import type { SheetRow } from './sheetFormat';
import { matchStatus, type StatusWord } from './valueWords';

type RowStatus = Pick<ImportedItem, 'status' | 'resolution' | 'remainingMinorUnits'>;

/** A column named "Paid" holds an amount, a date or yes and no. Moves the last two to their fields. */
export function classifyPaidCell(row: SheetRow, { readers }: RowContext): SheetRow {
  if (row.paid === '') return row;
  if (!/\p{Nd}/u.test(row.paid)) return { ...row, paid: '', status: row.status || row.paid };
  const isDate = !isNumberCell(row.paid, readers) && isDateCell(row.paid, readers);
  return isDate ? { ...row, paid: '', paidAt: row.paidAt || row.paid } : row;
}

/** Whether a status such as "Paid 40" or "50% paid" names less than the whole debt. */
function isPartialAmount(cell: string, money: RowMoney, { readers, format }: RowContext): boolean {
  const amount = readers.readAmount(cell);
  if (!amount || isDateCell(cell, readers)) return false;
  if (cell.includes('%')) return amount.numberText !== '100';
  const minorUnits = getCellMinorUnits(amount, money.currency, format);
  return minorUnits !== null && Math.abs(minorUnits) < money.totalMinorUnits;
}

/** An unknown word, such as "Chasing", leaves the item open. */
function readStatusWord(row: SheetRow, money: RowMoney | null, context: RowContext): StatusWord {
  if (row.status !== '') {
    const word = matchStatus(context.readers.readWordKey(row.status))?.value ?? 'waiting';
    const isPartlyPaid = word === 'settled' && money && isPartialAmount(row.status, money, context);
    return isPartlyPaid ? 'waiting' : word;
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
