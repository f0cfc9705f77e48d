import type { ItemFields, Mutation, MutationOfType } from '../contracts';
import type { Dataset } from '../sync/dataset';
import { pickFields } from '../sync/fieldMerge';
import { buildEventInsert, buildItemUpdate, type ActionContext } from './mutationBuilders';

export interface CompletedAction {
  mutations: readonly Mutation[];
  previousDataset: Dataset;
}

function undoItemUpdate(
  { itemId, fields }: MutationOfType<'updateItem'>,
  previousDataset: Dataset,
  dataset: Dataset,
  context: ActionContext,
): Mutation[] {
  const previousItem = previousDataset.items.get(itemId);
  const item = dataset.items.get(itemId);
  if (!previousItem || !item) return [];

  const fieldNames = Object.keys(fields) as (keyof ItemFields)[];
  const update = buildItemUpdate(item, pickFields<ItemFields>(previousItem, fieldNames), context);
  if (fields.status !== 'resolved') return [update];
  return [
    update,
    buildEventInsert(itemId, { type: 'reopened', payload: { isUndo: true } }, context),
  ];
}

/** Restores the fields that the action wrote, voids what it appended and deletes what it created. */
export function undoAction(
  { mutations, previousDataset }: CompletedAction,
  dataset: Dataset,
  context: ActionContext,
): Mutation[] {
  const voidedAt = context.now;
  return mutations.flatMap((mutation): Mutation[] => {
    switch (mutation.type) {
      case 'putItem':
        return [{ type: 'deleteItem', itemId: mutation.item.id }];
      case 'updateItem':
        return undoItemUpdate(mutation, previousDataset, dataset, context);
      case 'putEvent':
        return [{ ...mutation, event: { ...mutation.event, voidedAt } }];
      case 'putPayment':
        return [{ ...mutation, payment: { ...mutation.payment, voidedAt } }];
      case 'putAmountIncrease':
        return [{ ...mutation, amountIncrease: { ...mutation.amountIncrease, voidedAt } }];
      default:
        throw new Error(`A mutation of type "${mutation.type}" cannot be undone`);
    }
  });
}
