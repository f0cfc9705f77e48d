import { randomUUID } from 'node:crypto';
import { addDays, createItem, getLocalDate, type CompletedAction } from '@iou/core';
import { buildItemDraft } from '@iou/core/test';
import { expect } from 'vitest';
import type { TestServer } from '../../../apps/server/test/testServer';
import { createTestUser } from '../../../apps/server/test/testUser';
import { createCredentials } from '../support/device';
import { backUpAccount } from './accountBackup';
import { ACTIONS } from './actions';
import { DEVICE_COUNT, type Step } from './schedule';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

export type Outcome = Awaited<ReturnType<typeof runSchedule>>;

/** Two rounds, because a device pulls the pushes of the later devices in the second. */
async function syncWithoutFaults(devices: SimulatedDevice[]) {
  for (const device of devices) {
    await device.waitForCycles();
    Object.assign(device.faults, { isOnline: true, network: [], remainingWriteCount: Infinity });
    await device.deliverDelayedRequests();
  }
  for (const device of [...devices, ...devices.slice(0, -1)]) {
    expect(await device.syncNow()).toBe(true);
  }
}

/** Runs `steps` on a new account whose devices share two items, then lets every device sync. */
export async function runSchedule(server: TestServer, steps: Step[]) {
  const subject = randomUUID();
  const owner = await createTestUser(server, { subject });
  const itemIds: string[] = [randomUUID(), randomUUID()];
  await owner.pushMutations(
    itemIds.flatMap((id) => createItem(id, buildItemDraft(), owner.getContext())),
  );
  const credentials = await createCredentials(server.services, subject);
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => createSimulatedDevice(server.url, credentials)),
  );
  await Promise.all(devices.map((device) => device.syncNow()));

  const confirmedActions: CompletedAction[] = [];
  /** A restore can lose a reply that no device has pulled, so it empties this list. */
  let confirmedReplies: { itemId: string; message: string }[] = [];
  let restoreAccount: (() => Promise<void>) | null = null;
  let wasRestored = false;
  const getItemId = (itemIndex: number) => itemIds[itemIndex % itemIds.length]!;

  async function commitAction(device: SimulatedDevice, step: Extract<Step, { type: 'act' }>) {
    const result = await device.getStore().commitAction((context, dataset) => {
      const item = dataset.items.get(getItemId(step.itemIndex));
      return item ? ACTIONS[step.action](item, context) : [];
    });
    if (!result.isSaved) return expect(result.reason).toBe('storage_failure');
    confirmedActions.push(result.action);
    const [first] = result.action.mutations;
    if (first?.type === 'putItem') itemIds.push(first.item.id);
  }

  async function respondToLink({ itemIndex, action }: Extract<Step, { type: 'respond' }>) {
    const itemId = getItemId(itemIndex);
    const { body } = await owner.request.post(`/items/${itemId}/payback-link`);
    if (!body.link) return;
    const fields = { action, message: randomUUID(), date: addDays(getLocalDate(Date.now()), 7) };
    const { ok } = await owner.request.post(`/p/${body.link.token}/respond`).send(fields);
    if (ok && action === 'reply') confirmedReplies.push({ itemId, message: fields.message });
  }

  async function restoreOrBackUp() {
    if (!restoreAccount) {
      restoreAccount = await backUpAccount(server.services.database, owner.userId);
      return;
    }
    await restoreAccount();
    wasRestored = true;
    confirmedReplies = [];
  }

  async function runStep(step: Step) {
    if (step.type === 'respond') return respondToLink(step);
    if (step.type === 'restoreOrBackUp') return restoreOrBackUp();
    const device = devices[step.deviceIndex]!;
    switch (step.type) {
      case 'act':
        return commitAction(device, step);
      case 'sync':
        device.faults.network = [...step.faults];
        return step.isAwaited ? device.syncNow() : void device.syncNow();
      case 'setOnline':
        return Object.assign(device.faults, { isOnline: step.isOnline });
      case 'setClock':
        return Object.assign(device.faults, { clockOffsetMs: step.offsetMs });
      case 'failWrite':
        return Object.assign(device.faults, { remainingWriteCount: step.writeIndex });
      case 'restart':
        return device.restart();
      case 'deliverDelayedRequests':
        return device.deliverDelayedRequests();
    }
  }

  for (const step of steps) await runStep(step);
  await syncWithoutFaults(devices);
  const serverDataset = await owner.getDataset();
  return { devices, serverDataset, confirmedActions, confirmedReplies, wasRestored };
}
