import { randomUUID } from 'node:crypto';
import { createItem } from '@iou/core';
import { buildItemDraft, USER_ID } from '@iou/core/test';
import { createSession } from '../src/session/session';
import { createSyncServices } from './createSyncServices';
import { createStubNetwork } from './fakes/stubNetwork';
import { createStubServer } from './fakes/stubServer';

export const CREDENTIALS = {
  sessionToken: 'token',
  userId: USER_ID,
  provider: 'google',
  subject: 'subject',
  email: null,
} as const;

/** A signed-in session without React, on a stub server. Requires Jest's fake timers. */
export async function startStubbedSession() {
  const serverHandlers = createStubServer(Date.now).handlers;
  const network = createStubNetwork({ ...serverHandlers });
  const services = createSyncServices(network);
  const session = createSession(services);
  await session.signIn(CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);
  const account = session.state.getState().account!;

  /** Also lets the sync cycle that the commit starts finish. */
  async function addItem() {
    await account.store.commitAction((context) =>
      createItem(randomUUID(), buildItemDraft(), context),
    );
    await jest.advanceTimersByTimeAsync(0);
  }

  const countRequests = (expectedRoute: string) =>
    network.requests.filter(({ route }) => route === expectedRoute).length;
  return { services, network, serverHandlers, session, account, addItem, countRequests };
}
