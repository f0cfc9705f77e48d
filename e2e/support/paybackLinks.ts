import { randomUUID } from 'node:crypto';
import { addDays, createItem, getLocalDate, type ItemDraft } from '@iou/core';
import { buildActionContext, buildItemDraft } from '@iou/core/test';
import type { Page } from '@playwright/test';
import { commitMutations } from './previewApp';

export const NEXT_WEEK = addDays(getLocalDate(Date.now()), 7);

/** Adds an item in the signed-in `page`, and returns its id. */
export async function addItem(page: Page, overrides: Partial<ItemDraft> = {}) {
  const itemId = randomUUID();
  const draft = buildItemDraft({ startedAt: getLocalDate(Date.now()), ...overrides });
  await commitMutations(page, createItem(itemId, draft, buildActionContext({ now: Date.now() })));
  return itemId;
}

export function savePaymentMethods(page: Page) {
  const paymentMethods = {
    paypal: 'aishakhan',
    upi: 'aishakhan@okbank',
    venmo: 'aisha-khan',
    cashApp: null,
    bankDetails: 'Aisha Khan\nIBAN GB00 TEST 0000 0000 0000 00',
  };
  return commitMutations(page, [
    { type: 'updateProfile', fields: { paymentMethods }, updatedAt: Date.now() },
  ]);
}

/** Returns the URL of the item's link without opening the sheet. */
export function createLinkUrl(page: Page, itemId: string, includesPaymentMethods = false) {
  return page.evaluate(
    async ({ path, body }): Promise<string> => {
      const { api, sync } = preview.session.state.getState().account!;
      await sync.syncNow();
      await api.request('POST', path);
      return (await api.request('PATCH', path, { body })).data.url;
    },
    { path: `/items/${itemId}/payback-link`, body: { includesPaymentMethods } },
  );
}

export async function sendReply(paybackPage: Page, message: string) {
  await paybackPage.getByText('Reply', { exact: true }).click();
  await paybackPage.getByLabel('Your message').fill(message);
  await paybackPage.getByRole('button', { name: 'Send reply' }).click();
}
