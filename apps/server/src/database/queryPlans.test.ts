import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { SELECT_BY_PARENT_SQL } from './readRecords';

const { pool } = (await startTestServer()).services.database;

// A connection keeps such a plan while an import fills the tables.
test('looks records up by index in a plan that was made for empty tables', async () => {
  const client = await pool.connect();
  await client.query('vacuum analyze');
  await client.query(`prepare lookup (uuid, uuid[]) as ${SELECT_BY_PARENT_SQL}`);

  const { rows } = await client.query(`explain execute lookup ('${randomUUID()}', '{}')`);

  client.release();
  const plan = rows.map((row) => row['QUERY PLAN']).join('\n');
  expect(plan).not.toMatch(/Seq Scan|Index Cond: \(user_id = \$1\)/);
});
