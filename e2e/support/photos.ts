import { expect, type Page } from '@playwright/test';
import { addItem } from './items';
import { openRoute, pressControl } from './previewApp';

/** Saves an item, opens its detail screen, and returns its id. */
export async function openNewItem(page: Page) {
  const itemId = await addItem(page);
  await openRoute(page, `/items/${itemId}`);
  return itemId;
}

export async function addPhoto(page: Page) {
  await pressControl(page, 'Add photo');
  await pressControl(page, 'Choose from library');
  await expect(page.getByText('Choose from library')).toBeHidden();
}
