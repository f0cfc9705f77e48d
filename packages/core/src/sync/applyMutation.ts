import type { Mutation, MutationOfType, Tombstone } from '../contracts';
import type { Item } from '../items/item';
import { mergeProfile, mergeWorkspace } from './accountMerge';
import { applyChanges } from './applyChanges';
import type { Dataset } from './dataset';
import {
  deactivateLinks,
  hasCurrencyMismatch,
  insertItem,
  mergeAppendOnlyRecord,
  mergeItem,
  mergeItemRecord,
} from './itemMerge';
import { acceptMutation, rejectMutation, type MutationOutcome } from './mutationOutcome';

type StoredItemMutation = MutationOfType<
  | 'updateItem'
  | 'putEvent'
  | 'putPayment'
  | 'putAmountIncrease'
  | 'revokePaybackLink'
  | 'deleteAttachment'
>;

/** The id of the item, workspace or profile that `mutation` reads and writes. */
export function getMutationTargetId(mutation: Mutation, userId: string): string {
  switch (mutation.type) {
    case 'putItem':
      return mutation.item.id;
    case 'putEvent':
      return mutation.event.itemId;
    case 'putPayment':
      return mutation.payment.itemId;
    case 'putAmountIncrease':
      return mutation.amountIncrease.itemId;
    case 'putWorkspace':
      return mutation.workspace.id;
    case 'deleteWorkspace':
      return mutation.workspaceId;
    case 'updateProfile':
      return userId;
    default:
      return mutation.itemId;
  }
}

function deleteRecord(dataset: Dataset, tombstone: Tombstone): MutationOutcome {
  if (tombstone.id === dataset.userId) return rejectMutation('personal_workspace');
  if (dataset.tombstones.has(tombstone.id)) return acceptMutation();
  return acceptMutation({ type: 'tombstone', record: tombstone });
}

function evaluateOnItem(
  dataset: Dataset,
  item: Item,
  mutation: StoredItemMutation,
): MutationOutcome {
  switch (mutation.type) {
    case 'updateItem':
      return mergeItem(item, mutation.fields, () => mutation.updatedAt);
    case 'putEvent':
      return mergeAppendOnlyRecord(item.events, { type: 'event', record: mutation.event });
    case 'putPayment': {
      const record = mutation.payment;
      if (hasCurrencyMismatch(item, record)) return rejectMutation('currency_mismatch');
      return mergeAppendOnlyRecord(item.payments, { type: 'payment', record });
    }
    case 'putAmountIncrease': {
      const record = mutation.amountIncrease;
      if (hasCurrencyMismatch(item, record)) return rejectMutation('currency_mismatch');
      return mergeAppendOnlyRecord(item.amountIncreases, { type: 'amountIncrease', record });
    }
    case 'revokePaybackLink':
      return acceptMutation(
        ...deactivateLinks(item.paybackLinks.filter(({ id }) => id === mutation.linkId)),
      );
    case 'deleteAttachment':
      return deleteRecord(dataset, {
        id: mutation.attachmentId,
        recordType: 'attachment',
        parentId: item.id,
      });
  }
}

function evaluateMutation(dataset: Dataset, mutation: Mutation): MutationOutcome {
  const targetId = getMutationTargetId(mutation, dataset.userId);
  // A deletion wins over every other write.
  if (dataset.tombstones.has(targetId)) return acceptMutation();

  const item = dataset.items.get(targetId);
  switch (mutation.type) {
    case 'putItem':
      return item ? mergeItemRecord(item, mutation.item) : insertItem(dataset, mutation.item);
    case 'deleteItem':
      return deleteRecord(dataset, { id: targetId, recordType: 'item', parentId: targetId });
    case 'putWorkspace':
      return mergeWorkspace(dataset, mutation.workspace);
    case 'deleteWorkspace':
      return deleteRecord(dataset, { id: targetId, recordType: 'workspace', parentId: targetId });
    case 'updateProfile':
      return mergeProfile(dataset, mutation);
    default:
      return item ? evaluateOnItem(dataset, item, mutation) : rejectMutation('unknown_item');
  }
}

/** The merge rule of both the device and the server. Mutates `dataset` when it accepts. */
export function applyMutation(dataset: Dataset, mutation: Mutation): MutationOutcome {
  const outcome = evaluateMutation(dataset, mutation);
  if (outcome.isAccepted) applyChanges(dataset, outcome.changes);
  return outcome;
}
