import type { Database } from '../../../apps/server/src/database/connect';
import { RECORD_TABLES } from '../../../apps/server/src/database/recordTables';

const TABLE_NAMES = [
  'checkpoints',
  'mutation_results',
  ...Object.values(RECORD_TABLES).map(({ name }) => name),
];

/** Copies the synced rows of one account, and returns a function that restores them. */
export async function backUpAccount({ pool }: Database, userId: string) {
  const selects = TABLE_NAMES.map(
    (name) => `(select json_agg(t)::text from ${name} t where user_id = $1) as ${name}`,
  );
  const { rows } = await pool.query(
    `select version, partition_versions, checkpoint_id, ${selects.join(', ')} from users where id = $1`,
    [userId],
  );
  const [backup] = rows;

  return async function restoreAccount() {
    const client = await pool.connect();
    await client.query('begin');
    await client.query(
      'update users set version = $2, partition_versions = $3, checkpoint_id = $4 where id = $1',
      [userId, backup.version, backup.partition_versions, backup.checkpoint_id],
    );
    for (const name of TABLE_NAMES) {
      await client.query(`delete from ${name} where user_id = $1`, [userId]);
    }
    for (const name of TABLE_NAMES.filter((name) => backup[name])) {
      const insertSql = `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`;
      await client.query(insertSql, [backup[name]]);
    }
    await client.query('commit');
    client.release();
  };
}
