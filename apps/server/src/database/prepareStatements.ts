import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/**
 * Names each statement that has parameters, so that a connection parses and plans it once.
 * Values never enter the SQL text, so the set of statements is small and fixed.
 */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    // The other overload of `query` takes a cursor, which this server never uses.
    const query = ((text: string, values: unknown[] = []) => {
      const name = values.length > 0 ? getStatementName(text) : undefined;
      return client.query({ name, text, values });
    }) as unknown as PostgresPoolClient['query'];
    const wrapper: PostgresPoolClient = {
      query,
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
    wrappersByClient.set(client, wrapper);
    return wrapper;
  }

  return {
    async connect() {
      const client = await pool.connect();
      return wrappersByClient.get(client) ?? wrapClient(client);
    },
    end: () => pool.end(),
  };
}
