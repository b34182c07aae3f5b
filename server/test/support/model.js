import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export function sendJson(response, status, body) {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

export const sendAnswer = (response, content, usage) =>
  sendJson(response, 200, {
    choices: [{ message: { role: 'assistant', content } }],
    usage,
  });

/** The refusal that llama-server gives for a prompt beyond its context. */
export const sendOverflow = (response) =>
  sendJson(response, 400, {
    error: {
      code: 400,
      type: 'exceed_context_size_error',
      message:
        'request (5000 tokens) exceeds the available context size (512 tokens), try increasing it',
    },
  });

export const SAMPLE_TOPICS = ['Limits', 'Derivatives', 'Integrals', 'Series'];

const answerAnything = (response, { messages, response_format: format }) =>
  sendAnswer(
    response,
    format
      ? JSON.stringify({ topics: SAMPLE_TOPICS })
      : `About: ${messages.at(-1).content}`
  );

/**
 * A local server of the chat-completions protocol. `calls` holds what it was
 * sent, and `next(handler)` takes over one call.
 */
export async function startModel() {
  const calls = [];
  const handlers = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    calls.push({ ...body, path: request.url, headers: request.headers });
    (handlers.shift() ?? answerAnything)(response, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    calls,
    next: (handler) => void handlers.push(handler),
    /** Resolves to the next call's response, for the test to finish or drop. */
    hold: () => new Promise((resolve) => handlers.push(resolve)),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
