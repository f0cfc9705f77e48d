import { buildItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, typeText } from '../../../test/renderApp';
import { grantPurchases } from '../../../test/stubPurchases';

const FIELD_LABEL = 'What are you waiting on?';
const SENTENCE = 'Sam owes me 50 Friday';

async function addItemAfter(openItemCount: number, tier: 'free' | 'lapsed' = 'free') {
  const items = Array.from({ length: openItemCount }, () => buildItem());
  const app = await renderApp('/quick-add', { items, tier, prepareApp: grantPurchases });
  await typeText(FIELD_LABEL, SENTENCE);
  await pressControl('Save');
  return app;
}

test.each(['free', 'lapsed'] as const)(
  'the 11th open item of a %s user opens the Paywall',
  async (tier) => {
    const app = await addItemAfter(10, tier);

    expect(
      screen.getByRole('heading', { name: 'You’re tracking 10. Go unlimited.' }),
    ).toBeVisible();
    expect(app.getItems()).toHaveLength(10);
  },
);

test('saves the 10th open item of a free user', async () => {
  const app = await addItemAfter(9);

  expect(app.getItems()).toHaveLength(10);
});

test('saves the draft after a purchase', async () => {
  const app = await addItemAfter(10);

  await pressControl('Continue');
  await advanceTime();

  expect([app.getPathname(), app.getItems().length]).toEqual(['/', 11]);
});

test('keeps the draft unsaved when the Paywall is closed', async () => {
  const app = await addItemAfter(10);

  await pressControl('Close');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(SENTENCE);
  expect(app.getItems()).toHaveLength(10);
});
