import express from 'express';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { getTemporaryDatabaseUrl } from '../../../test/testDatabase';
import { startTestServer } from '../../../test/testServer';
import { connectDatabase } from '../../database/connect';
import { handleErrors } from '../../http/handleErrors';
import { createHealthFeature } from '.';

const server = await startTestServer();

test('responds with 200 when the database answers', async () => {
  const { status, body } = await server.request.get('/health');

  expect([status, body]).toEqual([200, { status: 'ok' }]);
});

test('responds with 503 when the database refuses the connection', async () => {
  const { logger } = server.services;
  const absentDatabase = connectDatabase(getTemporaryDatabaseUrl(), logger);
  onTestFinished(() => absentDatabase.kysely.destroy());
  const { router } = createHealthFeature({ ...server.services, database: absentDatabase });

  const { status, body } = await supertest(express().use(router, handleErrors(logger))).get(
    '/health',
  );

  expect([status, body.error.code]).toEqual([503, 'database_unavailable']);
});
