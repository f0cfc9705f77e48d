import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { createTestUser } from '../../test/testUser';
import { selectLatestCheckpoint } from './checkpoints';
import type { QueryExecutor } from './connect';
import { saveChanges, WriteConflictError } from './saveChanges';
import { runWithUserLock } from './writeUserRecords';

const server = await startTestServer();
const { database } = server.services;

function buildWrite(partitionIndex: number) {
  return { changes: [], partitionIndexes: new Set([partitionIndex]) };
}

async function readNewAccount() {
  const { userId } = await createTestUser(server);
  return { userId, checkpoint: await selectLatestCheckpoint(database.kysely, userId, 'unlocked') };
}

async function countLockWaits() {
  const { rowCount } = await database.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Commits `runOtherWrite` while a write to partition 0 waits for the user's row. */
async function saveBehindOtherWrite(
  { userId, checkpoint }: Awaited<ReturnType<typeof readNewAccount>>,
  runOtherWrite: (transaction: QueryExecutor) => Promise<unknown>,
) {
  const { outcomes } = await runWithUserLock(database, userId, async (transaction) => {
    await runOtherWrite(transaction);
    const saving = saveChanges(database.kysely, userId, checkpoint, buildWrite(0));
    const outcomes = Promise.allSettled([saving]);
    await vi.waitUntil(countLockWaits, { timeout: 10_000 });
    return { outcomes };
  });
  return (await outcomes)[0];
}

test('refuses a write whose partition changes while it waits for the lock', async () => {
  const account = await readNewAccount();

  const outcome = await saveBehindOtherWrite(account, (transaction) =>
    saveChanges(transaction, account.userId, account.checkpoint, buildWrite(0)),
  );

  expect(outcome).toMatchObject({ reason: expect.any(WriteConflictError) });
});

test('gives a write the version after a concurrent write to another partition', async () => {
  const account = await readNewAccount();

  const outcome = await saveBehindOtherWrite(account, (transaction) =>
    saveChanges(transaction, account.userId, account.checkpoint, buildWrite(1)),
  );

  expect(outcome).toMatchObject({ value: { version: account.checkpoint.version + 2 } });
});

test('refuses a write whose account is restored while it waits for the lock', async () => {
  const account = await readNewAccount();

  const outcome = await saveBehindOtherWrite(account, (transaction) =>
    transaction
      .updateTable('users')
      .set({ version: 0, checkpointId: randomUUID() })
      .where('id', '=', account.userId)
      .execute(),
  );

  expect(outcome).toMatchObject({ reason: expect.any(WriteConflictError) });
});

test('refuses a write after a write that names no partition', async () => {
  const { userId, checkpoint } = await readNewAccount();
  await saveChanges(database.kysely, userId, checkpoint, { changes: [] });

  const saving = saveChanges(database.kysely, userId, checkpoint, buildWrite(3));

  await expect(saving).rejects.toThrow(WriteConflictError);
});

test('refuses a write whose records were read before a restore', async () => {
  const { userId, checkpoint } = await readNewAccount();
  const lostCheckpoint = { version: checkpoint.version - 1, id: randomUUID() };

  const saving = saveChanges(database.kysely, userId, lostCheckpoint, buildWrite(0));

  await expect(saving).rejects.toThrow(WriteConflictError);
});
