import { isCurrencyCode } from '../../money';
import { normalizeDigits } from '../../text';
import type { TableRow } from '../readTable';
import type { Layout } from './columnMapping';
import type { RowContext } from './readRowMoney';
import type { SheetRow } from './sheetFormat';
import { matchNameWord } from './valueWords';

const TRAILING_CODE = /\b[A-Z]{3}(?=\W*$)/;

/** The text that can mark a row as a sum. A subtotal repeats `previousName`, which is omitted. */
function getRowLabel(
  { cells }: TableRow,
  { personName, title }: SheetRow,
  previousName: string | null,
): string {
  if (personName === '') return cells.find((cell) => cell !== '') ?? '';
  if (title !== '') return personName === previousName ? title : '';
  const prefix = `${previousName ?? ''} `;
  return personName.startsWith(prefix) ? personName.slice(prefix.length) : personName;
}

/** A row of sums, such as "Total", "Total (EUR)" or "Sam Total" below the rows of Sam. */
export function isSummaryRow(
  tableRow: TableRow,
  row: SheetRow,
  previousName: string | null,
  { format, readers }: RowContext,
): boolean {
  if (format.isOwnExport) return false;
  const label = getRowLabel(tableRow, row, previousName).replace(TRAILING_CODE, (code) =>
    isCurrencyCode(code) ? '' : code,
  );
  return matchNameWord(readers.readWordKey(label))?.value === 'total';
}

/** A template's unused row, whose formulas show zeros or a default status. */
export function isUnusedRow(row: SheetRow): boolean {
  if (row.personName !== '' || row.creditorName !== '' || row.title !== '') return false;
  return !/[1-9]/.test(normalizeDigits(row.amount + row.payableAmount + row.remaining));
}

export function isRepeatedHeader({ cells }: TableRow, { headers }: Layout): boolean {
  return cells.length > 1 && cells.every((cell, index) => cell === headers[index]);
}
