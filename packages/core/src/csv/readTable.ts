import Papa from 'papaparse';
import { removeBidiControls } from '../text';
import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type FileErrorCause,
} from './importResult';

export interface TableRow {
  rowNumber: number;
  /** Trimmed, and without the blank cells at the end. */
  cells: string[];
  /** The number of cells in the file, blank ones included. */
  width: number;
  hasMalformedQuotes: boolean;
}

/** The header is searched among this many leading rows. */
export const LEADING_ROW_COUNT = 30;

/** Blank rows do not count towards the row limit, so their number has its own. */
const MAX_ROW_NUMBER = 100_000;

/** Among equals the first wins. The comma is last, because it also occurs in text and amounts. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const QUOTED_TEXT = /"[^"]*"/g;
const DECIMAL_COMMA = /\d,\d/g;

/** What a UTF-8 decoder leaves of a binary file or of another encoding. */
const UNDECODED_CHARACTER = /[\0\ufffd]/;

/**
 * Takes the delimiter that occurs in the most lines, outside quotes. Papa Parse's own guess takes
 * the most regular rows, which fails under a title row and between decimal commas.
 */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH).replace(QUOTED_TEXT, '');
  const lines = sample.replace(DECIMAL_COMMA, '').split('\n');
  const lineCounts = DELIMITERS.map(
    (delimiter) => lines.filter((line) => line.includes(delimiter)).length,
  );
  const delimiter = DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))] ?? ',';
  // A quote opens a cell only right after the delimiter, so in `"a", "b"` the space belongs to it.
  const isAlwaysSpaced = sample.split(delimiter).length === sample.split(`${delimiter} `).length;
  return isAlwaysSpaced && text.includes(`${delimiter} "`) ? `${delimiter} ` : delimiter;
}

function trimCells(rawCells: readonly string[]): string[] {
  const cells = rawCells.map((cell) => cell.trim());
  while (cells.at(-1) === '') cells.pop();
  return cells;
}

/** Returns the non-blank rows of a CSV file, or the reason for rejecting it. */
export function readTable(fileText: string): TableRow[] | FileErrorCause {
  if (fileText.length > MAX_IMPORT_BYTE_COUNT) return 'file_too_large';
  if (UNDECODED_CHARACTER.test(fileText)) return 'not_utf8_text';

  const text = removeBidiControls(fileText).replace(/\r\n?/g, '\n');
  const rows: TableRow[] = [];
  let rowNumber = 0;
  const hasTooManyRows = (): boolean =>
    rows.length > MAX_IMPORT_ROW_COUNT + LEADING_ROW_COUNT || rowNumber > MAX_ROW_NUMBER;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = trimCells(data);
      if (cells.length > 0) {
        rows.push({ rowNumber, cells, width: data.length, hasMalformedQuotes: errors.length > 0 });
      }
      if (hasTooManyRows()) parser.abort();
    },
  });

  if (hasTooManyRows()) return 'too_many_rows';
  if (rows.length === 0) return 'no_rows';
  if (rows.some(({ cells }) => cells.length > MAX_IMPORT_COLUMN_COUNT)) return 'too_many_columns';
  return rows;
}
