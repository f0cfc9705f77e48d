import { DAY_MS } from '@iou/core';
import { expect, test } from 'vitest';
import { getActiveUntil, getNextVerificationTime } from './purchaseSchedule';

const NOW = Date.UTC(2027, 0, 1);
const HOUR_MS = 3_600_000;

test('keeps a renewing subscription active for a day after its expiry time', () => {
  expect(getActiveUntil({ state: 'active', expiresAt: NOW, isAutoRenewing: true })).toBe(
    NOW + DAY_MS,
  );
});

test('ends a cancelled subscription at its expiry time', () => {
  expect(getActiveUntil({ state: 'active', expiresAt: NOW, isAutoRenewing: false })).toBe(NOW);
});

test.each([
  ['a lifetime purchase daily', 'active', null, NOW + DAY_MS],
  ['a subscription daily', 'active', NOW + 20 * DAY_MS, NOW + DAY_MS],
  ['a subscription at its expiry time', 'active', NOW + 5 * HOUR_MS, NOW + 5 * HOUR_MS],
  ['an overdue renewal hourly', 'active', NOW - 1, NOW + HOUR_MS],
  ['a pending payment hourly', 'pending', null, NOW + HOUR_MS],
  ['a recently lapsed subscription daily', 'inactive', NOW - 90 * DAY_MS, NOW + DAY_MS],
  ['no subscription that lapsed 120 days ago', 'inactive', NOW - 120 * DAY_MS, null],
] as const)('verifies %s', (_title, state, expiresAt, expected) => {
  expect(getNextVerificationTime({ state, expiresAt }, NOW)).toBe(expected);
});
