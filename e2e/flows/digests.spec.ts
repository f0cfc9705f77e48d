import { randomUUID } from 'node:crypto';
import { createItem, getLocalDate } from '@iou/core';
import { buildActionContext, buildItemDraft } from '@iou/core/test';
import { expect, test } from '../support/fixtures';
import { commitMutations, pressControl, signIn } from '../support/previewApp';

test('a digest arrives days after an item is added, and its tap opens the item', async ({
  page,
}) => {
  await signIn(page);
  const itemId = randomUUID();
  const now = Date.now();
  const draft = buildItemDraft({ startedAt: getLocalDate(now) });
  await commitMutations(page, createItem(itemId, draft, buildActionContext({ now })));
  await pressControl(page, 'Turn on');
  await page.waitForFunction(() => preview.services.notifications.state.getState().pending.length);

  await page.evaluate(() => preview.controls.setState({ dayOffset: 5 }));
  await page.waitForFunction(
    () => preview.services.notifications.state.getState().delivered.length,
  );
  await page.evaluate(() => {
    const { state, tapNotification } = preview.services.notifications;
    tapNotification(state.getState().delivered[0].data);
  });

  await expect(page).toHaveURL(new RegExp(`/items/${itemId}$`));
});
