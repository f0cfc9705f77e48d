import type { Change, RejectionReason } from '../contracts';

export type MutationOutcome =
  { isAccepted: true; changes: Change[] } | { isAccepted: false; reason: RejectionReason };

/** No changes means that the mutation was repeated or lost to a later write. */
export function acceptMutation(...changes: Change[]): MutationOutcome {
  return { isAccepted: true, changes };
}

export function rejectMutation(reason: RejectionReason): MutationOutcome {
  return { isAccepted: false, reason };
}
