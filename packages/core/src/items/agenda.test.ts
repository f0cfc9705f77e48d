import { expect, test } from 'vitest';
import { buildEvent, buildItem, buildResolvedItem, TODAY } from '../../test';
import { buildAgenda, getAgendaTotals, matchesAgendaFilter } from './agenda';
import { searchItems } from './search';
import { getUrgency } from './urgency';

const context = { today: TODAY, hasDigestTimePassed: true, tier: 'pro' } as const;

test('orders link responses, due items oldest first, upcoming reminders, then the rest', () => {
  const items = [
    buildItem({ title: 'paused', status: 'responded' }),
    buildItem({ title: 'later', promisedDate: '2027-03-01', startedAt: '2026-01-01' }),
    buildItem({ title: 'sooner' }),
    buildItem({ title: 'due', startedAt: '2027-01-01' }),
    buildItem({ title: 'due longer', startedAt: '2026-12-01' }),
    buildItem({ title: 'answered', events: [buildEvent({ type: 'link_done', payload: {} })] }),
    buildResolvedItem(),
  ];

  const titles = buildAgenda(items, context).map(({ item }) => item.title);

  expect(titles).toEqual(['answered', 'due longer', 'due', 'sooner', 'later', 'paused']);
});

test.each([
  ['money', { kind: 'refund' }],
  ['items', { kind: 'item', amountMinorUnits: null, currency: null }],
  ['other', { kind: 'money', amountMinorUnits: null, currency: null }],
  ['due', { startedAt: '2027-01-10' }],
] as const)('the %s filter matches %o', (filter, overrides) => {
  const [entry] = buildAgenda([buildItem(overrides)], context);

  expect(matchesAgendaFilter(entry, filter)).toBe(true);
});

test('totals each direction separately', () => {
  const items = [
    buildItem({ amountMinorUnits: 1 }),
    buildItem({ amountMinorUnits: 2, direction: 'payable' }),
  ];

  expect(getAgendaTotals(buildAgenda(items, context), 'USD')).toEqual({
    receivable: [{ amountMinorUnits: 1, currency: 'USD' }],
    payable: [{ amountMinorUnits: 2, currency: 'USD' }],
  });
});

test('search matches words across fields, without case or accents', () => {
  const item = buildResolvedItem({ personName: 'José', notes: 'Blue Ladder' });

  expect(searchItems([item, buildItem()], 'ladder JOSE')).toEqual([item]);
});

test.each([
  ['2027-01-07', null, 'normal'],
  ['2027-01-06', null, 'warning'],
  ['2026-12-23', null, 'danger'],
  ['2026-12-23', TODAY, 'normal'],
])('an item since %s, promised for %s, has urgency %s', (startedAt, promisedDate, expected) => {
  expect(getUrgency(buildItem({ startedAt, promisedDate }), TODAY)).toBe(expected);
});
