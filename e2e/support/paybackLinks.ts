import { addDays, getLocalDate } from '@iou/core';
import type { Page } from '@playwright/test';
import { commitMutations } from './previewApp';

export const NEXT_WEEK = addDays(getLocalDate(Date.now()), 7);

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
