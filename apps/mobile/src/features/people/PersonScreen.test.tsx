import { getRemainingMoney } from '@iou/core';
import { buildItem, buildResolvedItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText, type TestApp } from '../../../test/renderApp';

const SAM_URL = '/person?personName=Sam%20Rivera';

test('lists open items and history', async () => {
  const items = [buildItem({ title: 'Logo' }), buildResolvedItem({ title: 'Flyer' })];

  await renderApp(SAM_URL, { items });

  expect(screen.getByRole('button', { name: /Logo/ })).toHaveTextContent(/Waiting 0 days/);
  expect(screen.getByRole('button', { name: /Flyer/ })).toHaveTextContent(/Paid in full/);
});

test('one nudge covers the open items that the person owes, oldest first', async () => {
  const older = buildItem({ startedAt: '2027-01-01' });
  const newer = buildItem({ startedAt: '2027-01-05' });
  const items = [newer, older, buildItem({ direction: 'payable' }), buildResolvedItem()];
  const app = await renderApp(SAM_URL, { items });

  await pressControl('Nudge about 2 items');

  expect(decodeURIComponent(app.getPathnameWithParams())).toContain(
    `itemIds=${older.id},${newer.id}`,
  );
});

test('explains a name that no item has', async () => {
  await renderApp(SAM_URL);

  expect(screen.getByText('No items with this person')).toBeVisible();
});

describe('rename', () => {
  const getNames = (app: TestApp) =>
    app
      .getItems()
      .map((item) => item.personName)
      .sort();

  async function renamePerson(name: string) {
    const items = [buildItem(), buildResolvedItem(), buildItem({ personName: 'Priya' })];
    const app = await renderApp(SAM_URL, { items });
    await pressControl('Rename');
    await typeText('Name', name);
    await pressControl('Save');
    return app;
  }

  test('changes every item of the person', async () => {
    expect(getNames(await renamePerson(' Samuel '))).toEqual(['Priya', 'Samuel', 'Samuel']);
  });

  test('keeps showing the person', async () => {
    await renamePerson('Samuel');

    expect(screen.getByRole('heading', { name: 'Samuel' })).toBeVisible();
  });

  test('merges with a name in use after a confirmation', async () => {
    const app = await renamePerson('priya');

    await pressControl('Merge');

    expect(getNames(app)).toEqual(['Priya', 'Priya', 'Priya']);
  });

  test('changes nothing when the merge is declined', async () => {
    const app = await renamePerson('Priya');

    await pressControl('Cancel');

    expect(getNames(app)).toEqual(['Priya', 'Sam Rivera', 'Sam Rivera']);
  });

  test('rejects an empty name', async () => {
    await renamePerson('  ');

    expect(screen.getByText('Enter a name.')).toBeVisible();
  });
});

describe('one payment for several debts', () => {
  const getStates = (app: TestApp) =>
    Object.fromEntries(
      app
        .getItems()
        .map((item) => [item.title, [item.status, getRemainingMoney(item)?.amountMinorUnits]]),
    );

  async function enterPayment(amountText: string) {
    const items = [
      buildItem({ title: 'Logo', amountMinorUnits: 30_00, startedAt: '2027-01-01' }),
      buildItem({ title: 'Website', amountMinorUnits: 100_00, startedAt: '2027-01-05' }),
      buildItem({ title: 'Flyer', amountMinorUnits: 80_00, currency: 'EUR' }),
    ];
    const app = await renderApp(SAM_URL, { items });
    await pressControl('Add payment');
    await typeText('Amount', amountText);
    return app;
  }

  test('previews what is left', async () => {
    await enterPayment('50');

    expect(screen.getByText('$80.00 left')).toBeVisible();
  });

  test('pays and resolves the oldest debt first', async () => {
    const app = await enterPayment('50');

    await pressControl('Save payment');

    expect(getStates(app)).toEqual({
      Logo: ['resolved', 0],
      Website: ['waiting', 80_00],
      Flyer: ['waiting', 80_00],
    });
  });

  test('goes to the chosen currency', async () => {
    const app = await enterPayment('50');

    await pressControl('EUR', 'radio');
    await pressControl('Save payment');

    expect(getStates(app)).toMatchObject({ Logo: ['waiting', 30_00], Flyer: ['waiting', 30_00] });
  });

  test('rejects more than the total in that currency', async () => {
    await enterPayment('130.01');

    await pressControl('Save payment');

    expect(screen.getByText('Exceeds amount owed.')).toBeVisible();
  });

  test('Undo restores every debt', async () => {
    const app = await enterPayment('130');
    await pressControl('Save payment');

    await pressControl('Undo');

    expect(getStates(app)).toMatchObject({
      Logo: ['waiting', 30_00],
      Website: ['waiting', 100_00],
    });
  });
});
