import type { Direction } from '../../contracts';
import { getPersonKey } from '../../people';
import { getFirstName } from '../../text';
import { buildFailure, type RowFailure } from '../importErrors';
import type { RowContext } from './readRowMoney';
import type { SheetRow } from './sheetFormat';
import { matchDirection, matchNameWord } from './valueWords';

interface RowParty {
  personName: string;
  /** `null` when only the amount's sign can tell. */
  direction: Direction | null;
}

function isOwnerName(name: string, { ownerName, readers }: RowContext): boolean {
  const ownerKeys = [ownerName, getFirstName(ownerName)].map(getPersonKey);
  const isPronoun = matchNameWord(readers.readWordKey(name))?.value === 'owner';
  return isPronoun || ownerKeys.includes(getPersonKey(name));
}

/** Reads who the other person is, and which of the two owes. */
export function readRowParty(row: SheetRow, context: RowContext): RowParty | RowFailure {
  const { personName, creditorName } = row;
  if (creditorName !== '' && !isOwnerName(creditorName, context)) {
    const isOwnerDebtor = personName === '' || isOwnerName(personName, context);
    if (!isOwnerDebtor) return buildFailure('owner_not_involved', personName);
    return { personName: creditorName, direction: 'payable' };
  }

  // A column named "Type" holds a direction as often as a kind.
  const cell = row.direction || row.kind;
  const direction = cell && matchDirection(context.readers.readWordKey(cell))?.value;
  if (row.direction !== '' && !direction) return buildFailure('unknown_direction', row.direction);
  return { personName, direction: direction || null };
}
