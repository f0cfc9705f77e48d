import { Router } from 'express';
import { sql } from 'kysely';
import type { Feature } from '../../http/feature';
import { HttpError } from '../../http/httpError';
import type { Services } from '../../services/services';

export function createHealthFeature({ database }: Services): Feature {
  const router = Router();
  router.get('/health', async (_request, response) => {
    try {
      await sql`select 1`.execute(database.kysely);
    } catch {
      throw new HttpError(503, 'database_unavailable', 'The database is unreachable');
    }
    response.json({ status: 'ok' });
  });
  return { router };
}
