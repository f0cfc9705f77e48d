import { randomBytes } from 'node:crypto';
import { createDatabase, getDatabaseUrl } from '../../../dev/server/databases';

export function getTemporaryDatabaseUrl(): string {
  return getDatabaseUrl(`iou_test_${randomBytes(6).toString('hex')}`);
}

/** Returns the URL of a new database, cloned from the migrated template when there is one. */
export async function createTestDatabase(): Promise<string> {
  const url = getTemporaryDatabaseUrl();
  await createDatabase(url, process.env.TEMPLATE_DATABASE_URL);
  return url;
}
