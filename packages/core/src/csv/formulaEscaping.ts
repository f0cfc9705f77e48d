/**
 * A spreadsheet whose list separator is not a comma starts a new cell after a semicolon, a tab or
 * a line break, so those positions count as the start of a cell too.
 */
const FORMULA_START = /(^|[;\t\r\n])(?=['" ]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START = /(^|[;\t\r\n])'(?=['" ]*[=+\-@＝＋－＠])/g;

/** Inserts an apostrophe wherever a spreadsheet could start to evaluate `text` as a formula. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

/** The inverse of `escapeFormulas`. */
export function unescapeFormulas(text: string): string {
  return text.includes("'") ? text.replace(ESCAPED_FORMULA_START, '$1') : text;
}
