import type { CurrencyCode } from '../../money';
import { getCellMinorUnits } from '../cells/amountCell';
import type { CellReaders } from '../cells/cellReaders';
import type { ImportContext } from '../importResult';
import { buildFailure, isFailure, type RowFailure } from '../importErrors';
import type { SheetFormat, SheetRow } from './sheetFormat';

export interface RowContext extends ImportContext {
  format: SheetFormat;
  readers: CellReaders;
}

export interface RowMoney {
  currency: CurrencyCode;
  totalMinorUnits: number;
  /** `null` when the row states neither a payment nor a remaining amount. */
  remainingMinorUnits: number | null;
  /** Whether the sign or the column of the amount says that the owner owes it. */
  isPayable: boolean;
}

/** The currency on which the currency cell and the signs beside the amounts agree. */
function readCurrency(
  currencyCell: string,
  amountCells: readonly string[],
  { readers, format, defaultCurrency }: RowContext,
): CurrencyCode | RowFailure {
  let candidates = currencyCell === '' ? null : readers.readCurrencies(currencyCell);
  if (candidates?.length === 0) return buildFailure('unknown_currency', currencyCell);

  for (const cell of amountCells) {
    const currencyText = readers.readAmount(cell)?.currencyText;
    if (!currencyText) continue;
    const codes = readers.readCurrencies(currencyText);
    if (codes.length === 0) return buildFailure('invalid_amount', cell);
    candidates = candidates?.filter((code) => codes.includes(code)) ?? codes;
    if (candidates.length === 0) return buildFailure('conflicting_currencies', cell);
  }
  const headerCurrency = format.headerCurrencies.find((code) => candidates?.includes(code) ?? true);
  return headerCurrency ?? candidates?.[0] ?? defaultCurrency;
}

/** Returns `null` for a blank cell. */
function readMinorUnits(
  cell: string,
  currency: CurrencyCode,
  { readers, format }: RowContext,
): number | null | RowFailure {
  if (cell === '') return null;
  const amount = readers.readAmount(cell);
  const minorUnits = amount && getCellMinorUnits(amount, currency, format);
  return minorUnits ?? buildFailure('invalid_amount', cell);
}

/** Returns `null` for a row without an amount. `row.paid` must be an amount or blank. */
export function readRowMoney(row: SheetRow, context: RowContext): RowMoney | null | RowFailure {
  if (row.amount === '' && row.payableAmount === '' && row.remaining === '') return null;
  const cells = [row.amount, row.payableAmount, row.remaining, row.paid];
  const currency = readCurrency(row.currency, cells, context);
  if (isFailure(currency)) return currency;

  const values = cells.map((cell) => readMinorUnits(cell, currency, context));
  const failure = values.find(isFailure);
  if (failure) return failure;
  const [amount = null, payableAmount = null, remaining = null, paid = null] = values.map(
    (value) => (isFailure(value) ? null : value),
  );

  const paidMinorUnits = Math.abs(paid ?? 0);
  const hasTotal = amount !== null || payableAmount !== null;
  const signedMinorUnits = hasTotal
    ? (amount ?? 0) - Math.abs(payableAmount ?? 0)
    : (remaining ?? 0);
  const totalMinorUnits = Math.abs(signedMinorUnits) + (hasTotal ? 0 : paidMinorUnits);
  if (totalMinorUnits === 0) return buildFailure('missing_amount');

  const unpaidMinorUnits = paid === null ? null : totalMinorUnits - paidMinorUnits;
  const remainingMinorUnits = remaining === null ? unpaidMinorUnits : Math.abs(remaining);
  if (remainingMinorUnits !== null) {
    const isInRange = remainingMinorUnits >= 0 && remainingMinorUnits <= totalMinorUnits;
    const agreesWithPaid = (unpaidMinorUnits ?? remainingMinorUnits) === remainingMinorUnits;
    if (!isInRange || !agreesWithPaid) {
      return buildFailure('inconsistent_amounts', row.remaining || row.paid);
    }
  }
  return { currency, totalMinorUnits, remainingMinorUnits, isPayable: signedMinorUnits < 0 };
}
