import { randomUUID } from 'node:crypto';
import { addPayment, createItem, type Item, type ItemDraft, type SignInResponse } from '@iou/core';
import { buildItemDraft, TODAY } from '@iou/core/test';
import { expect, onTestFinished } from 'vitest';
import { createSession } from '../../../apps/mobile/src/session/session';
import type { BuildMutations } from '../../../apps/mobile/src/store/localStore';
import { createSyncServices } from '../../../apps/mobile/test/createSyncServices';
import { signIn } from '../../../apps/server/src/accounts/signIn';
import type { Services } from '../../../apps/server/src/services/services';
import { PROFILE_DEFAULTS } from '../../../apps/server/test/testUser';

/** A repeated `subject` gives another session of the same account. */
export function createCredentials(services: Services, subject: string): Promise<SignInResponse> {
  const identity = { provider: 'google', subject, email: null, displayName: 'Aisha Khan' } as const;
  return signIn(services, identity, PROFILE_DEFAULTS);
}

/** The app's session, store and sync client, signed in and running until the test ends. */
export async function startDevice(apiUrl: string, credentials: SignInResponse) {
  const services = createSyncServices({ apiUrl, fetch });
  const session = createSession(services);
  await session.signIn(credentials);
  onTestFinished(() => session.state.getState().account?.sync.stop());

  const getAccount = () => session.state.getState().account!;
  const getState = () => getAccount().store.state.getState();

  async function commitAction(buildMutations: BuildMutations) {
    expect(await getAccount().store.commitAction(buildMutations)).toMatchObject({ isSaved: true });
  }

  async function addItem(overrides: Partial<ItemDraft> = {}): Promise<Item> {
    const itemId = randomUUID();
    await commitAction((context) => createItem(itemId, buildItemDraft(overrides), context));
    return getState().dataset.items.get(itemId)!;
  }

  /** Fails each request until `goOnline`, as a phone without a connection does. */
  function goOffline() {
    services.network.fetch = () => Promise.reject(new TypeError('Network request failed'));
    services.connectivity.setValue(false);
  }

  function goOnline() {
    services.network.fetch = fetch;
    services.connectivity.setValue(true);
  }

  return {
    services,
    session,
    getAccount,
    getState,
    commitAction,
    addItem,
    goOffline,
    goOnline,
    syncNow: () => getAccount().sync.syncNow(),
    getItem: (itemId: string) => getState().dataset.items.get(itemId),
  };
}

/** Waits for what the sync client does unprompted, which includes its retries. */
export function pollUntil<Value>(getValue: () => Value) {
  return expect.poll(getValue, { timeout: 40_000 });
}

export function buildPaymentAction(item: Item): BuildMutations {
  const input = { amountMinorUnits: 40_00, currency: 'USD', date: TODAY, note: null };
  return (context) => addPayment(item, input, context);
}

/** Two running devices of a new account, which share one item. */
export async function startDevicePair(services: Services, phoneUrl: string, tabletUrl = phoneUrl) {
  const subject = randomUUID();
  const phone = await startDevice(phoneUrl, await createCredentials(services, subject));
  const item = await phone.addItem();
  await phone.syncNow();
  const tablet = await startDevice(tabletUrl, await createCredentials(services, subject));
  return { phone, tablet, item, subject };
}
