import type { CurrencyCode } from '../../money';
import type { ImportContext } from '../importResult';
import { splitAmountCell, type AmountCell } from './amountCell';
import { findCurrencies } from './cellTerms';
import { findMonth, readDateCell, type DateCell } from './dateCell';
import { memoizeByText } from './memoizeByText';
import { toWordKey } from './wordLists';

/** The readers of single cells, each with a cache that lasts for one file. */
export interface CellReaders {
  readAmount: (cell: string) => AmountCell | null;
  readCurrencies: (cell: string) => CurrencyCode[];
  readDate: (cell: string) => DateCell;
  readWordKey: (cell: string) => string;
}

export function isNumberCell(cell: string, readers: CellReaders): boolean {
  const currencyText = readers.readAmount(cell)?.currencyText;
  if (currencyText === undefined) return false;
  return currencyText === '' || readers.readCurrencies(currencyText).length > 0;
}

export function isDateCell(cell: string, readers: CellReaders): boolean {
  const { dayFirst, monthFirst } = readers.readDate(cell);
  return dayFirst !== null || monthFirst !== null;
}

export function createCellReaders(context: ImportContext): CellReaders {
  const getMonth = memoizeByText(findMonth);
  return {
    readAmount: memoizeByText(splitAmountCell),
    readCurrencies: memoizeByText((cell) => findCurrencies(cell, context)),
    readDate: memoizeByText((cell) => readDateCell(cell, getMonth)),
    readWordKey: memoizeByText(toWordKey),
  };
}
