import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connect';
import { accountsAndRecordsSql } from './migrations/0001-accounts-and-records';
import { linkResponsesSql } from './migrations/0002-link-responses';
import { billingSql } from './migrations/0003-billing';
import { signInCodesSql } from './migrations/0004-sign-in-codes';
import { attachmentCleanupSql } from './migrations/0005-attachment-cleanup';

function buildMigration(statements: string): Migration {
  return {
    async up(kysely) {
      await sql.raw(statements).execute(kysely);
    },
  };
}

/** A released migration never changes; add a new one. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts-and-records': buildMigration(accountsAndRecordsSql),
  '0002-link-responses': buildMigration(linkResponsesSql),
  '0003-billing': buildMigration(billingSql),
  '0004-sign-in-codes': buildMigration(signInCodesSql),
  '0005-attachment-cleanup': buildMigration(attachmentCleanupSql),
};

/** Safe to run from several processes at once, because both migrators take a lock. */
export async function migrateDatabase({ pool, kysely }: Database): Promise<void> {
  await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: kysely, provider }).migrateToLatest();
  if (error) throw new Error('The database migration failed', { cause: error });
}
