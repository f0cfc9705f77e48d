import { createCellReaders } from './cells/cellReaders';
import { rejectFile } from './importErrors';
import type { ImportChoices, ImportContext, ImportResult } from './importResult';
import { readTable } from './readTable';
import { parseSplitwise } from './splitwise/parseSplitwise';
import { detectSplitwiseTable } from './splitwise/splitwiseTable';
import { parseSpreadsheet } from './spreadsheet/parseSpreadsheet';

/** Reads the app's own CSV export, a person's spreadsheet or a Splitwise export. */
export function parseImportFile(
  text: string,
  context: ImportContext,
  choices: ImportChoices = {},
): ImportResult {
  const rows = readTable(text);
  if (typeof rows === 'string') return rejectFile(rows);

  const readers = createCellReaders(context);
  const splitwiseTable = detectSplitwiseTable(rows, readers);
  return splitwiseTable
    ? parseSplitwise(splitwiseTable, context, choices, readers)
    : parseSpreadsheet(rows, context, choices, readers);
}
