import type { CurrencyCode } from '../../money';
import { EXPORT_COLUMNS } from '../buildItemsCsv';
import { detectDecimalSeparator, type NumberFormat } from '../cells/amountCell';
import type { CellReaders } from '../cells/cellReaders';
import { detectDateOrder, isAmbiguousDate, resolveDateCell } from '../cells/dateCell';
import {
  IMPORT_FIELDS,
  type AmbiguousDate,
  type ColumnMapping,
  type DateOrder,
  type ImportContext,
  type ImportField,
} from '../importResult';
import type { TableRow } from '../readTable';
import { findOtherAmountColumns, type Layout } from './columnMapping';

/** A row's cells by field. A field without a column, or with a placeholder, is empty. */
export type SheetRow = Record<ImportField, string>;

interface CurrencyColumn {
  index: number;
  currency: CurrencyCode;
}

/** What the whole file shows about how to read one row. */
export interface SheetFormat extends NumberFormat {
  dateOrder: DateOrder;
  /** The currencies that the amount's header can mean, as in "Amount (€)". */
  headerCurrencies: CurrencyCode[];
  /** Read only for a row that has no amount in the mapped columns. */
  otherCurrencyColumns: CurrencyColumn[];
  titleHeader: string;
  /** The app's own export, which has no summary rows and may name nobody. */
  isOwnExport: boolean;
  mapping: ColumnMapping;
}

const AMOUNT_FIELDS = ['amount', 'payableAmount', 'remaining', 'paid'] as const;
const DATE_FIELDS = ['startedAt', 'promisedDate', 'paidAt'] as const;

/** Includes the "$ -" that the accounting format shows for zero. */
const PLACEHOLDER = /^(?:\p{Sc}?\s*[-–—]+|\?+|n\/?a|none|null|nil|tbd|tbc)$/iu;

const DAY_FIRST_HEADER = /[\s(]dd?[/.-]mm?\b/i;
const MONTH_FIRST_HEADER = /[\s(]mm?[/.-]dd?\b/i;

/** Also splits "Amount/EUR" and "Amount€", but not the signs "S/" and "US$". */
const HEADER_WORD_SEPARATOR = /[\s()[\]_:-]+|\/(?=\p{L})|(?<=\p{Ll})(?=\p{Sc})/u;

/** "Top" and "all" are words, although TOP and ALL are currency codes. */
const NON_CURRENCY_WORD = /^(?:[A-Z][a-z]{2}|all)$/;

const EMPTY_ROW = Object.fromEntries(IMPORT_FIELDS.map((field) => [field, ''])) as SheetRow;

function isOwnExport({ headers }: Layout): boolean {
  return EXPORT_COLUMNS.every((column) => headers.includes(column));
}

export function buildSheetRow(
  { cells }: TableRow,
  { mapping, otherCurrencyColumns }: SheetFormat,
): SheetRow {
  const row = { ...EMPTY_ROW };
  mapping.forEach((field, index) => {
    const cell = cells[index];
    if (!field || !cell) return;
    const isText = field === 'personName' || field === 'title';
    if (isText || !PLACEHOLDER.test(cell)) row[field] = cell;
  });
  if (row.amount || row.payableAmount || row.remaining) return row;

  for (const { index, currency } of otherCurrencyColumns) {
    const amount = cells[index];
    if (amount && !PLACEHOLDER.test(amount)) return { ...row, amount, currency };
  }
  return row;
}

function getDistinctCells(
  { dataRows }: Layout,
  mapping: ColumnMapping,
  fields: readonly ImportField[],
): string[] {
  const columnIndexes = fields
    .map((field) => mapping.indexOf(field))
    .filter((index) => index !== -1);
  const cells = columnIndexes.flatMap((index) => dataRows.map((row) => row.cells[index] ?? ''));
  return [...new Set(cells)];
}

export function findAmbiguousDate(
  layout: Layout,
  mapping: ColumnMapping,
  readers: CellReaders,
  { referenceDate }: ImportContext,
): AmbiguousDate | null {
  const cells = getDistinctCells(layout, mapping, DATE_FIELDS);
  const value = cells.find((cell) => isAmbiguousDate(readers.readDate(cell)));
  if (value === undefined) return null;
  const date = readers.readDate(value);
  const dayFirst = resolveDateCell(date, 'dayFirst', () => referenceDate);
  const monthFirst = resolveDateCell(date, 'monthFirst', () => referenceDate);
  return dayFirst && monthFirst ? { value, dayFirst, monthFirst } : null;
}

/** From the dates themselves, or else from a header such as "Date (dd/mm/yyyy)". */
export function detectSheetDateOrder(
  layout: Layout,
  mapping: ColumnMapping,
  readers: CellReaders,
): DateOrder | null {
  const cells = getDistinctCells(layout, mapping, DATE_FIELDS);
  const order = detectDateOrder(cells.map(readers.readDate));
  if (order) return order;
  if (layout.headers.some((header) => DAY_FIRST_HEADER.test(header))) return 'dayFirst';
  return layout.headers.some((header) => MONTH_FIRST_HEADER.test(header)) ? 'monthFirst' : null;
}

function findHeaderCurrencies(header: string, readers: CellReaders): CurrencyCode[] {
  const words = header.split(HEADER_WORD_SEPARATOR).filter((word) => !NON_CURRENCY_WORD.test(word));
  return words.map(readers.readCurrencies).findLast((codes) => codes.length > 0) ?? [];
}

export function detectSheetFormat(
  layout: Layout,
  mapping: ColumnMapping,
  readers: CellReaders,
): Omit<SheetFormat, 'dateOrder' | 'locale'> {
  const getHeader = (field: ImportField): string => layout.headers[mapping.indexOf(field)] ?? '';
  const amounts = getDistinctCells(layout, mapping, AMOUNT_FIELDS).map(readers.readAmount);
  const ownSeparator = isOwnExport(layout) ? '.' : null;
  const headerCurrencies = AMOUNT_FIELDS.flatMap((name) =>
    findHeaderCurrencies(getHeader(name), readers),
  );
  const otherCurrencyColumns = findOtherAmountColumns(layout, mapping).flatMap((index) => {
    const [currency] = findHeaderCurrencies(layout.headers[index] ?? '', readers);
    return currency && !headerCurrencies.includes(currency) ? [{ index, currency }] : [];
  });
  return {
    decimalSeparator: detectDecimalSeparator(amounts) ?? ownSeparator,
    headerCurrencies,
    otherCurrencyColumns,
    titleHeader: getHeader('title'),
    isOwnExport: isOwnExport(layout),
    mapping,
  };
}
