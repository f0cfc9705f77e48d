import { getRemainingMoney, isOpen, type Item } from '../items';
import { sumByCurrency, type Money } from '../money';
import { getItemWorkspaceId, type Dataset } from '../sync';

export interface WorkspaceSummary {
  openItemCount: number;
  /** What the user is owed, per currency, with the default currency first. */
  receivableTotals: Money[];
}

/** Includes resolved items. */
export function getWorkspaceItems(dataset: Dataset, workspaceId: string): Item[] {
  return [...dataset.items.values()].filter(
    (item) => getItemWorkspaceId(dataset, item) === workspaceId,
  );
}

/** Has no entry for a workspace without open items. */
export function summarizeWorkspaces(dataset: Dataset): Map<string, WorkspaceSummary> {
  const summaries = new Map<string, WorkspaceSummary>();
  for (const item of dataset.items.values()) {
    if (!isOpen(item)) continue;
    const workspaceId = getItemWorkspaceId(dataset, item);
    const summary = summaries.get(workspaceId) ?? { openItemCount: 0, receivableTotals: [] };
    const remainingMoney = item.direction === 'receivable' && getRemainingMoney(item);
    summary.openItemCount += 1;
    if (remainingMoney) summary.receivableTotals.push(remainingMoney);
    summaries.set(workspaceId, summary);
  }
  const firstCurrency = dataset.profile?.defaultCurrency;
  for (const summary of summaries.values()) {
    summary.receivableTotals = sumByCurrency(summary.receivableTotals, firstCurrency);
  }
  return summaries;
}
