import { expect, test } from 'vitest';
import { getNoon, TODAY } from '../../test';
import { getDigestTrigger } from './digestTiming';

test.each([
  ['unscheduled', '18:00', { date: TODAY, time: '18:00' }],
  ['pending', '18:00', { date: TODAY, time: '18:00' }],
  ['delivered', '18:00', null],
  ['unscheduled', '08:00', null],
  ['pending', '08:00', 'immediate'],
  ['delivered', '08:00', null],
] as const)(
  'computes the trigger at noon of a digest that is %s for %s',
  (status, time, expected) => {
    expect(getDigestTrigger(TODAY, time, status, getNoon(TODAY))).toEqual(expected);
  },
);
