import type { Router } from 'express';
import type { CronItem, TaskList } from 'graphile-worker';

/** What one directory under `features/` adds to the server. */
export interface Feature {
  router: Router;
  tasks?: TaskList;
  cronItems?: CronItem[];
  /** Ends the feature's open connections at shutdown. */
  close?: () => Promise<void>;
}
