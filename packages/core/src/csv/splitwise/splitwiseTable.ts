import { isCurrencyCode } from '../../money';
import { detectDecimalSeparator, getCellMinorUnits, type NumberFormat } from '../cells/amountCell';
import type { CellReaders } from '../cells/cellReaders';
import { LEADING_ROW_COUNT, type TableRow } from '../readTable';

/**
 * Splitwise translates its headers, so its export is recognised by shape: a date, a cost, a
 * currency, and one column per member with nets that cancel each other out in every row.
 */
export interface SplitwiseTable {
  header: TableRow;
  dataRows: TableRow[];
  dateIndex: number;
  costIndex: number;
  currencyIndex: number;
  memberIndexes: number[];
  numberFormat: NumberFormat;
}

type MemberColumns = Pick<SplitwiseTable, 'memberIndexes' | 'numberFormat'>;

/** Splitwise writes decimals for every currency, also JPY, so nets are read in thousandths. */
export const NET_EXPONENT = 3;
const THREE_DECIMAL_CURRENCY = 'KWD';

/** A split can leave one hundredth per member. */
const ROUNDING_THOUSANDTHS_PER_MEMBER = 10;

/** One net per member, where a positive one is owed money. An unreadable cell gives `null`. */
export function readMemberNets(
  { cells }: TableRow,
  { memberIndexes, numberFormat }: MemberColumns,
  readers: CellReaders,
): (number | null)[] {
  return memberIndexes.map((index) => {
    const amount = readers.readAmount(cells[index] || '0');
    return amount && getCellMinorUnits(amount, THREE_DECIMAL_CURRENCY, numberFormat);
  });
}

/** Whether the nets cancel out in at least half of the rows that have any. */
function areNetsBalanced(
  rows: readonly TableRow[],
  columns: MemberColumns,
  readers: CellReaders,
): boolean {
  const rowNets = rows
    .map((row) => readMemberNets(row, columns, readers))
    .filter((nets) => nets.some((net) => net !== 0));
  const balancedRowCount = rowNets.filter((nets) => {
    const sum = nets.reduce<number>((total, net) => total + (net ?? NaN), 0);
    return Math.abs(sum) <= nets.length * ROUNDING_THOUSANDTHS_PER_MEMBER;
  }).length;
  return balancedRowCount > 0 && balancedRowCount * 2 >= rowNets.length;
}

/** The columns in which at least half of the filled cells match. */
function findColumns(rows: readonly TableRow[], isMatch: (cell: string) => boolean): number[] {
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => index).filter((index) => {
    const filledCells = rows.flatMap(({ cells }) => cells[index] || []);
    return filledCells.length > 0 && filledCells.filter(isMatch).length * 2 >= filledCells.length;
  });
}

/** Returns `null` for a file that is not a Splitwise export. */
export function detectSplitwiseTable(
  rows: readonly TableRow[],
  readers: CellReaders,
): SplitwiseTable | null {
  const isNumber = (cell: string): boolean => readers.readAmount(cell)?.currencyText === '';
  const isCurrency = (cell: string): boolean => isCurrencyCode(cell.toUpperCase());
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const firstDataIndex = leadingRows.findIndex(({ cells }) => cells.filter(isNumber).length >= 2);
  if (firstDataIndex < 1) return null;

  const dataRows = rows.slice(firstDataIndex);
  const sampleRows = dataRows.slice(0, LEADING_ROW_COUNT);
  const [currencyIndex] = findColumns(sampleRows, isCurrency);
  if (currencyIndex === undefined) return null;

  // The cost stands beside the currency, and the members stand on its other side.
  const numberIndexes = findColumns(sampleRows, isNumber);
  const numberCells = sampleRows.flatMap(({ cells }) =>
    numberIndexes.map((index) => cells[index] ?? ''),
  );
  const decimalSeparator = detectDecimalSeparator(numberCells.map(readers.readAmount));
  const numberFormat = { decimalSeparator, locale: 'en' };
  for (const side of [1, -1]) {
    const memberIndexes = numberIndexes.filter((index) => (index - currencyIndex) * side > 0);
    const columns = { memberIndexes, numberFormat };
    const header = leadingRows
      .slice(0, firstDataIndex)
      .findLast(({ cells }) =>
        memberIndexes.every((index) => /[\p{L}\p{N}\p{So}]/u.test(cells[index] ?? '')),
      );
    if (header && memberIndexes.length > 1 && areNetsBalanced(sampleRows, columns, readers)) {
      const costIndex = currencyIndex - side;
      const dateIndex = currencyIndex - 4 * side;
      return { header, dataRows, dateIndex, costIndex, currencyIndex, ...columns };
    }
  }
  return null;
}
