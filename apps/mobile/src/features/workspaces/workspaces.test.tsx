import { randomUUID } from 'node:crypto';
import { getWorkspaceItems } from '@iou/core';
import { buildItem, buildResolvedItem, USER_ID } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText, type TestApp } from '../../../test/renderApp';

const WORKSPACE = {
  id: randomUUID(),
  name: 'Harbor / Studio',
  isPersonal: false,
  createdAt: 1,
  updatedAt: 1,
};
const ITEM_FIELDS = { workspaceId: WORKSPACE.id, amountMinorUnits: 100_00, currency: 'USD' };

function renderWorkspaces(options = {}, url = '/workspaces') {
  return renderApp(url, {
    changes: [{ type: 'workspace', record: WORKSPACE }],
    items: [
      buildItem({ ...ITEM_FIELDS, id: randomUUID(), title: 'Invoice 1' }),
      buildItem({ ...ITEM_FIELDS, id: randomUUID(), title: 'Invoice 2' }),
      buildResolvedItem({ ...ITEM_FIELDS, id: randomUUID(), title: 'Invoice 3' }),
      buildItem({ id: randomUUID(), title: 'Dinner' }),
    ],
    ...options,
  });
}

function getNames(app: TestApp) {
  return [...app.getDataset().workspaces.values()].map(({ name }) => name);
}

async function saveName(name: string) {
  await typeText('Name', name);
  await pressControl('Save');
}

async function selectAction(label: string | RegExp) {
  await pressControl(/Harbor/);
  await pressControl(label);
}

test("shows a workspace's open items and the amount owed", async () => {
  await renderWorkspaces();

  expect(screen.getByRole('button', { name: /Harbor/ })).toHaveTextContent(
    /2 open items.*\$200\.00/,
  );
});

test('lists a new workspace after saving it', async () => {
  await renderWorkspaces();

  await pressControl('New workspace');
  await saveName(' Northwind ');

  expect(screen.getByRole('button', { name: /^Northwind/ })).toBeVisible();
});

test.each([
  [' ', 'Give the workspace a name.'],
  ['harbor / studio', 'You already have a workspace with this name.'],
  ['Personal', 'You already have a workspace with this name.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await renderWorkspaces({}, '/workspaces/new');

  await saveName(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('renames a workspace', async () => {
  const app = await renderWorkspaces();

  await selectAction('Rename');
  await saveName('Harbor');

  expect([app.getPathname(), getNames(app)]).toEqual(['/workspaces', ['Personal', 'Harbor']]);
});

test('counts the items of a workspace before deleting it', async () => {
  await renderWorkspaces();

  await selectAction('Delete workspace');

  expect(screen.getByText('Its 3 items move to Personal.')).toBeVisible();
});

test("moves a deleted workspace's items to Personal", async () => {
  const app = await renderWorkspaces();
  await selectAction('Delete workspace');

  await pressControl('Delete');

  expect(getWorkspaceItems(app.getDataset(), USER_ID)).toHaveLength(4);
});

test('keeps the workspace when the deletion is cancelled', async () => {
  const app = await renderWorkspaces();

  await selectAction('Delete workspace');
  await pressControl('Cancel');

  expect(getNames(app)).toContain(WORKSPACE.name);
});

test('offers neither renaming nor deletion for Personal', async () => {
  await renderWorkspaces();

  await pressControl(/Personal/);

  expect(screen.queryByText(/Rename|Delete/)).toBeNull();
});

test("opens Home with only the workspace's items", async () => {
  await renderWorkspaces();

  await selectAction('Show on Home');

  expect(screen.getByText(/Invoice 1/)).toBeVisible();
  expect(screen.queryByText(/Dinner/)).toBeNull();
});

test('explains a link to a deleted workspace', async () => {
  await renderWorkspaces({}, `/workspaces/${randomUUID()}/actions`);

  expect(screen.getByText('This workspace was deleted')).toBeVisible();
});

test.each(['pro', 'lapsed'])(
  'a %s user exports three items as a header row and three rows',
  async (tier) => {
    const app = await renderWorkspaces({ tier });

    await selectAction(/Export CSV/);

    const [, header, ...rows] = app.getEffects('file')[0].split(/\r?\n/);
    expect(header).toMatch(/^\ufefftitle,person,amount,currency,remaining,status,startedAt,/);
    expect(rows.map((row) => row.split(',')[0]).sort()).toEqual([
      'Invoice 1',
      'Invoice 2',
      'Invoice 3',
    ]);
  },
);

test('names the exported file without path separators', async () => {
  const app = await renderWorkspaces();

  await selectAction(/Export CSV/);

  expect(app.getEffects('file')[0]).toMatch(/^iou-Harbor-Studio-2027-01-13\.csv\n/);
});

test.each(['free', 'lapsed'])('opens the Paywall when a %s user adds a workspace', async (tier) => {
  const app = await renderWorkspaces({ tier });

  await pressControl('Unlock workspaces');

  expect(app.getPathnameWithParams()).toBe('/paywall?feature=workspaces');
});

test("redirects a free user's link to the form to the Paywall", async () => {
  const app = await renderWorkspaces({ tier: 'free' }, '/workspaces/new');

  expect(app.getPathname()).toBe('/paywall');
});
