import { applyMutation, type Item, type Mutation } from '../src';
import { buildDataset } from './builders';

/** Returns `item` after `mutations`, and throws when one is rejected. */
export function applyToItem(item: Item, mutations: Mutation[]): Item {
  const dataset = buildDataset([item]);
  for (const mutation of mutations) {
    const outcome = applyMutation(dataset, mutation);
    if (!outcome.isAccepted) throw new Error(`${mutation.type} was rejected: ${outcome.reason}`);
  }
  return dataset.items.get(item.id)!;
}
