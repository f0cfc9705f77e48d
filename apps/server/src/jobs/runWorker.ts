import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Feature } from '../http/feature';
import type { Services } from '../services/services';

const CONCURRENCY = 4;

/** Drops the metadata, which holds job payloads. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}

/** Resolves to the error of the first poll for jobs, or to `null` when that poll succeeds. */
function waitForFirstPoll(events: WorkerEvents): Promise<unknown> {
  return new Promise((resolve) => {
    events.once('worker:getJob:empty', () => resolve(null));
    events.once('job:start', () => resolve(null));
    events.once('worker:getJob:error', ({ error }) => resolve(error));
  });
}

/** Throws when the first poll fails: graphile-worker caches that failure and never runs a job. */
export async function runWorker(
  { database, logger }: Services,
  features: Feature[],
): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  const firstPoll = waitForFirstPoll(events);
  const runner = await run({
    events,
    pgPool: database.pool,
    logger: createWorkerLogger(logger),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a connection that is lost during a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(features.flatMap(({ tasks = {} }) => Object.entries(tasks))),
    parsedCronItems: parseCronItems(features.flatMap(({ cronItems = [] }) => cronItems)),
  });
  const error = await firstPoll;
  if (!error) return runner;
  await runner.stop();
  throw new Error('The job worker failed to start', { cause: error });
}
