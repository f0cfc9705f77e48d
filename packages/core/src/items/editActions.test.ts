import { expect, test } from 'vitest';
import { applyToItem, buildActionContext, buildItem, buildResolvedItem } from '../../test';
import { editItem } from './editActions';

const context = buildActionContext();

test('an edit writes only the field groups that changed', () => {
  const item = buildItem({ amountMinorUnits: 100_00 });

  const mutations = editItem(item, { title: item.title, amountMinorUnits: 90_00 }, context);

  expect(mutations).toMatchObject([{ fields: { amountMinorUnits: 90_00, currency: 'USD' } }]);
});

test.each([
  ['responded', buildItem({ status: 'responded' }), 'waiting'],
  ['snoozed', buildItem({ status: 'snoozed', snoozedUntil: '2027-01-20' }), 'waiting'],
  ['resolved', buildResolvedItem(), 'resolved'],
])(
  'a new promised date resumes reminders unless the item is resolved: %s',
  (_status, item, expected) => {
    const mutations = editItem(item, { promisedDate: '2027-01-15' }, context);

    expect(applyToItem(item, mutations).status).toBe(expected);
  },
);
