import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/iou_development';

export class DatabaseUnreachableError extends Error {}

/** The development database, or the database `name` on the same PostgreSQL server. */
export function getDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (name) url.pathname = name;
  return url.href;
}

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function runMaintenance(operation: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${String(error)}).\n` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/iou_development.',
    );
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Does nothing when the database exists. */
export function createDatabase(url: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(url);
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template1');
  return runMaintenance(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)} template ${template}`);
    }
  });
}

export function dropDatabase(url: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(url));
  return runMaintenance((client) => client.query(`drop database if exists ${name} with (force)`));
}
