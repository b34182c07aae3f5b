import { MODEL_TIMEOUT } from '#domain/assistant.js';
import { modelFailure } from './failures.js';

const OVERFLOW = /context[_ ](size|length|window)/i;

async function openClient(baseURL) {
  const { OpenAI } = await import('openai');
  return new OpenAI({
    baseURL,
    apiKey: 'unused',
    maxRetries: 0,
    logLevel: 'off',
    // The library fills headers from OPENAI_* variables, which are not meant for this model.
    fetch: (url, init) =>
      fetch(url, {
        ...init,
        headers: { 'content-type': 'application/json' },
        redirect: 'error',
      }),
  });
}

/**
 * The operator's model, or null without `AI_URL`. `complete` makes one call and
 * gives `{ text, tokens }`; with a JSON `schema`, the text should follow it.
 */
export function createModel(
  { aiUrl, aiModel = 'default' },
  timeout = MODEL_TIMEOUT
) {
  if (!aiUrl) return null;
  let opening;

  return {
    async complete({ messages, maxTokens, schema, signal }) {
      const client = await (opening ??= openClient(aiUrl));
      // The library's own timeout ends at the headers, and a body can stall too.
      const deadline = AbortSignal.timeout(timeout);
      try {
        const { choices, usage } = await client.chat.completions.create(
          {
            model: aiModel,
            messages,
            max_tokens: maxTokens,
            response_format: schema && {
              type: 'json_schema',
              json_schema: { name: 'answer', strict: true, schema },
            },
          },
          { signal: AbortSignal.any([deadline, signal]) }
        );
        return {
          text: choices[0].message.content,
          tokens: usage?.completion_tokens,
        };
      } catch (error) {
        if (deadline.aborted) throw modelFailure('assistant_timeout');
        if (OVERFLOW.test(error.message))
          throw modelFailure('assistant_overflow');
        throw error;
      }
    },
  };
}
