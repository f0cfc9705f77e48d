import { DAY_MS } from '@iou/core';
import fc from 'fast-check';
import { ACTION_NAMES } from './actions';

export const DEVICE_COUNT = 3;

const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'duplicate', 'delayed'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

function buildStep<Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record(fields).map((values) => ({ type, ...(values as Fields) }));
  return { weight, arbitrary };
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const itemIndex = fc.nat(3);

const step = fc.oneof(
  buildStep(24, 'act', { deviceIndex, itemIndex, action: fc.constantFrom(...ACTION_NAMES) }),
  buildStep(12, 'sync', {
    deviceIndex,
    /** One entry per request of the cycle. */
    faults: fc.array(fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }), { maxLength: 3 }),
    /** When false, the next steps run while the cycle is active. */
    isAwaited: fc.boolean(),
  }),
  buildStep(2, 'setOnline', { deviceIndex, isOnline: fc.boolean() }),
  buildStep(2, 'setClock', { deviceIndex, offsetMs: fc.constantFrom(-DAY_MS, 0, DAY_MS) }),
  buildStep(3, 'restart', { deviceIndex }),
  buildStep(3, 'failWrite', { deviceIndex, writeIndex: fc.nat(7) }),
  buildStep(3, 'respond', { itemIndex, action: fc.constantFrom('done', 'more_time', 'reply') }),
  buildStep(1, 'deliverDelayedRequests', { deviceIndex }),
  buildStep(1, 'restoreOrBackUp', {}),
);

export const schedule = fc.array(step, { minLength: 1, maxLength: 60, size: 'max' });
export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
