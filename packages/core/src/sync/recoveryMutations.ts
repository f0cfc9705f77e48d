import {
  PROFILE_FIELD_GROUPS,
  type Mutation,
  type Profile,
  type ProfileFields,
  type Tombstone,
} from '../contracts';
import { toItemRecord, type Item } from '../items/item';
import type { Dataset } from './dataset';
import { getGroupUpdatedAt, pickFields } from './fieldMerge';

function rebuildProfile(profile: Profile): Mutation[] {
  return Object.entries(PROFILE_FIELD_GROUPS).map(([groupName, fieldNames]) => ({
    type: 'updateProfile',
    fields: pickFields<ProfileFields>(profile, fieldNames),
    updatedAt: getGroupUpdatedAt(profile, groupName),
  }));
}

function rebuildLedger(item: Item, isVoided: boolean): Mutation[] {
  const payments = item.payments.filter(({ voidedAt }) => (voidedAt !== null) === isVoided);
  const increases = item.amountIncreases.filter(({ voidedAt }) => (voidedAt !== null) === isVoided);
  return [
    ...payments.map((payment): Mutation => ({ type: 'putPayment', payment })),
    ...increases.map((amountIncrease): Mutation => ({ type: 'putAmountIncrease', amountIncrease })),
  ];
}

function rebuildAmountEdit(item: Item): Mutation[] {
  const { amountMinorUnits, currency } = item;
  const updatedAt = item.groupUpdatedAt.amount;
  if (updatedAt === undefined) return [];
  return [
    { type: 'updateItem', itemId: item.id, fields: { amountMinorUnits, currency }, updatedAt },
  ];
}

/** The voids unlock the currency for the amount edit, which the unvoided entries must match. */
function rebuildItem(item: Item): Mutation[] {
  return [
    { type: 'putItem', item: toItemRecord(item) },
    ...rebuildLedger(item, true),
    ...rebuildAmountEdit(item),
    ...rebuildLedger(item, false),
    ...item.events.map((event): Mutation => ({ type: 'putEvent', event })),
    ...item.paybackLinks
      .filter((link) => !link.isActive)
      .map((link): Mutation => ({ type: 'revokePaybackLink', itemId: item.id, linkId: link.id })),
  ];
}

function rebuildDeletion({ id, recordType, parentId }: Tombstone): Mutation {
  switch (recordType) {
    case 'item':
      return { type: 'deleteItem', itemId: id };
    case 'workspace':
      return { type: 'deleteWorkspace', workspaceId: id };
    case 'attachment':
      return { type: 'deleteAttachment', itemId: parentId, attachmentId: id };
  }
}

/** Rewrites `dataset`, with its original timestamps, to a server restored from an older backup. */
export function buildRecoveryMutations(dataset: Dataset): Mutation[] {
  return [
    ...(dataset.profile ? rebuildProfile(dataset.profile) : []),
    ...[...dataset.workspaces.values()]
      .filter((workspace) => !workspace.isPersonal)
      .map((workspace): Mutation => ({ type: 'putWorkspace', workspace })),
    ...[...dataset.items.values()].flatMap(rebuildItem),
    ...[...dataset.tombstones.values()].map(rebuildDeletion),
  ];
}
