import pg from 'pg';
import type { Database } from '../src/database/connect';

/** Returns the name of each table, in any schema, with a row whose text matches `pattern`. */
export async function findMatchingTables({ pool }: Database, pattern: string): Promise<string[]> {
  const { rows: tables } = await pool.query(`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename
  `);
  const matchingTables = [];
  for (const { schemaname, tablename } of tables) {
    const table = `${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)}`;
    const { rowCount } = await pool.query(`select from ${table} t where t::text ~ $1`, [pattern]);
    if (rowCount) matchingTables.push(tablename);
  }
  return matchingTables;
}
