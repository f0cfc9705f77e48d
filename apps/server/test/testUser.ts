import { randomUUID } from 'node:crypto';
import {
  applyChanges,
  createDataset,
  createItem,
  type ItemDraft,
  type Mutation,
  type PullResponse,
  type PushResponse,
  type Tier,
} from '@iou/core';
import { buildActionContext, buildItemDraft } from '@iou/core/test';
import supertest from 'supertest';
import { setTier } from '../../../dev/server/setTier';
import { signIn } from '../src/accounts/signIn';
import type { TestServer } from './testServer';

export const PROFILE_DEFAULTS = { locale: 'en', defaultCurrency: 'USD', timeZone: 'UTC' } as const;

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Signs in "Aisha Khan". A repeated `subject` gives a second session of the same account. */
export async function createTestUser(
  server: Pick<TestServer, 'url' | 'services'>,
  { tier, subject = randomUUID() }: { tier?: Tier; subject?: string } = {},
) {
  const identity = { provider: 'google', subject, email: null, displayName: 'Aisha Khan' } as const;
  const { userId, sessionToken } = await signIn(server.services, identity, PROFILE_DEFAULTS);
  if (tier) await setTier(server.services, userId, tier);
  const request = supertest.agent(server.url).auth(sessionToken, { type: 'bearer' });
  const getContext = () => buildActionContext({ now: server.services.clock.getTime() });

  async function pushMutations(mutations: Mutation[]): Promise<PushResponse> {
    const queued = mutations.map((mutation) => ({ id: randomUUID(), mutation }));
    const response = await request
      .post('/sync/push')
      .send({ checkpoints: [], mutations: queued })
      .expect(200);
    return response.body;
  }

  async function pullChanges(after = 0): Promise<PullResponse> {
    return (await request.get('/sync/pull').query({ after }).expect(200)).body;
  }

  async function getDataset() {
    const dataset = createDataset(userId);
    applyChanges(dataset, (await pullChanges()).changes);
    return dataset;
  }

  async function getItem(itemId: string) {
    return (await getDataset()).items.get(itemId)!;
  }

  async function addItem(overrides: Partial<ItemDraft> = {}) {
    const itemId = randomUUID();
    await pushMutations(
      createItem(itemId, buildItemDraft({ workspaceId: userId, ...overrides }), getContext()),
    );
    return getItem(itemId);
  }

  return {
    userId,
    sessionToken,
    request,
    getContext,
    pushMutations,
    pullChanges,
    getDataset,
    getItem,
    addItem,
  };
}
