import { ITEM_FIELD_GROUPS, type ItemFields, type Mutation } from '../contracts';
import { pickFields } from '../sync/fieldMerge';
import { isOpen, type Item } from './item';
import {
  buildEventInsert,
  buildItemUpdate,
  estimateServerTime,
  WAITING_STATUS_FIELDS,
  type ActionContext,
} from './mutationBuilders';

/** The fields that a user enters. */
export type ItemDraft = Omit<ItemFields, keyof typeof WAITING_STATUS_FIELDS>;

export function createItem(itemId: string, draft: ItemDraft, context: ActionContext): Mutation[] {
  const item = {
    id: itemId,
    ...WAITING_STATUS_FIELDS,
    ...draft,
    createdAt: estimateServerTime(context),
    groupUpdatedAt: {},
  };
  return [{ type: 'putItem', item }];
}

/**
 * Writes only the field groups that `edits` changes, each in its own mutation, so that the
 * rejection of one group does not discard the others.
 */
export function editItem(
  item: Item,
  edits: Partial<ItemDraft>,
  context: ActionContext,
): Mutation[] {
  const editedFields: ItemFields = { ...item, ...edits };
  const mutations = Object.values<readonly (keyof ItemFields)[]>(ITEM_FIELD_GROUPS)
    .filter((fieldNames) => fieldNames.some((name) => editedFields[name] !== item[name]))
    .map((fieldNames) => buildItemUpdate(item, pickFields(editedFields, fieldNames), context));

  const { promisedDate } = editedFields;
  if (promisedDate !== null && promisedDate !== item.promisedDate) {
    const payload = { date: promisedDate, previousDate: item.promisedDate };
    mutations.push(buildEventInsert(item.id, { type: 'promise', payload }, context));
    // As in `logPromise`, a new date ends a snooze or a pause, which would suppress its reminder.
    if (isOpen(item) && item.status !== 'waiting') {
      mutations.push(buildItemUpdate(item, WAITING_STATUS_FIELDS, context));
    }
  }
  return mutations;
}

export function deleteItem(item: Item): Mutation[] {
  return [{ type: 'deleteItem', itemId: item.id }];
}
