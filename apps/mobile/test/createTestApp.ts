import type { Change, Item, Profile, Tier } from '@iou/core';
import { buildDataset, buildProfile, getNoon, TODAY, USER_ID } from '@iou/core/test';
import { createFakeServices } from '../../../dev/mobile/fakes/createFakeServices';
import { createFakeEnvironment } from '../../../dev/mobile/fakes/fakeEnvironment';
import { nativeLayoutDirection } from '../src/adapters/nativeLayoutDirection';
import { nativeSheetPresenter } from '../src/adapters/nativeSheetPresenter';
import { createSession } from '../src/session/session';
import { createSyncServices } from './createSyncServices';
import { createStubNetwork, type StubHandler } from './fakes/stubNetwork';
import { createStubServer, toItemChanges } from './fakes/stubServer';

export const CREDENTIALS = {
  sessionToken: 'session-token',
  userId: USER_ID,
  provider: 'google',
  subject: 'subject',
  email: 'aisha@example.com',
} as const;

export interface TestAppOptions {
  items?: Item[];
  /** `lapsed` has an expired subscription. */
  tier?: Tier | 'lapsed';
  profile?: Partial<Profile>;
  /** Further records of the account, such as workspaces. */
  changes?: Change[];
  /** Routes besides sync, keyed like `POST /ai/nudge`. */
  handlers?: Record<string, StubHandler>;
  isSignedIn?: boolean;
  now?: number;
}

export function buildEntitlementChange(tier: 'pro' | 'lapsed'): Change {
  const activeUntil = getNoon(tier === 'pro' ? '2099-01-01' : '2026-01-01');
  return {
    type: 'entitlement',
    record: { id: USER_ID, product: 'yearly', isActive: true, activeUntil },
  };
}

/** Services and a session with fakes, signed in to a pro account at noon on `TODAY`. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { items = [], tier = 'pro', profile, changes = [], isSignedIn = true } = options;
  const clock = { now: options.now ?? getNoon(TODAY), getTime: () => clock.now };
  const server = createStubServer(clock.getTime);
  server.writeChanges([
    { type: 'profile', record: buildProfile(profile) },
    { type: 'workspace', record: buildDataset().workspaces.get(USER_ID)! },
    ...(tier === 'free' ? [] : [buildEntitlementChange(tier)]),
    ...items.flatMap(toItemChanges),
    ...changes,
  ]);

  const network = createStubNetwork({ ...server.handlers, ...options.handlers });
  const device = createSyncServices(network, clock);
  const services = createFakeServices(createFakeEnvironment(device), {
    layoutDirection: nativeLayoutDirection,
    sheetPresenter: nativeSheetPresenter,
    localization: {
      getDeviceSettings: () => ({
        languageCodes: ['en'],
        region: 'US',
        currency: 'USD',
        timeZone: 'UTC',
      }),
    },
  });
  const session = createSession(services);
  await session.restoreAccount();
  if (isSignedIn) await session.signIn(CREDENTIALS);

  const getAccount = () => session.state.getState().account!;
  const getDataset = () => getAccount().store.state.getState().dataset;
  return {
    services,
    session,
    device,
    clock,
    server,
    network,
    getAccount,
    getDataset,
    getItems: () => [...getDataset().items.values()],
    getEffects: (type: string) =>
      services.effects
        .getState()
        .filter((effect) => effect.type === type)
        .map(({ text }) => text),
  };
}
