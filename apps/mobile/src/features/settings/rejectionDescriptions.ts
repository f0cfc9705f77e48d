import type { Dataset, Mutation, RejectionReason } from '@iou/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Formatter } from '../../i18n/formatter';

export const MUTATION_LABELS: Record<Mutation['type'], MessageDescriptor> = {
  putItem: msg`New item`,
  updateItem: msg`Edit to an item`,
  deleteItem: msg`Item deletion`,
  putEvent: msg`Timeline entry`,
  putPayment: msg`Payment`,
  putAmountIncrease: msg`Added amount`,
  revokePaybackLink: msg`Closing a payback link`,
  deleteAttachment: msg`Photo deletion`,
  putWorkspace: msg`Workspace`,
  deleteWorkspace: msg`Workspace deletion`,
  updateProfile: msg`Change to your settings`,
};

export const REASON_DESCRIPTIONS: Record<RejectionReason, MessageDescriptor> = {
  invalid_mutation: msg`The server couldn’t read it. Update the app and enter it again.`,
  unknown_item: msg`The item isn’t in your account.`,
  currency_mismatch: msg`The item’s currency was changed on another device. Enter it again.`,
  currency_locked: msg`A payment was logged on another device, so the currency can’t change.`,
  personal_workspace: msg`The Personal workspace can’t be changed.`,
  limit_exceeded: msg`Your account has reached its storage limit.`,
};

function getItemId(mutation: Mutation): string | null {
  if (mutation.type === 'putEvent') return mutation.event.itemId;
  if (mutation.type === 'putPayment') return mutation.payment.itemId;
  if (mutation.type === 'putAmountIncrease') return mutation.amountIncrease.itemId;
  return 'itemId' in mutation ? mutation.itemId : null;
}

/** The names and the amount with which the user can recognize `mutation` and enter it again. */
export function getMutationDetails(
  mutation: Mutation,
  dataset: Dataset,
  { formatMoney, isolateText }: Formatter,
): string[] {
  if (mutation.type === 'putWorkspace') return [isolateText(mutation.workspace.name)];
  const item =
    mutation.type === 'putItem' ? mutation.item : dataset.items.get(getItemId(mutation) ?? '');
  const names = item ? [item.personName, item.title].filter(Boolean).map(isolateText) : [];
  if (mutation.type === 'putPayment') return [formatMoney(mutation.payment), ...names];
  if (mutation.type === 'putAmountIncrease')
    return [formatMoney(mutation.amountIncrease), ...names];
  return names;
}
