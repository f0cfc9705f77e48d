import type { Page } from '@playwright/test';
import { FAKE_NUDGE_TEXTS } from '../../dev/server/fakes/fakeNudgeWriter';
import { expect, test } from '../support/fixtures';
import { findItemId, getEffects, openRoute, pressControl, signIn } from '../support/previewApp';

async function openComposer(page: Page, titles: string[]) {
  await signIn(page, { account: 'demo' });
  const itemIds = await Promise.all(titles.map((title) => findItemId(page, title)));
  await openRoute(page, `/nudge?itemIds=${itemIds.join(',')}`);
  return itemIds;
}

function getNudgeTones(page: Page, itemId: string): Promise<string[]> {
  return page.evaluate((itemId) => {
    const { items } = preview.session.state.getState().account!.store.state.getState().dataset;
    return items
      .get(itemId)!
      .events.flatMap((event) => (event.type === 'nudge' ? [event.payload.tone] : []));
  }, itemId);
}

test('a firm message is written, edited, shared and logged', async ({ page }) => {
  const [itemId] = await openComposer(page, ['Concert tickets']);
  const message = page.getByRole('textbox', { name: 'Message' });

  await pressControl(page, 'Firm', 'radio');
  await pressControl(page, 'Write');
  await expect(message).toHaveValue(`Sam,\n${FAKE_NUDGE_TEXTS.firm}`);
  await message.fill('Sam, today please.');
  expect(await getEffects(page, 'share')).toEqual([]);
  expect(await getNudgeTones(page, itemId)).not.toContain('firm');

  await pressControl(page, 'Send via…');

  await expect.poll(() => getNudgeTones(page, itemId)).toContain('firm');
  expect(await getEffects(page, 'share')).toEqual([expect.stringMatching(/^Sam, today please\./)]);
});

test('each link of a combined nudge opens the page of its item', async ({ page, secondPage }) => {
  const titles = ['Invoice 114, brand refresh', 'Print costs'];
  await openComposer(page, titles);

  await pressControl(page, 'Send via…');

  await expect(page.getByText('Nudge logged')).toBeVisible();
  const [sharedText] = await getEffects(page, 'share');
  const urls = sharedText.match(/http\S+/g)!;
  for (const [index, title] of titles.entries()) {
    await secondPage.goto(urls[index]);
    await expect(secondPage.getByText(title)).toBeVisible();
  }
});
