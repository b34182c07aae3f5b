import { AxiosError } from 'axios';
import { http } from '@/lib/api/http';

class Refusal {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

/** An answer that fails. Status 0 is no answer at all. */
export const refusal = (status, code, fields) =>
  new Refusal(status, { code, message: code, fields });

export const listOf = (items, nextCursor = null) => ({ items, nextCursor });

/**
 * Answers requests from `answers`, keyed like `'GET /me'`, each a body or a
 * function of `{ body, params }`. Others get 404. Returns the requests so far.
 */
export function fakeServer(answers) {
  const requests = [];

  http.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const answer =
      request.route in answers
        ? answers[request.route]
        : refusal(404, 'not_found');
    const data = typeof answer === 'function' ? await answer(request) : answer;
    if (!(data instanceof Refusal))
      return { status: 200, headers: {}, data, config };
    const response = data.status ? { ...data, headers: {} } : undefined;
    throw new AxiosError(
      'Request failed',
      'ERR_NETWORK',
      config,
      null,
      response
    );
  };

  return requests;
}
