import { addDays, addMonths, type CalendarDate } from '../../calendar';
import { MAX_LENGTHS } from '../../contracts';
import { getKindName } from '../../quickAdd';
import { truncateText } from '../../text';
import { resolveDateCell } from '../cells/dateCell';
import { unescapeFormulas } from '../formulaEscaping';
import type { ImportedItem } from '../importResult';
import { buildFailure, isFailure, type RowFailure } from '../importErrors';
import { readRowMoney, type RowContext } from './readRowMoney';
import { readRowParty } from './readRowParty';
import { classifyPaidCell, readRowStatus } from './readRowStatus';
import type { SheetRow } from './sheetFormat';
import { matchKind } from './valueWords';

type RowDates = Pick<ImportedItem, 'startedAt' | 'promisedDate' | 'paidAt'>;

function readDate(
  cell: string,
  getLatestDate: () => CalendarDate,
  { readers, format }: RowContext,
): CalendarDate | null | RowFailure {
  if (cell === '') return null;
  const date = resolveDateCell(readers.readDate(cell), format.dateOrder, getLatestDate);
  return date ?? buildFailure('invalid_date', cell);
}

/** Without a year, a promised date is the first after the start, or else the nearest to today. */
function readRowDates(row: SheetRow, context: RowContext): RowDates | RowFailure {
  const { referenceDate } = context;
  const startedAt = readDate(row.startedAt, () => referenceDate, context);
  if (isFailure(startedAt)) return startedAt;
  const getLatestPromisedDate = (): CalendarDate =>
    startedAt ? addDays(addMonths(startedAt, 12), -1) : addMonths(referenceDate, 6);
  const promisedDate = readDate(row.promisedDate, getLatestPromisedDate, context);
  if (isFailure(promisedDate)) return promisedDate;
  const paidAt = readDate(row.paidAt, () => referenceDate, context);
  return isFailure(paidAt) ? paidAt : { startedAt, promisedDate, paidAt };
}

function readText(cell: string, maxLength: number): string | null {
  return cell === '' ? null : truncateText(unescapeFormulas(cell), maxLength).trim() || null;
}

/** A bare number takes its column's name: 42 under "Invoice #" becomes "Invoice #42". */
function readTitleCell(row: SheetRow, { format }: RowContext): string {
  if (row.title === '') return row.notes;
  if (format.isOwnExport || !/^\d+$/.test(row.title)) return row.title;
  return `${format.titleHeader} ${row.title}`.replace('# ', '#');
}

/** Keeps the whole text of a title that is too long, and does not repeat notes used as the title. */
function readNotesCell(row: SheetRow, titleCell: string): string {
  const isTitleTruncated = unescapeFormulas(titleCell).length > MAX_LENGTHS.title;
  const otherNotes = row.title === '' ? '' : row.notes;
  return isTitleTruncated ? `${titleCell}\n${otherNotes}` : otherNotes;
}

export function readRowItem(sheetRow: SheetRow, context: RowContext): ImportedItem | RowFailure {
  const { format, readers, locale } = context;
  const row = classifyPaidCell(sheetRow, context);
  const party = readRowParty(row, context);
  if (isFailure(party)) return party;
  const money = readRowMoney(row, context);
  if (isFailure(money)) return money;
  const dates = readRowDates(row, context);
  if (isFailure(dates)) return dates;

  // A negative amount that the person owes is a repayment or a credit, which is not a debt.
  if (party.direction === 'receivable' && money?.isPayable) {
    return buildFailure('invalid_amount', row.amount || row.payableAmount || row.remaining);
  }
  const titleCell = readTitleCell(row, context);
  const requiresPerson = format.mapping.includes('personName') && !format.isOwnExport;
  if (party.personName === '' && (requiresPerson || titleCell === '')) {
    return buildFailure('missing_person');
  }
  const expectsAmount = titleCell === '' || row.currency !== '' || row.paid !== '';
  if (!money && expectsAmount) return buildFailure('missing_amount');

  const statedKind = row.kind && matchKind(readers.readWordKey(row.kind))?.value;
  const kind = statedKind || (money ? 'money' : 'item');
  return {
    kind,
    direction: party.direction ?? (money?.isPayable ? 'payable' : 'receivable'),
    title: readText(titleCell, MAX_LENGTHS.title) ?? getKindName(kind, locale),
    personName: readText(party.personName.replace(/\s+/g, ' '), MAX_LENGTHS.personName),
    amountMinorUnits: money?.totalMinorUnits ?? null,
    currency: money?.currency ?? null,
    ...dates,
    ...readRowStatus(row, money, context),
    contact: readText(row.contact, MAX_LENGTHS.contact),
    notes: readText(readNotesCell(row, titleCell), MAX_LENGTHS.notes),
  };
}
