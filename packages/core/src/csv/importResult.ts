import type { CalendarDate } from '../calendar';
import type { Direction, ItemKind, ItemStatus, Resolution } from '../contracts';
import type { CurrencyCode } from '../money';
import type { QuickAddContext } from '../quickAdd';

export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;

export const IMPORT_FIELDS = [
  'personName',
  'title',
  'amount',
  'currency',
  'startedAt',
  'promisedDate',
  'paid',
  'remaining',
  'paidAt',
  'status',
  'direction',
  'payableAmount',
  'creditorName',
  'kind',
  'contact',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column, by column index. `null` ignores the column. */
export type ColumnMapping = readonly (ImportField | null)[];

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ImportContext extends QuickAddContext {
  /** Identifies the owner among the people that a file names. */
  ownerName: string;
}

/** The user's answers to what a file leaves open. Each replaces the detected value. */
export interface ImportChoices {
  columnMapping?: ColumnMapping;
  dateOrder?: DateOrder;
  ownerMemberIndex?: number;
}

export interface ImportedItem {
  kind: ItemKind;
  direction: Direction;
  title: string;
  personName: string | null;
  /** The total before payments. */
  amountMinorUnits: number | null;
  remainingMinorUnits: number | null;
  currency: CurrencyCode | null;
  startedAt: CalendarDate | null;
  promisedDate: CalendarDate | null;
  paidAt: CalendarDate | null;
  status: ItemStatus;
  resolution: Resolution | null;
  contact: string | null;
  notes: string | null;
}

export type FileErrorCause =
  | 'file_too_large'
  | 'too_many_rows'
  | 'too_many_columns'
  | 'not_utf8_text'
  | 'no_rows'
  | 'unrecognized_columns'
  | 'unknown_owner';

export type RowErrorCause =
  | 'malformed_quotes'
  | 'too_many_cells'
  | 'missing_person'
  | 'missing_amount'
  | 'invalid_amount'
  | 'inconsistent_amounts'
  | 'unknown_currency'
  | 'conflicting_currencies'
  | 'invalid_date'
  | 'unknown_direction'
  | 'owner_not_involved'
  | 'total_mismatch';

export interface FileError {
  rowNumber: null;
  cause: FileErrorCause;
}

export interface RowError {
  /** Starts at 1 and counts blank rows, as a spreadsheet does. */
  rowNumber: number;
  cause: RowErrorCause;
  /** The text of the cell at fault. */
  value: string;
}

export type ImportError = FileError | RowError;

export interface ImportColumn {
  header: string;
  sampleValue: string;
  field: ImportField | null;
}

/** A date such as 03/04/2026, in a file where no other date shows the order. */
export interface AmbiguousDate extends Record<DateOrder, CalendarDate> {
  value: string;
}

export interface SpreadsheetSource {
  type: 'spreadsheet';
  columns: ImportColumn[];
  /** Until `dateOrder` is chosen, the items follow the order of the region. */
  ambiguousDate: AmbiguousDate | null;
}

export interface SplitwiseSource {
  type: 'splitwise';
  memberNames: string[];
  ownerMemberIndex: number | null;
}

export interface ImportResult {
  items: ImportedItem[];
  errors: ImportError[];
  /** `null` when the whole file is rejected. */
  source: SpreadsheetSource | SplitwiseSource | null;
}
