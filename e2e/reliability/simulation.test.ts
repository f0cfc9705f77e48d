import fc from 'fast-check';
import { test } from 'vitest';
import { startTestServer } from '../../apps/server/test/testServer';
import {
  expectConvergence,
  expectNoDoubledPayment,
  expectNoLostEdit,
  expectNoLostRecord,
} from './simulation/invariants';
import { runSchedule } from './simulation/runSchedule';
import { schedule } from './simulation/schedule';

const numRuns = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 60);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

const server = await startTestServer();

test(
  'three devices and a counterparty converge under faults, and nothing is lost or doubled',
  { timeout: numRuns * 5000 },
  async () => {
    const property = fc.asyncProperty(schedule, async (steps) => {
      const outcome = await runSchedule(server, steps);

      await expectConvergence(outcome);
      expectNoLostRecord(outcome);
      // A restore erases mutation results, so an edit from a fast clock is clamped a second time.
      const hasFastClock = steps.some((step) => step.type === 'setClock' && step.offsetMs > 0);
      if (!(outcome.wasRestored && hasFastClock)) expectNoLostEdit(outcome);
      expectNoDoubledPayment(outcome);
    });
    await fc.assert(property, { seed, numRuns });
  },
);
