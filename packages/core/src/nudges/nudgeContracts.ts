import * as v from 'valibot';
import { idSchema, localeSchema, NUDGE_TONES } from '../contracts';

export const MAX_NUDGE_WORD_COUNT = 120;

export const nudgeRequestSchema = v.object({
  itemId: idSchema,
  tone: v.picklist(NUDGE_TONES),
  /** Defaults to the profile's locale. */
  locale: v.optional(localeSchema),
  /** Selects the format of amounts and dates. */
  region: v.nullish(
    v.pipe(v.string(), v.regex(/^(?:[A-Z]{2}|\d{3})$/, 'Expected a BCP 47 region subtag')),
    null,
  ),
  /** The number of messages already written in this composer, so that the next one differs. */
  attemptIndex: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
});
export type NudgeRequest = v.InferOutput<typeof nudgeRequestSchema>;

export interface NudgeResponse {
  /** Without a greeting or a link, which the device adds. */
  text: string;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}
