import type { CellReaders } from '../cells/cellReaders';
import { getRegionDateOrder } from '../cells/dateCell';
import {
  MAX_IMPORT_ROW_COUNT,
  type ImportChoices,
  type ImportContext,
  type ImportedItem,
  type ImportResult,
  type RowError,
} from '../importResult';
import type { TableRow } from '../readTable';
import { buildFailure, isFailure, rejectFile, type RowFailure } from '../importErrors';
import {
  detectColumnMapping,
  getSampleCells,
  isMappingComplete,
  type Layout,
} from './columnMapping';
import { detectLayout } from './detectLayout';
import { isRepeatedHeader, isSummaryRow, isUnusedRow } from './nonDebtRows';
import { readRowItem } from './readRowItem';
import type { RowContext } from './readRowMoney';
import {
  buildSheetRow,
  detectSheetDateOrder,
  detectSheetFormat,
  findAmbiguousDate,
} from './sheetFormat';

/** Returns `null` for a row that holds no debt. */
function readRow(
  tableRow: TableRow,
  previousName: string | null,
  layout: Layout,
  context: RowContext,
): ImportedItem | RowFailure | null {
  if (tableRow.hasMalformedQuotes) return buildFailure('malformed_quotes');
  if (tableRow.cells.length > layout.width) return buildFailure('too_many_cells');
  const row = buildSheetRow(tableRow, context.format);
  if (isUnusedRow(row) || isRepeatedHeader(tableRow, layout)) return null;
  if (isSummaryRow(tableRow, row, previousName, context)) return null;
  return readRowItem(row, context);
}

function readRows(layout: Layout, context: RowContext): Omit<ImportResult, 'source'> {
  const items: ImportedItem[] = [];
  const errors: RowError[] = [];
  for (const row of layout.dataRows) {
    const result = readRow(row, items.at(-1)?.personName ?? null, layout, context);
    if (isFailure(result)) errors.push({ rowNumber: row.rowNumber, ...result });
    else if (result) items.push(result);
  }
  return { items, errors };
}

/** Reads a table with one item per row: the app's own export, or a person's spreadsheet. */
export function parseSpreadsheet(
  rows: readonly TableRow[],
  context: ImportContext,
  choices: ImportChoices,
  readers: CellReaders,
): ImportResult {
  const layout = detectLayout(rows, readers);
  if (layout.dataRows.length === 0) return rejectFile('no_rows');
  if (layout.dataRows.length > MAX_IMPORT_ROW_COUNT) return rejectFile('too_many_rows');

  const mapping = choices.columnMapping ?? detectColumnMapping(layout, readers);
  const columns = layout.headers.map((header, index) => ({
    header,
    sampleValue: getSampleCells(layout, index)[0] ?? '',
    field: mapping[index] ?? null,
  }));
  const isReadable = choices.columnMapping
    ? mapping.some(
        (field) => field === 'personName' || field === 'creditorName' || field === 'title',
      )
    : isMappingComplete(layout, mapping, readers);
  if (!isReadable) {
    const source = { type: 'spreadsheet', columns, ambiguousDate: null } as const;
    return { ...rejectFile('unrecognized_columns'), source };
  }

  const detectedDateOrder = detectSheetDateOrder(layout, mapping, readers);
  const format = {
    ...detectSheetFormat(layout, mapping, readers),
    dateOrder: detectedDateOrder ?? choices.dateOrder ?? getRegionDateOrder(context.region),
    locale: context.locale,
  };
  const ambiguousDate = detectedDateOrder
    ? null
    : findAmbiguousDate(layout, mapping, readers, context);
  return {
    ...readRows(layout, { ...context, format, readers }),
    source: { type: 'spreadsheet', columns, ambiguousDate },
  };
}
