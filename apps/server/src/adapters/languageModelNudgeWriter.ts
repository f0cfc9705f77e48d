import OpenAI from 'openai';
import type { NudgeWriter } from '../services/nudgeWriter';
import { buildNudgePrompt } from './nudgePrompt';

export interface LanguageModelOptions {
  apiKey: string;
  baseUrl: string;
  modelName: string;
}

/** Includes reasoning tokens. A word of Hindi or Urdu can take several tokens. */
const MAX_COMPLETION_TOKEN_COUNT = 2000;

/** Uses the Chat Completions endpoint of an OpenAI-compatible API. */
export function createLanguageModelNudgeWriter(options: LanguageModelOptions): NudgeWriter {
  const client = new OpenAI({ apiKey: options.apiKey, baseURL: options.baseUrl, maxRetries: 0 });
  return {
    async writeNudge(brief, signal) {
      const { instructions, input } = buildNudgePrompt(brief);
      // The SDK's `timeout` option ends at the response headers; `signal` also covers the body.
      const completion = await client.chat.completions.create(
        {
          model: options.modelName,
          max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: input },
          ],
        },
        { signal },
      );
      const [choice] = completion.choices;
      if (choice?.finish_reason !== 'stop' || choice.message.content === null) {
        const finishReason = choice?.finish_reason ?? 'none';
        throw new Error(`The model returned no complete text; finish_reason is "${finishReason}"`);
      }
      return choice.message.content;
    },
  };
}
