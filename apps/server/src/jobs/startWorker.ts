import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import type { Feature } from '../http/feature';
import type { Services } from '../services/services';
import { runWorker } from './runWorker';

const RESTART_DELAY_MS = 2000;

interface Worker {
  /** Waits for the running jobs. */
  stop: () => Promise<void>;
}

/** Restarts graphile-worker, which stops when it cannot save the result of a job. */
export async function startWorker(services: Services, features: Feature[]): Promise<Worker> {
  const controller = new AbortController();
  const stopRequest = once(controller.signal, 'abort');

  /** Resolves to `null` after a stop request. */
  async function restartWorker(): Promise<Runner | null> {
    for (;;) {
      await Promise.race([stopRequest, setTimeout(RESTART_DELAY_MS, null, { ref: false })]);
      if (controller.signal.aborted) return null;
      try {
        return await runWorker(services, features);
      } catch (error) {
        services.logger.warn({ err: error }, 'job worker restart failed');
      }
    }
  }

  async function superviseWorker(firstRunner: Runner): Promise<void> {
    for (let runner: Runner | null = firstRunner; runner; runner = await restartWorker()) {
      await Promise.race([stopRequest, Promise.allSettled([runner.promise])]);
      // `stop` rejects when the runner has stopped itself.
      await Promise.allSettled([runner.stop()]);
    }
  }

  const supervision = superviseWorker(await runWorker(services, features));
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
