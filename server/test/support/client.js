import assert from 'node:assert/strict';
import { newId } from '#server/support/ids.js';

export const PASSWORD = 'correct horse battery';
export const UNIVERSITY = 'zayed-university';

/**
 * Calls the API over HTTP. `client.get(path)` gives `{ status, body, headers }`;
 * `client.ok.get(path)` asserts success and gives the body.
 */
export function createClient(server, token) {
  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const hasJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: await (hasJson ? response.json() : response.text()),
    };
  }

  const client = { token, request, ok: {} };
  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client[verb] = (path, body) => request(verb.toUpperCase(), path, body);
    client.ok[verb] = async (path, body) => {
      const answer = await client[verb](path, body);
      assert.ok(
        answer.status < 300,
        `${verb} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`
      );
      return answer.body;
    };
  }
  return client;
}

/** A client for a new, onboarded student, with `id`, `email` and `user`. */
export async function signUp(
  server,
  {
    email = `${newId()}@example.test`,
    displayName = 'Test Student',
    universityId = UNIVERSITY,
    ...profile
  } = {}
) {
  const { token, sessionId } = await createClient(server).ok.post(
    '/auth/signup',
    {
      email,
      password: PASSWORD,
      displayName,
      universityId,
    }
  );
  const client = createClient(server, token);
  const user = await client.ok.patch('/me', { onboarded: true, ...profile });
  return { ...client, sessionId, id: user.id, email: user.email, user };
}

export const signUpMany = (server, count, profile) =>
  Promise.all(Array.from({ length: count }, () => server.signUp(profile)));

export function formWith(bytes, name = 'file', fields = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields))
    form.append(field, value);
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Asserts a refusal's status and code, and the field that it names. */
export function assertRefused(answer, status, code, field) {
  assert.deepEqual([answer.status, answer.body.code], [status, code]);
  if (field) assert.ok(answer.body.fields?.[field], `names the field ${field}`);
}
