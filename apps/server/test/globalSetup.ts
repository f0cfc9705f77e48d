import { createDatabase, dropDatabase } from '../../../dev/server/databases';
import { connectDatabase } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { getTemporaryDatabaseUrl } from './testDatabase';

/** Migrates the template from which each test file clones its database. */
export default async function createTemplateDatabase() {
  const templateUrl = getTemporaryDatabaseUrl();
  await createDatabase(templateUrl);
  const database = connectDatabase(templateUrl, createLogger('silent'));
  await migrateDatabase(database);
  await database.kysely.destroy();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
