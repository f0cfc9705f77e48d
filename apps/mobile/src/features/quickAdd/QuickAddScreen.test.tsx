import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

const SENTENCE_LABEL = 'What are you waiting on?';

test('saves a sentence as a money card with its promised date', async () => {
  await renderApp('/', { tier: 'free' });

  await pressControl('Add');
  await typeText(SENTENCE_LABEL, 'Sam owes me 50 Friday');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Sam' })).toHaveTextContent(/Money.*\$50\.00/);
  expect(screen.getByText('Waiting 0 days')).toBeVisible();
  expect(screen.getByText('Promised for Fri, Jan 15')).toBeVisible();
});

test('keeps an edited field when the sentence changes', async () => {
  const app = await renderApp('/quick-add?text=Sam owes me 50');
  await typeText('Amount', '65');

  await typeText(SENTENCE_LABEL, 'Sam owes me 500');
  await pressControl('Save');

  expect(app.getItems()).toMatchObject([{ amountMinorUnits: 65_00 }]);
});

test('only prefills from a link', async () => {
  const app = await renderApp('/quick-add?text=Sam owes me 50');

  expect(screen.getByLabelText('Person')).toHaveDisplayValue('Sam');
  expect(app.getItems()).toEqual([]);
});

test('keeps an invalid amount and explains it beside the field', async () => {
  await renderApp('/quick-add?text=Sam owes me');

  await typeText('Amount', '1.2345');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid amount for this currency.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.2345');
});

test('refuses to save an empty item', async () => {
  await renderApp('/quick-add');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Say who or what you’re waiting on.');
});

test('reports a failed storage write and stays open', async () => {
  const app = await renderApp('/quick-add?text=Sam owes me 50');
  app.device.storage.beforeWrite = () => {
    throw new Error('The disk is full');
  };

  await pressControl('Save');

  expect(app.getEffects('toast')).toEqual(['Not saved. Free up space and try again.']);
  expect(app.getPathname()).toBe('/quick-add');
});

test('suggests a known person', async () => {
  await renderApp('/quick-add', { items: [buildItem({ personName: 'Priya Nair' })] });

  await typeText('Person', 'pri');
  await pressControl('Priya Nair');

  expect(screen.getByLabelText('Person')).toHaveDisplayValue('Priya Nair');
});

test('warns of a likely duplicate', async () => {
  const items = [buildItem({ personName: 'Sam', amountMinorUnits: 50_00 })];

  await renderApp('/quick-add?text=Sam owes me 50', { items });

  expect(screen.getByText(/You may already have this/)).toBeVisible();
});

test('carries its fields into the full form', async () => {
  const app = await renderApp('/quick-add?text=Sam owes me 50');

  await pressControl('More');
  await typeText('Notes', '100% sure & "quoted"');
  await pressControl('Save');

  expect(app.getItems()).toMatchObject([
    { personName: 'Sam', amountMinorUnits: 50_00, notes: '100% sure & "quoted"' },
  ]);
});

test('keeps a percent sign in the title on the way to the full form', async () => {
  await renderApp('/quick-add');
  await typeText('For', '50%25 deposit, 10% fee');

  await pressControl('More');

  expect(screen.getByLabelText('For')).toHaveDisplayValue('50%25 deposit, 10% fee');
});

test('asks before discarding typed text', async () => {
  const app = await renderApp('/quick-add');
  await typeText(SENTENCE_LABEL, 'Sam owes me 50');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(app.getPathname()).toBe('/quick-add');
});
