import type { Timestamp } from '../calendar';

export type FieldGroups<Fields> = Record<string, readonly (keyof Fields)[]>;

export interface Timestamped {
  createdAt: Timestamp;
  groupUpdatedAt: Partial<Record<string, Timestamp>>;
}

export function pickFields<Fields>(
  source: Partial<Fields>,
  fieldNames: readonly (keyof Fields)[],
): Partial<Fields> {
  const fields: Partial<Fields> = {};
  for (const name of fieldNames) fields[name] = source[name];
  return fields;
}

export function getGroupUpdatedAt(record: Timestamped, groupName: string): Timestamp {
  return record.groupUpdatedAt[groupName] ?? record.createdAt;
}

function getTouchedGroups<Fields>(
  patch: Partial<Fields>,
  groups: FieldGroups<Fields>,
): [string, readonly (keyof Fields)[]][] {
  return Object.entries(groups).filter(([, fieldNames]) =>
    fieldNames.some((name) => patch[name] !== undefined),
  );
}

export function hasCompleteGroups<Fields>(
  patch: Partial<Fields>,
  groups: FieldGroups<Fields>,
): boolean {
  return getTouchedGroups(patch, groups).every(([, fieldNames]) =>
    fieldNames.every((name) => patch[name] !== undefined),
  );
}

/** At least `now`, and later than every write that `patch` replaces. */
export function getNextUpdatedAt<Fields>(
  record: Timestamped,
  patch: Partial<Fields>,
  groups: FieldGroups<Fields>,
  now: Timestamp,
): Timestamp {
  const previousTimes = getTouchedGroups(patch, groups).map(([groupName]) =>
    getGroupUpdatedAt(record, groupName),
  );
  return Math.max(now, ...previousTimes.map((time) => time + 1));
}

/**
 * Last write wins per field group, and `patch` wins a tie. Returns `record` itself when every
 * group of `patch` is older.
 */
export function mergeFields<Fields, Target extends Fields & Timestamped>(
  record: Target,
  patch: Partial<Fields>,
  groups: FieldGroups<Fields>,
  getPatchUpdatedAt: (groupName: string) => Timestamp,
): Target {
  let merged = record;
  for (const [groupName, fieldNames] of getTouchedGroups(patch, groups)) {
    const updatedAt = getPatchUpdatedAt(groupName);
    if (updatedAt < getGroupUpdatedAt(record, groupName)) continue;
    const groupUpdatedAt = { ...merged.groupUpdatedAt, [groupName]: updatedAt };
    merged = { ...merged, ...pickFields(patch, fieldNames), groupUpdatedAt };
  }
  return merged;
}
