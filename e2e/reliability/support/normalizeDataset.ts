import type { Dataset } from '@iou/core';

function sortById<Entry extends { id: string }>(entries: Iterable<Entry>): Entry[] {
  return [...entries].sort((first, second) => first.id.localeCompare(second.id));
}

/** Removes the order of arrival, which differs between devices. */
export function normalizeDataset({ profile, workspaces, items, tombstones }: Dataset) {
  return {
    profile,
    workspaces: sortById(workspaces.values()),
    tombstones: sortById(tombstones.values()),
    items: sortById(items.values()).map((item) => ({
      ...item,
      payments: sortById(item.payments),
      amountIncreases: sortById(item.amountIncreases),
      events: sortById(item.events),
      paybackLinks: sortById(item.paybackLinks),
    })),
  };
}
