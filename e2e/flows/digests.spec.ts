import { expect, test } from '../support/fixtures';
import { addItem } from '../support/items';
import { pressControl, signIn } from '../support/previewApp';

test('a digest arrives days after an item is added, and its tap opens the item', async ({
  page,
}) => {
  await signIn(page);
  const itemId = await addItem(page);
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
