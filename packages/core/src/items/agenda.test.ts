import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildEvent, buildItem, buildResolvedItem, TODAY } from '../../test';
import { addDays } from '../calendar';
import { ITEM_STATUSES } from '../contracts';
import { buildAgenda, createAgendaBuilder, getAgendaTotals, matchesAgendaFilter } from './agenda';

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

test('the incremental builder agrees with a full build after any change of the items', () => {
  const itemArbitrary = fc
    .record({
      status: fc.constantFrom(...ITEM_STATUSES),
      startedAt: fc.nat(6).map((dayCount) => addDays(TODAY, -dayCount)),
    })
    .map(buildItem);
  const itemListsArbitrary = fc
    .array(itemArbitrary, { minLength: 10 })
    .chain((items) => fc.array(fc.shuffledSubarray(items)));
  const property = fc.property(itemListsArbitrary, (itemLists) => {
    const agendas = itemLists.map(createAgendaBuilder(context));

    expect(agendas).toEqual(itemLists.map((items) => buildAgenda(items, context)));
  });
  fc.assert(property, { seed: 1 });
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
