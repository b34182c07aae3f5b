import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createModel } from '#server/features/assistant/rules/model/client.js';
import { assertRefused } from '../support/client.js';
import { sendAnswer, sendJson, sendOverflow } from '../support/model.js';
import { useServer } from '../support/useServer.js';
import { openThread, remainingOf, useHakeem } from './support.js';

const { server, model } = await useHakeem({ AI_MODEL: 'small' });
const unset = await useServer();
const impatient = await useServer({
  model: createModel({ aiUrl: model.url }, 200),
});

function beginBody(response) {
  response.writeHead(200, { 'content-type': 'application/json' });
  response.write('{"choices":[');
}

test('OPENAI_* variables change neither the address nor the headers', async () => {
  Object.assign(process.env, {
    OPENAI_BASE_URL: `${model.url}/elsewhere`,
    OPENAI_API_KEY: 'private',
    OPENAI_ORG_ID: 'private',
    OPENAI_CUSTOM_HEADERS: 'x-team: private',
  });
  await (await openThread(await server.signUp())).ask();
  const call = model.calls.at(-1);
  assert.deepEqual([call.path, call.model], ['/v1/chat/completions', 'small']);
  assert.doesNotMatch(JSON.stringify(call), /private/);
});

test('without a model, chat answers 503 and costs nothing', async () => {
  const student = await unset.signUp();
  assertRefused(
    await (await openThread(student)).ask(),
    503,
    'assistant_unavailable'
  );
  assert.equal(await remainingOf(student), 10);
});

for (const [name, fail] of Object.entries({
  'answers 500': (response) =>
    sendJson(response, 500, { error: { message: 'out of memory' } }),
  'answers 401': (response) => sendJson(response, 401, {}),
  'answers 404': (response) => sendJson(response, 404, {}),
  'answers nothing': (response) => sendAnswer(response, ' '),
  'answers null': (response) => sendAnswer(response, null),
  'speaks another protocol': (response) => response.end('<html>'),
  'dies in the middle': (response) => {
    beginBody(response);
    response.socket.end();
  },
})) {
  test(`a model that ${name} is called once, and the message is refunded`, async () => {
    const student = await server.signUp();
    const thread = await openThread(student);
    const before = model.calls.length;
    model.next(fail);
    assertRefused(await thread.ask(), 502, 'assistant_failed');
    assert.deepEqual(
      [model.calls.length, await remainingOf(student), await thread.texts()],
      [before + 1, 10, []]
    );
  });
}

test('characters that no database stores are dropped from an answer', async () => {
  const thread = await openThread(await server.signUp());
  model.next((response) => sendAnswer(response, 'a\0b\ud800😀'));
  assert.equal((await thread.ask()).body.text, 'ab😀');
});

test('history is cut to whole exchanges that fit, by the model’s own count', async () => {
  const thread = await openThread(await server.signUp());
  for (const question of ['one', 'two', 'three', 'four', 'five']) {
    model.next((response) =>
      sendAnswer(response, 'word '.repeat(800), { completion_tokens: 800 })
    );
    await thread.ask(question);
  }
  const { messages } = model.calls.at(-1);
  assert.deepEqual(
    messages
      .filter(({ role }) => role === 'user')
      .map(({ content }) => content),
    ['two', 'three', 'four', 'five']
  );
  assert.equal(messages[1].role, 'user');
});

test('after an overflow the thread goes on without its history', async () => {
  const student = await server.signUp();
  const thread = await openThread(student);
  model.next(sendOverflow);
  assertRefused(await thread.ask('long'), 502, 'assistant_overflow');
  await thread.ask('one');
  model.next(sendOverflow);
  assertRefused(await thread.ask('two'), 502, 'assistant_history_dropped');
  await thread.ask('two');
  assert.equal(model.calls.at(-1).messages.length, 2);
  assert.deepEqual(
    [(await thread.texts()).length, await remainingOf(student)],
    [4, 8]
  );
});

test('a model that stalls, before or after its headers, times out', async () => {
  const student = await impatient.signUp();
  const thread = await openThread(student);
  for (const stall of [() => {}, beginBody]) {
    model.next(stall);
    assertRefused(await thread.ask(), 504, 'assistant_timeout');
  }
  assert.equal(await remainingOf(student), 10);
});
