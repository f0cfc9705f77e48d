import { isDateCell, isNumberCell, type CellReaders } from '../cells/cellReaders';
import { LEADING_ROW_COUNT, type TableRow } from '../readTable';
import { mapHeaders, type Layout } from './columnMapping';

function hasValueCell({ cells }: TableRow, readers: CellReaders): boolean {
  return cells.some((cell) => isDateCell(cell, readers) || isNumberCell(cell, readers));
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/**
 * The row with the most known headers. Without one, the last row of several cells above the first
 * amount or date. Returns `undefined` for a file without a header.
 */
function findHeaderRow(rows: readonly TableRow[], readers: CellReaders): TableRow | undefined {
  const leadingRows = rows.slice(0, LEADING_ROW_COUNT);
  const fieldCounts = leadingRows.map((row) =>
    hasValueCell(row, readers) ? 0 : mapHeaders(row.cells).filter(Boolean).length,
  );
  const maxFieldCount = Math.max(...fieldCounts);
  if (maxFieldCount >= 2) return rows[fieldCounts.indexOf(maxFieldCount)];

  const firstValueIndex = leadingRows.findIndex((row) => hasValueCell(row, readers));
  const hasSeveralCells = (row: TableRow): boolean => countFilledCells(row) > 1;
  if (firstValueIndex === -1) return leadingRows.find(hasSeveralCells);
  return leadingRows.slice(0, firstValueIndex).findLast(hasSeveralCells);
}

export function detectLayout(rows: readonly TableRow[], readers: CellReaders): Layout {
  const headerRow = findHeaderRow(rows, readers);
  const longestRowLength = rows.reduce((length, { cells }) => Math.max(length, cells.length), 0);
  const width = headerRow?.width ?? longestRowLength;
  const columnCount = Math.min(width, longestRowLength);
  return {
    headers: Array.from({ length: columnCount }, (_, index) => headerRow?.cells[index] ?? ''),
    width,
    dataRows: rows.slice(headerRow ? rows.indexOf(headerRow) + 1 : 0),
  };
}
