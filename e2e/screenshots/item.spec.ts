import { test } from '../support/fixtures';
import { addItem, EXTREME_DRAFT } from '../support/items';
import { findItemId, openRoute, pressControl, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

const SENTENCES = {
  en: 'Sam owes me 50 for concert tickets Friday',
  es: 'Lucía me debe 350 pesos de las entradas, paga el viernes',
  hi: 'राहुल को 500 रुपये उधार दिए, शुक्रवार को लौटाएगा',
  ur: 'علی کو 5000 روپے ادھار دیے، جمعہ کو واپس کرے گا',
  ar: 'سلفت سامي ٢٠٠ ريال ويرجعها الجمعة',
};

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('Item Detail and its sheets', async ({ page }) => {
      await signIn(page, { account: 'demo', locale });
      const itemPath = `/items/${await findItemId(page, 'Concert tickets')}`;
      await openRoute(page, itemPath);
      await captureScreen(page, `item-detail-${name}`);
      await expectAccessible(page);
      for (const sheetName of ['actions', 'resolve', 'payment', 'edit']) {
        await openRoute(page, `${itemPath}/${sheetName}`);
        await captureScreen(page, `item-${sheetName}-${name}`);
        await expectAccessible(page);
        await page.evaluate(() => preview.router.back());
      }
    });

    test('Quick Add', async ({ page }) => {
      await signIn(page, { account: 'demo', locale });
      await openRoute(page, `/quick-add?text=${encodeURIComponent(SENTENCES[locale])}`);
      await captureScreen(page, `quick-add-${name}`);
      await expectAccessible(page);
    });
  });
}

test('Quick Add states', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await pressControl(page, 'Add item');
  await pressControl(page, 'Save');
  await captureState(page, 'quick-add-empty-error');
  await page.getByLabel('What are you waiting on?').fill('Sam Rivera owes me 100');
  await captureState(page, 'quick-add-duplicate');
  await page.getByLabel('Person', { exact: true }).fill('Pr');
  await page.getByLabel('Amount', { exact: true }).fill('1.2345');
  await captureScreen(page, 'quick-add-suggestion-invalid-amount');
  await pressControl(page, 'Currency: USD');
  await captureState(page, 'currency-picker');
  await expectAccessible(page);
  await pressControl(page, 'Close');
  await pressControl(page, 'Kind: Money');
  await captureScreen(page, 'kind-picker');
  await pressControl(page, 'Close');
  await pressControl(page, 'Close');
  await captureScreen(page, 'discard-dialog');
});

test('Payment, snooze and promise states', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openRoute(page, `/items/${await findItemId(page, 'Concert tickets')}`);
  await pressControl(page, 'More actions');
  await pressControl(page, 'New promise');
  await captureState(page, 'item-promise');
  await pressControl(page, 'Close');
  await pressControl(page, 'Snooze');
  await captureState(page, 'item-snooze');
  await pressControl(page, 'Close');
  await pressControl(page, 'Add payment');
  await page.getByLabel('Amount', { exact: true }).fill('70');
  await captureState(page, 'item-payment-invalid');
  await pressControl(page, 'All · $60.00');
  await pressControl(page, 'Add payment');
  await captureState(page, 'item-paid-prompt');
  await pressControl(page, 'Resolve');
  await captureState(page, 'item-resolved-undo');
});

test('Other kinds of item', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openRoute(page, `/items/${await findItemId(page, 'Camera and 35 mm lens')}`);
  await captureScreen(page, 'item-detail-lent-item');
  await openRoute(page, `/items/${await findItemId(page, 'Birthday dinner')}`);
  await captureScreen(page, 'item-detail-payable');
  await openRoute(page, '/items/unknown');
  await captureState(page, 'item-not-found');
});

test('Item screens with extreme content', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 760 });
  await signIn(page);
  const itemPath = `/items/${await addItem(page, EXTREME_DRAFT)}`;
  await openRoute(page, itemPath);
  await captureScreen(page, 'item-detail-extreme');
  await openRoute(page, `${itemPath}/payment`);
  await pressControl(page, /^All/);
  await captureScreen(page, 'item-payment-extreme');
  await openRoute(page, `${itemPath}/edit`);
  await captureScreen(page, 'item-edit-extreme');
});
