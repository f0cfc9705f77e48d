import * as v from 'valibot';
import {
  ConfigurationError,
  httpUrlSchema,
  requiredTextSchema,
  type Configuration,
} from '../configuration';
import type { NudgeWriter } from '../services/nudgeWriter';
import { createLanguageModelNudgeWriter } from './languageModelNudgeWriter';
import { createTemplateNudgeWriter } from './templateNudgeWriter';

export const nudgeWriterVariables = {
  LANGUAGE_MODEL_API_KEY: v.optional(requiredTextSchema),
  LANGUAGE_MODEL_BASE_URL: v.optional(httpUrlSchema),
  LANGUAGE_MODEL_NAME: v.optional(requiredTextSchema),
};

/** The base URL has no default, so that a key is never sent to another provider than its own. */
export function createConfiguredNudgeWriter({
  LANGUAGE_MODEL_API_KEY: apiKey,
  LANGUAGE_MODEL_BASE_URL: baseUrl,
  LANGUAGE_MODEL_NAME: modelName,
}: Configuration<typeof nudgeWriterVariables>): NudgeWriter {
  if (apiKey === undefined) return createTemplateNudgeWriter();
  if (baseUrl === undefined || modelName === undefined) {
    throw new ConfigurationError(
      'LANGUAGE_MODEL_API_KEY requires LANGUAGE_MODEL_BASE_URL and LANGUAGE_MODEL_NAME',
    );
  }
  return createLanguageModelNudgeWriter({ apiKey, baseUrl, modelName });
}
