import type { Logger } from 'pino';
import type { NudgeWriter } from '../../../apps/server/src/services/nudgeWriter';

export function createFakeNudgeWriter(_logger: Logger): NudgeWriter {
  return {};
}
