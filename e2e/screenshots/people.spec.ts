import { test } from '../support/fixtures';
import { chooseImportFile } from '../support/importFile';
import { openRoute, pressControl, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

const INVOICE_LINES = [
  'Client,Project,Amount,Date,Status',
  'Atlas Books,Cover design,"1,200.00",03/04/2026,Overdue',
  'Atlas Books,Typesetting,€450,2026-11-02,Sent',
  'Nora Haddad,Portraits,300,soon,Sent',
  'Nora Haddad,Studio rent,-80,2026-12-01,Open',
  'Pine Café,Menu,150,2026-09-20,Paid',
];

const LONG_NAME = 'Internationale Gesellschaft für angewandte Typografie und Buchgestaltung mbH';

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('people and import', async ({ page }) => {
      await signIn(page, { account: 'demo', locale });
      await openRoute(page, '/people');
      await captureScreen(page, `people-${name}`);
      await expectAccessible(page);

      await openRoute(page, '/person?personName=Harbor%20Studio');
      await captureScreen(page, `person-${name}`);
      await expectAccessible(page);

      await openRoute(page, '/import');
      await chooseImportFile(page, 'invoices.csv', INVOICE_LINES);
      await captureScreen(page, `import-preview-${name}`);
      await expectAccessible(page);

      await openRoute(page, '/person-payment?personName=Harbor%20Studio');
      await page.keyboard.type('400');
      await captureScreen(page, `person-payment-${name}`);
    });
  });
}

test('people states', async ({ page }) => {
  await signIn(page, { account: 'pro' });
  await openRoute(page, '/people');
  await captureState(page, 'people-empty');

  await pressControl(page, 'Import a spreadsheet');
  await chooseImportFile(page, 'extreme.csv', [
    'Name;What;Amount',
    `${LONG_NAME};${LONG_NAME};IDR 98,765,432,100.50`,
    `${LONG_NAME};Deposit;-2500`,
    `${LONG_NAME};Projector;`,
    'Priya Nair;Camera;',
  ]);
  await pressControl(page, 'Import 4 items');
  await captureState(page, 'import-done');
  await pressControl(page, 'See totals per person');
  await captureScreen(page, 'people-extreme');

  await pressControl(page, 'Search people');
  await page.keyboard.type('Zoe');
  await captureState(page, 'people-no-match');
  await pressControl(page, 'Close search');

  await pressControl(page, /Internationale/);
  await captureScreen(page, 'person-extreme');
  await pressControl(page, 'Rename');
  await captureScreen(page, 'person-rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('priya nair');
  await pressControl(page, 'Save');
  await captureScreen(page, 'person-merge');
  await pressControl(page, 'Merge');
  await page.getByRole('heading', { name: 'Priya Nair' }).waitFor();
});

const IMPORT_STATES = {
  refused: [''],
  mapping: ['Kunde;Leistung;Betrag', 'Atlas Books;Cover design;1.200,00'],
  splitwise: [
    'Date,Description,Category,Cost,Currency,Aisha,Sam Rivera,Priya Nair',
    '2026-10-03,Cabin,General,210.00,EUR,140.00,-70.00,-70.00',
  ],
};

for (const [state, lines] of Object.entries(IMPORT_STATES)) {
  test(`import ${state}`, async ({ page }) => {
    await signIn(page, { account: 'pro' });
    await openRoute(page, '/import');
    await chooseImportFile(page, 'export.csv', lines);
    await captureState(page, `import-${state}`);
    await expectAccessible(page);
  });
}
