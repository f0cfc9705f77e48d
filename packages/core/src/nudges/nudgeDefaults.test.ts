import { expect, test } from 'vitest';
import { buildEvent, buildItem, buildNudgeEvent } from '../../test';
import { getNudgeDefaults } from './nudgeDefaults';

const FIRM_URDU_NUDGE = buildEvent({ type: 'nudge', payload: { tone: 'firm', locale: 'ur' } });

test('defaults to the friendly tone in the app language', () => {
  const item = buildItem();

  expect(getNudgeDefaults([item], [item], 'es')).toMatchObject({ tone: 'friendly', locale: 'es' });
});

test('uses the latest nudge on any item of the person', () => {
  const item = buildItem({ events: [buildNudgeEvent('2027-01-01')] });
  const otherItem = buildItem({ personName: 'sam rivera', events: [FIRM_URDU_NUDGE] });

  const defaults = getNudgeDefaults([item], [otherItem, item], 'en');

  expect(defaults).toMatchObject({ tone: 'firm', locale: 'ur' });
});

test('uses the contact on another item of the person', () => {
  const items = [buildItem(), buildItem({ contact: 'sam@example.com' })] as const;

  expect(getNudgeDefaults([items[0]], items, 'en').contact).toBe('sam@example.com');
});

test('prefers the contact on the nudged item', () => {
  const items = [
    buildItem({ contact: 'old@example.com' }),
    buildItem({ contact: 'new@example.com' }),
  ] as const;

  expect(getNudgeDefaults([items[1]], items, 'en').contact).toBe('new@example.com');
});

test.each([
  ['Sam', 'Omar'],
  ['', ''],
])('shares nothing between items of "%s" and "%s"', (personName, otherName) => {
  const item = buildItem({ personName });
  const otherItem = buildItem({ personName: otherName, contact: '555', events: [FIRM_URDU_NUDGE] });

  const defaults = getNudgeDefaults([item], [item, otherItem], 'en');

  expect(defaults).toEqual({ tone: 'friendly', locale: 'en', contact: null });
});
