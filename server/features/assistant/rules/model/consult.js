import { isStorable } from '#domain/text.js';
import { ApiError } from '#server/support/errors.js';
import { reserveMessage } from '../allowance.js';
import { modelFailure } from './failures.js';

async function complete({ model, log }, request) {
  if (!model) throw modelFailure('assistant_unavailable');
  try {
    const { text, tokens } = await model.complete(request);
    const answer = Array.from(text).filter(isStorable).join('').trim();
    if (!answer) throw new RangeError('The answer is empty.');
    return { text: answer, tokens };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // The error's own message may quote the prompt.
    log.warn(
      { kind: error.constructor.name, status: error.status },
      'The model failed'
    );
    throw modelFailure('assistant_failed');
  }
}

/**
 * Spends one of the user's messages on `work(ask)`, and refunds it if that
 * fails. `ask(request)` calls the model and gives `{ text, tokens }`.
 */
export const consultModel = (context, user, work) =>
  context.modelCalls.run(async ({ signal }) => {
    const { keep, refund } = await reserveMessage(context, user);
    let settle = keep;
    try {
      return await work((request) => complete(context, { ...request, signal }));
    } catch (error) {
      // Deleting the thread while the model answers must not make the answer free.
      if (error.status !== 404) settle = refund;
      throw error;
    } finally {
      await settle();
    }
  });
