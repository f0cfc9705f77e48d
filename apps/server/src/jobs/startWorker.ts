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
export async function startWorker(
  { database, logger }: Services,
  features: Feature[],
): Promise<Pick<Runner, 'stop'>> {
  const events: WorkerEvents = new EventEmitter();
  const firstPoll = waitForFirstPoll(events);
  const runner = await run({
    events,
    pgPool: database.pool,
    logger: createWorkerLogger(logger),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Batches are retried. Without them, a connection lost during a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(features.flatMap(({ tasks = {} }) => Object.entries(tasks))),
    parsedCronItems: parseCronItems(features.flatMap(({ cronItems = [] }) => cronItems)),
  });
  const error = await firstPoll;
  if (error) throw new Error('The job worker failed to start', { cause: error });

  let isStopping = false;
  // The worker gives up when it cannot save a job's result for minutes. The unhandled rejection
  // ends the process, so that its process manager starts one that runs jobs.
  void runner.promise.then(() => {
    if (!isStopping) throw new Error('The job worker stopped after a database failure');
  });
  return {
    stop() {
      isStopping = true;
      return runner.stop();
    },
  };
}
