import { expect, test } from 'vitest';
import { buildEvent, buildItem, buildPayment, getNoon, TODAY } from '../../test';
import type { Resolution } from '../contracts';
import type { Item } from '../items';
import { getPromiseOutcomes } from './promiseOutcomes';

const PROMISED_DATE = '2027-01-10';

function buildResolution(date: string, resolution: Resolution = 'settled') {
  return { status: 'resolved', resolution, resolvedAt: getNoon(date) } as const;
}

function buildPostponement(date: string, voidedAt: number | null = null) {
  const payload = { date: '2027-02-01', previousDate: PROMISED_DATE };
  const event = buildEvent({ type: 'link_more_time', payload }, { at: getNoon(date), voidedAt });
  return { promisedDate: payload.date, events: [event] };
}

function buildFullPayment(paidAt: string) {
  return { payments: [buildPayment({ amountMinorUnits: 100_00, paidAt })] };
}

function getOutcomes(fields: Partial<Item>) {
  const item = buildItem({ startedAt: '2027-01-01', promisedDate: PROMISED_DATE, ...fields });
  return getPromiseOutcomes(item, TODAY);
}

test.each<[string, Partial<Item>]>([
  ['settled on the date', buildResolution(PROMISED_DATE)],
  [
    'paid in time and resolved later',
    { ...buildFullPayment(PROMISED_DATE), ...buildResolution(TODAY) },
  ],
  ['paid in time and still open', buildFullPayment('2027-01-05')],
])('counts a promise as kept when the item was %s', (_name, fields) => {
  expect(getOutcomes(fields)).toEqual({ keptCount: 1, missedCount: 0 });
});

test.each<[string, Partial<Item>]>([
  ['still open after the date', {}],
  ['only partly paid', { payments: [buildPayment({ paidAt: '2027-01-05' })] }],
  ['settled after the date', buildResolution('2027-01-11')],
  ['forgiven after the date', buildResolution('2027-01-11', 'forgiven')],
  ['postponed after the date', buildPostponement('2027-01-11')],
  [
    'postponed after the date and restored',
    { ...buildPostponement('2027-01-11'), promisedDate: PROMISED_DATE },
  ],
])('counts a promise as missed when the item was %s', (_name, fields) => {
  expect(getOutcomes(fields)).toEqual({ keptCount: 0, missedCount: 1 });
});

test.each<[string, Partial<Item>]>([
  ['no promised date', { promisedDate: null }],
  ['a promise for today', { promisedDate: TODAY }],
  ['a cancellation before the date', buildResolution('2027-01-05', 'cancelled')],
  ['a postponement in time', buildPostponement(PROMISED_DATE)],
  ['a voided postponement', buildPostponement('2027-01-11', 1)],
])('has no outcome with %s', (_name, fields) => {
  expect(getOutcomes(fields)).toEqual({ keptCount: 0, missedCount: 0 });
});
