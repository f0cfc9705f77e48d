import type { CurrencyCode } from '../../money';
import type { CellReaders } from '../cells/cellReaders';
import { buildFailure, isFailure, type RowFailure } from '../importErrors';
import type { RowError } from '../importResult';
import type { TableRow } from '../readTable';
import { readMemberNets, type SplitwiseTable } from './splitwiseTable';

export interface CurrencyBalance {
  currency: CurrencyCode;
  /** One per member, in thousandths. */
  nets: number[];
  /** The date cells of the rows that changed the owner's balance. */
  dateCells: string[];
}

interface CurrencyRows {
  sums: number[];
  dateCells: string[];
  total: { rowNumber: number; nets: number[] } | null;
  hasUnreadableRow: boolean;
}

function readNets(
  row: TableRow,
  table: SplitwiseTable,
  readers: CellReaders,
): number[] | RowFailure {
  if (row.hasMalformedQuotes) return buildFailure('malformed_quotes');
  if (row.cells.length > table.header.width) return buildFailure('too_many_cells');
  const nets = readMemberNets(row, table, readers);
  const invalidColumnIndex = table.memberIndexes[nets.indexOf(null)];
  if (invalidColumnIndex === undefined) return nets.filter((net) => net !== null);
  return buildFailure('invalid_amount', row.cells[invalidColumnIndex]);
}

/** False for a note, a repeated header, or a sum that a user added across currencies. */
function isExportedRow({ cells, hasMalformedQuotes }: TableRow, table: SplitwiseTable): boolean {
  const currencyCell = cells[table.currencyIndex];
  if (currencyCell === table.header.cells[table.currencyIndex]) return false;
  return Boolean(currencyCell) || Boolean(cells[table.costIndex]) || hasMalformedQuotes;
}

/**
 * Each currency's total row is its balance. Without one the rows are summed, unless one of them
 * is unreadable, because the sum would then be wrong.
 */
export function readBalances(
  table: SplitwiseTable,
  ownerMemberIndex: number,
  readers: CellReaders,
): { balances: CurrencyBalance[]; errors: RowError[] } {
  const rowsByCurrency = new Map<CurrencyCode, CurrencyRows>();
  const errors: RowError[] = [];
  let hasRowWithoutCurrency = false;

  for (const row of table.dataRows.filter((dataRow) => isExportedRow(dataRow, table))) {
    const { cells, rowNumber } = row;
    const nets = readNets(row, table, readers);
    const currencyCell = cells[table.currencyIndex] ?? '';
    const [currency] = readers.readCurrencies(currencyCell);
    if (currency === undefined) {
      const failure = isFailure(nets) ? nets : buildFailure('unknown_currency', currencyCell);
      errors.push({ rowNumber, ...failure });
      // A code outside ISO 4217, such as BTC, cannot belong to the sum of another currency.
      hasRowWithoutCurrency ||= !/^[A-Z]{3}$/.test(currencyCell);
      continue;
    }

    const group = rowsByCurrency.get(currency) ?? {
      sums: [],
      dateCells: [],
      total: null,
      hasUnreadableRow: false,
    };
    rowsByCurrency.set(currency, group);
    if (isFailure(nets)) {
      errors.push({ rowNumber, ...nets });
      group.hasUnreadableRow = true;
    } else if (!cells[table.costIndex]) {
      group.total = { rowNumber, nets };
    } else {
      group.sums = nets.map((net, index) => net + (group.sums[index] ?? 0));
      if (nets[ownerMemberIndex] !== 0) group.dateCells.push(cells[table.dateIndex] ?? '');
    }
  }

  const balances: CurrencyBalance[] = [];
  for (const [currency, { sums, dateCells, total, hasUnreadableRow }] of rowsByCurrency) {
    const isSumComplete = !hasUnreadableRow && !hasRowWithoutCurrency;
    if (total && isSumComplete && total.nets.some((net, index) => net !== (sums[index] ?? 0))) {
      errors.push({ rowNumber: total.rowNumber, ...buildFailure('total_mismatch', currency) });
    }
    if (total ?? isSumComplete) balances.push({ currency, nets: total?.nets ?? sums, dateCells });
  }
  return { balances, errors };
}
