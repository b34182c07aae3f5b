import { after } from 'node:test';
import { startModel } from '../support/model.js';
import { useServer } from '../support/useServer.js';

export async function useHakeem(env) {
  const model = await startModel();
  after(model.close);
  const server = await useServer({ env: { AI_URL: model.url, ...env } });
  // Gulf midnight would renew an allowance in the middle of a test.
  server.clock.freeze();
  return { model, server };
}

/** A new thread of the student's, with `ask(text)` and `texts()`, oldest first. */
export async function openThread(student, body = {}) {
  const thread = await student.ok.post('/ai/threads', body);
  const path = `/ai/threads/${thread.id}`;
  return {
    ...thread,
    path,
    ask: (text = 'Why?') => student.post(`${path}/messages`, { text }),
    texts: async () =>
      (await student.ok.get(`${path}/messages`)).items
        .map(({ text }) => text)
        .reverse(),
  };
}

export const remainingOf = async (student) =>
  (await student.ok.get('/ai/allowance')).remaining;
