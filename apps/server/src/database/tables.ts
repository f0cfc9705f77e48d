import type { Attachment, AuthProvider, PaybackLink, Timestamp, Tombstone } from '@iou/core';
import type { Generated } from 'kysely';
import type { BillingTables } from './migrations/0003-billing';
import type { SignInCodeTables } from './migrations/0004-sign-in-codes';
import type { LinkResponseTables } from './migrations/0002-link-responses';

interface UsersTable {
  id: string;
  provider: AuthProvider;
  subject: string;
  email: string | null;
  appleRefreshToken: string | null;
  /** The highest version given to a record of this user. */
  version: Generated<number>;
  /** The random id of the write that reached `version`. */
  checkpointId: Generated<string>;
  createdAt: Timestamp;
}

interface SessionsTable {
  userId: string;
  id: string;
  pushToken: string | null;
  createdAt: Timestamp;
}

type SyncedTable<Record> = Record & { userId: string; version: number };

/** The tables that features query directly. `recordTables.ts` describes all synced tables. */
export interface Tables extends LinkResponseTables, BillingTables, SignInCodeTables {
  users: UsersTable;
  sessions: SessionsTable;
  checkpoints: { userId: string; version: number; id: string };
  paybackLinks: SyncedTable<PaybackLink>;
  attachments: SyncedTable<Attachment>;
  tombstones: SyncedTable<Tombstone>;
}
