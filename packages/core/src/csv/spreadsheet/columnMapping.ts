import { isNumberCell, type CellReaders } from '../cells/cellReaders';
import { toWordKey } from '../cells/wordLists';
import type { ColumnMapping, ImportField } from '../importResult';
import { LEADING_ROW_COUNT, type TableRow } from '../readTable';
import { matchHeader } from './headerWords';

export interface Layout {
  /** One per column, and empty in a file without a header. */
  headers: string[];
  /** The number of cells that a row may have. */
  width: number;
  dataRows: TableRow[];
}

const DEBT_AMOUNT_FIELDS: readonly ImportField[] = ['amount', 'remaining', 'payableAmount'];

/** Ranks a header that only contains a known phrase below every header that equals one. */
const PARTIAL_MATCH_RANK = 1000;

function matchColumnHeader(header: string): ReturnType<typeof matchHeader> {
  return matchHeader(toWordKey(header.split('(')[0] ?? ''));
}

/** Each field goes to the column with its best header. */
export function mapHeaders(headers: readonly string[]): (ImportField | null)[] {
  const bestColumns = new Map<ImportField, { index: number; rank: number }>();
  headers.forEach((header, index) => {
    const match = matchColumnHeader(header);
    if (!match || match.value === 'ignored') return;
    const rank = match.rank + (match.isExact ? 0 : PARTIAL_MATCH_RANK);
    if (rank < (bestColumns.get(match.value)?.rank ?? Infinity)) {
      bestColumns.set(match.value, { index, rank });
    }
  });
  const mapping = headers.map((): ImportField | null => null);
  for (const [field, { index }] of bestColumns) mapping[index] = field;
  return mapping;
}

/** The amount columns beside the mapped one. */
export function findOtherAmountColumns({ headers }: Layout, mapping: ColumnMapping): number[] {
  if (!mapping.includes('amount')) return [];
  return headers.flatMap((header, index) =>
    !mapping[index] && matchColumnHeader(header)?.value === 'amount' ? [index] : [],
  );
}

/** The first filled cells of a column. */
export function getSampleCells({ dataRows }: Layout, columnIndex: number): string[] {
  return dataRows
    .slice(0, LEADING_ROW_COUNT)
    .map(({ cells }) => cells[columnIndex] ?? '')
    .filter((cell) => cell !== '');
}

function findUnmappedColumn(
  layout: Layout,
  mapping: ColumnMapping,
  isMatch: (cell: string) => boolean,
): number {
  return mapping.findIndex((field, index) => {
    const cells = getSampleCells(layout, index);
    return field === null && cells.length > 0 && cells.every(isMatch);
  });
}

export function detectColumnMapping(layout: Layout, readers: CellReaders): ColumnMapping {
  const mapping = mapHeaders(layout.headers);
  if (!mapping.includes('currency')) {
    const isCurrencyCell = (cell: string): boolean => readers.readCurrencies(cell).length > 0;
    const currencyIndex = findUnmappedColumn(layout, mapping, isCurrencyCell);
    if (currencyIndex !== -1) mapping[currencyIndex] = 'currency';
  }
  return mapping;
}

/** False when the person or the amount may be in a column whose header is unknown. */
export function isMappingComplete(
  layout: Layout,
  mapping: ColumnMapping,
  readers: CellReaders,
): boolean {
  if (!mapping.includes('personName') && !mapping.includes('creditorName')) return false;
  if (DEBT_AMOUNT_FIELDS.some((field) => mapping.includes(field))) return true;
  const numberIndex = findUnmappedColumn(layout, mapping, (cell) => isNumberCell(cell, readers));
  return mapping.includes('title') && numberIndex === -1;
}
