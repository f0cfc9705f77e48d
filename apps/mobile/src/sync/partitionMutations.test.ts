import { randomUUID } from 'node:crypto';
import { MAX_PUSH_MUTATION_COUNT, type Mutation } from '@iou/core';
import { USER_ID } from '@iou/core/test';
import { partitionMutations } from './partitionMutations';

const ITEM_IDS = [...'0123456789abcdef'].map((digit) => USER_ID.slice(0, -1) + digit);

function queueMutation(mutation: Mutation) {
  return { id: randomUUID(), mutation };
}

/** Edits that cycle through `ITEM_IDS`. */
function buildEdits(editCount: number) {
  return Array.from({ length: editCount }, (_value, index) => {
    const itemId = ITEM_IDS[index % ITEM_IDS.length]!;
    return queueMutation({ type: 'updateItem', itemId, fields: {}, updatedAt: index });
  });
}

test('does not split a single batch', () => {
  const edits = buildEdits(MAX_PUSH_MUTATION_COUNT);

  expect(partitionMutations(edits, USER_ID)).toEqual([edits]);
});

test('spreads several batches over four partitions', () => {
  const partitions = partitionMutations(buildEdits(1600), USER_ID);

  expect(partitions.map(({ length }) => length)).toEqual([400, 400, 400, 400]);
});

test('keeps the mutations of one item in one partition, in their order', () => {
  const edits = buildEdits(1600);
  const isFirstItem = ({ mutation }) => mutation.itemId === ITEM_IDS[0];

  const partition = partitionMutations(edits, USER_ID).find((list) => list.some(isFirstItem));

  expect(partition?.filter(isFirstItem)).toEqual(edits.filter(isFirstItem));
});

test.each<Mutation>([
  { type: 'deleteItem', itemId: randomUUID() },
  { type: 'deleteWorkspace', workspaceId: randomUUID() },
])('does not split mutations that include $type', (deletion) => {
  const mutations = [queueMutation(deletion), ...buildEdits(1600)];

  expect(partitionMutations(mutations, USER_ID)).toEqual([mutations]);
});
