export interface MemberDebt {
  memberIndex: number;
  /** Positive when the member owes the owner. */
  amountMinorUnits: number;
}

/**
 * A group export holds each member's net, not who owes whom. This settles the owner's net against
 * the largest opposite nets, which gives the fewest debts. They sum exactly to the owner's net.
 */
export function proposeDebts(nets: readonly number[], ownerMemberIndex: number): MemberDebt[] {
  const ownerNet = nets[ownerMemberIndex] ?? 0;
  const sign = Math.sign(ownerNet);
  const counterparties = nets
    .map((net, memberIndex) => ({ memberIndex, capacity: -sign * net }))
    .filter(({ capacity }) => capacity > 0)
    .sort((first, second) => second.capacity - first.capacity);

  const debts: MemberDebt[] = [];
  let unassignedMinorUnits = Math.abs(ownerNet);
  for (const [index, { memberIndex, capacity }] of counterparties.entries()) {
    if (unassignedMinorUnits === 0) break;
    // The last one absorbs what rounding left over.
    const isLast = index === counterparties.length - 1;
    const minorUnits = isLast ? unassignedMinorUnits : Math.min(capacity, unassignedMinorUnits);
    debts.push({ memberIndex, amountMinorUnits: sign * minorUnits });
    unassignedMinorUnits -= minorUnits;
  }
  return debts;
}
