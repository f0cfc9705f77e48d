import { compareItemsByStart, MAX_IMPORT_BYTE_COUNT } from '@iou/core';
import { buildItem } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildEntitlementChange, type TestAppOptions } from '../../../test/createTestApp';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import type { PickedDocument } from '../../services/documentPicker';

const HEADER = 'Name,What,Amount';
const buildLines = (rowCount: number) => [
  HEADER,
  ...Array.from({ length: rowCount }, (_, index) => `Sam,Lunch ${index},5`),
];

async function chooseDocument(overrides: Partial<PickedDocument>, options: TestAppOptions = {}) {
  const app = await renderApp('/import', options);
  const readText = () => Promise.resolve('');
  app.services.documentPicker.setNextDocument({
    name: 'debts.csv',
    byteCount: 1,
    readText,
    ...overrides,
  });
  await pressControl('Choose a CSV file');
  return app;
}

function chooseFile(lines: string[], options?: TestAppOptions) {
  return chooseDocument({ readText: () => Promise.resolve(lines.join('\n')) }, options);
}

test('previews the items without saving them', async () => {
  const app = await chooseFile([HEADER, 'Priya,Lunch,12.50']);

  expect(screen.getByText('$12.50')).toBeVisible();
  expect(app.getItems()).toEqual([]);
});

test('saves the previewed items', async () => {
  const app = await chooseFile([HEADER, 'Priya,Lunch,12.50']);

  await pressControl('Import 1 item');

  expect(app.getItems()).toMatchObject([{ personName: 'Priya', amountMinorUnits: 12_50 }]);
});

test('keeps the order of the file among items of one date', async () => {
  const app = await chooseFile(buildLines(4));

  await pressControl('Import 4 items');

  const titles = app
    .getItems()
    .sort(compareItemsByStart)
    .map((item) => item.title);
  expect(titles).toEqual(['Lunch 0', 'Lunch 1', 'Lunch 2', 'Lunch 3']);
});

test('undo deletes only the imported items', async () => {
  const app = await chooseFile(buildLines(2), { items: [buildItem({ title: 'Earlier' })] });
  await pressControl('Import 2 items');

  await pressControl('Undo import');

  expect(app.getItems()).toMatchObject([{ title: 'Earlier' }]);
});

test('offers nothing to import when every row is stored', async () => {
  const items = [buildItem({ personName: 'Priya', title: 'Lunch', amountMinorUnits: 12_50 })];

  await chooseFile([HEADER, 'Priya,Lunch,12.50'], { items });

  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('lists an unreadable row with its number and cause', async () => {
  await chooseFile(['Name,Amount,Date', 'Priya,5,soon']);

  expect(screen.getByText('Row 2')).toBeVisible();
  expect(screen.getByText('“soon” isn’t a date.')).toBeVisible();
});

describe('questions', () => {
  const AMBIGUOUS_LINES = ['Name,Amount,Date', 'Priya,5,03/04/2026'];

  test('an ambiguous date blocks the import', async () => {
    await chooseFile(AMBIGUOUS_LINES);

    expect(screen.getByRole('button', { name: 'Choose the date above' })).toBeDisabled();
  });

  test('dates follow the chosen order', async () => {
    const app = await chooseFile(AMBIGUOUS_LINES);

    await pressControl(/Apr 3, 2026/, 'radio');
    await pressControl('Import 1 item');

    expect(app.getItems()).toMatchObject([{ startedAt: '2026-04-03' }]);
  });

  test('an unknown column can be mapped', async () => {
    const app = await chooseFile(['Name,Betrag', 'Priya,5']);

    await pressControl(/Betrag/);
    await pressControl('Amount', 'radio');
    await pressControl('Import 1 item');

    expect(app.getItems()).toMatchObject([{ amountMinorUnits: 5_00 }]);
  });

  test('a Splitwise balance follows the chosen member', async () => {
    const app = await chooseFile([
      'Date,Description,Category,Cost,Currency,Priya,Sam',
      '2026-10-03,Dinner,General,84.00,EUR,42.00,-42.00',
    ]);

    await pressControl('Sam', 'radio');
    await pressControl('Import 1 item');

    expect(app.getItems()).toMatchObject([{ personName: 'Priya', direction: 'payable' }]);
  });
});

describe('rejected files', () => {
  test('a file over the size limit is not read', async () => {
    const readText = jest.fn();

    await chooseDocument({ byteCount: MAX_IMPORT_BYTE_COUNT + 1, readText });

    expect(screen.getByText(/larger than 5 MB/)).toBeVisible();
    expect(readText).not.toHaveBeenCalled();
  });

  test('a file that cannot be decoded names the format to use', async () => {
    await chooseDocument({ readText: () => Promise.reject(new Error('Invalid UTF-8')) });

    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeVisible();
  });
});

describe('large imports', () => {
  test('are stored in commits of 100 items', async () => {
    const app = await chooseFile(buildLines(250));
    const commitSpy = jest.spyOn(app.getAccount().store, 'commitAction');

    await pressControl('Import 250 items');

    const results = await Promise.all(commitSpy.mock.results.map(({ value }) => value));
    const itemCounts = results.map(
      ({ action }) => action.mutations.filter(({ type }) => type === 'putItem').length,
    );
    expect(itemCounts).toEqual([100, 100, 50]);
  });

  test('report how many items were stored before a storage failure', async () => {
    const app = await chooseFile(buildLines(150));
    const { writeValues } = app.device.storage;
    jest
      .spyOn(app.device.storage, 'writeValues')
      .mockRejectedValue(new Error('Disk full'))
      .mockImplementationOnce(writeValues);

    await pressControl('Import 150 items');

    expect(screen.getByText('100 items imported')).toBeVisible();
    expect(screen.getByText(/The rest couldn’t be saved/)).toBeVisible();
  });
});

describe('the free limit', () => {
  test.each(['free', 'lapsed'] as const)('opens the Paywall for a %s user', async (tier) => {
    const app = await chooseFile(buildLines(11), { tier });

    await pressControl('Import 11 items');

    expect(app.getPathname()).toBe('/paywall');
    expect(app.getItems()).toEqual([]);
  });

  test('does not count resolved rows', async () => {
    const rows = Array<string>(11).fill('Sam,5,Paid');
    const app = await chooseFile(['Name,Amount,Status', ...rows], { tier: 'free' });

    await pressControl('Import 11 items');

    expect(app.getItems()).toHaveLength(11);
  });

  test('saves the draft after a purchase', async () => {
    const app = await chooseFile(buildLines(11), { tier: 'free' });
    await pressControl('Import 11 items');

    app.server.writeChanges([buildEntitlementChange('pro')]);
    await act(() => app.getAccount().sync.syncNow());
    act(() => router.back());
    await advanceTime();

    expect(app.getItems()).toHaveLength(11);
  });
});
