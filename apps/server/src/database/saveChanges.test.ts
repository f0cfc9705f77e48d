import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { createTestUser } from '../../test/testUser';
import { selectLatestCheckpoint } from './checkpoints';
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

/** Commits a write to partition 0 while a write to `partitionIndex` waits for the user's row. */
async function saveBehindOtherWrite(partitionIndex: number) {
  const { userId, checkpoint } = await readNewAccount();
  const { outcomes } = await runWithUserLock(database, userId, async (transaction) => {
    await saveChanges(transaction, userId, checkpoint, buildWrite(0));
    const saving = saveChanges(database.kysely, userId, checkpoint, buildWrite(partitionIndex));
    const outcomes = Promise.allSettled([saving]);
    await vi.waitUntil(countLockWaits, { timeout: 10_000 });
    return { outcomes };
  });
  return { readVersion: checkpoint.version, outcome: (await outcomes)[0] };
}

test('refuses a write whose partition changes while it waits for the lock', async () => {
  const { outcome } = await saveBehindOtherWrite(0);

  expect(outcome).toMatchObject({ reason: expect.any(WriteConflictError) });
});

test('gives a write the version after a concurrent write to another partition', async () => {
  const { readVersion, outcome } = await saveBehindOtherWrite(1);

  expect(outcome).toMatchObject({ value: { version: readVersion + 2 } });
});

test('refuses a write after a write that names no partition', async () => {
  const { userId, checkpoint } = await readNewAccount();
  await saveChanges(database.kysely, userId, checkpoint, { changes: [] });

  const saving = saveChanges(database.kysely, userId, checkpoint, buildWrite(3));

  await expect(saving).rejects.toThrow(WriteConflictError);
});

test('refuses a write whose records were read before a restore', async () => {
  const { userId, checkpoint } = await readNewAccount();
  const lostCheckpoint = { version: checkpoint.version + 1, id: randomUUID() };

  const saving = saveChanges(database.kysely, userId, lostCheckpoint, buildWrite(0));

  await expect(saving).rejects.toThrow(WriteConflictError);
});
