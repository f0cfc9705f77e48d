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

export function createCellReaders(context: ImportContext): CellReaders {
  const getMonth = memoizeByText(findMonth);
  return {
    readAmount: memoizeByText(splitAmountCell),
    readCurrencies: memoizeByText((cell) => findCurrencies(cell, context)),
    readDate: memoizeByText((cell) => readDateCell(cell, getMonth)),
    readWordKey: memoizeByText(toWordKey),
  };
}
