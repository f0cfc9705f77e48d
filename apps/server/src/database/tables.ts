import type {
  Attachment,
  AuthProvider,
  Locale,
  PaybackLink,
  PurchaseState,
  Receipt,
  Timestamp,
  Tombstone,
} from '@iou/core';
import type { Generated } from 'kysely';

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

interface SignInCodesTable {
  email: string;
  /** Changes with each request, so the mail job of a replaced request finds no row. */
  requestId: string;
  locale: Locale;
  /** `null` until the mail job has generated the code. */
  codeHash: string | null;
  attemptCount: number;
  expiresAt: Timestamp;
}

/** The row is also the receipt with which the purchase is verified again. */
export interface PurchaseRow extends Receipt {
  id: string;
  userId: string;
  state: PurchaseState;
  activeUntil: Timestamp | null;
  /** The time of the next verification. `null` when the purchase can no longer change. */
  verifyAt: Timestamp | null;
}

type SyncedTable<Record> = Record & { userId: string; version: number };

/** The tables that features query directly. `recordTables.ts` describes all synced tables. */
export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  signInCodes: SignInCodesTable;
  purchases: PurchaseRow;
  /** One row per response that counts toward its link's daily limit. */
  linkResponses: { userId: string; linkId: string; receivedAt: Timestamp };
  checkpoints: { userId: string; version: number; id: string };
  paybackLinks: SyncedTable<PaybackLink>;
  attachments: SyncedTable<Attachment>;
  tombstones: SyncedTable<Tombstone>;
}
