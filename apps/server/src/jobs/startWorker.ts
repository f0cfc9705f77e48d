import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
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

export function startWorker({ database, logger }: Services, features: Feature[]): Promise<Runner> {
  return run({
    pgPool: database.pool,
    logger: createWorkerLogger(logger),
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(features.flatMap(({ tasks = {} }) => Object.entries(tasks))),
    parsedCronItems: parseCronItems(features.flatMap(({ cronItems = [] }) => cronItems)),
  });
}
