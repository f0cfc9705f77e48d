import type { Configuration } from '../configuration';
import type { NudgeWriter } from '../services/nudgeWriter';

export const nudgeWriterVariables = {};

export function createConfiguredNudgeWriter(
  _configuration: Configuration<typeof nudgeWriterVariables>,
): NudgeWriter {
  return {};
}
