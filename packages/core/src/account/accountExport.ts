import type { Timestamp } from '../calendar';
import type { AuthProvider } from '../contracts';
import { getItemWorkspaceId, type Dataset } from '../sync';

const EXPORT_FORMAT_VERSION = 1;

/** Merge timestamps describe the sync protocol, not the user's data. */
function omitMergeTimestamps(key: string, value: unknown): unknown {
  return key === 'groupUpdatedAt' ? undefined : value;
}

/** Serializes every record of the account as JSON, including changes that have not synced. */
export function buildAccountExport(
  dataset: Dataset,
  identity: { provider: AuthProvider; email: string | null },
  exportedAt: Timestamp,
): string {
  const content = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    account: { id: dataset.userId, provider: identity.provider, email: identity.email },
    profile: dataset.profile,
    entitlement: dataset.entitlement,
    workspaces: [...dataset.workspaces.values()],
    items: [...dataset.items.values()].map((item) => ({
      ...item,
      workspaceId: getItemWorkspaceId(dataset, item),
    })),
  };
  return JSON.stringify(content, omitMergeTimestamps, 2);
}
