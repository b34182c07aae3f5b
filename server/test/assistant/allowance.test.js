import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/time.js';
import { refundAbandoned } from '#server/features/assistant/rules/allowance.js';
import { grantTier } from '#server/features/billing/rules.js';
import { spawnServer } from '../support/cli.js';
import { assertRefused, createClient } from '../support/client.js';
import { sendAnswer } from '../support/model.js';
import { signUpOnTier } from '../support/study.js';
import { openThread, remainingOf, useHakeem } from './support.js';

const { server, model } = await useHakeem({ RATE_LIMITS: 'off' });
const askAtOnce = async (thread, count) =>
  (await Promise.all(Array.from({ length: count }, () => thread.ask())))
    .map(({ status }) => status)
    .sort();

test('two processes share one allowance', async (t) => {
  const other = await spawnServer(server.env);
  t.after(() => other.stop());
  const student = await server.signUp();
  const threads = [
    await openThread(student),
    await openThread(createClient(other, student.token)),
  ];
  const statuses = await Promise.all(
    threads.map((thread) => askAtOnce(thread, 10))
  );
  assert.equal(statuses.flat().filter((status) => status === 200).length, 10);
});

test('five at once with one left make one model call, and Gulf midnight resets it', async () => {
  server.clock.freeze('2027-03-09T19:59:00Z');
  const student = await server.signUp();
  const thread = await openThread(student);
  await askAtOnce(thread, 9);

  const before = model.calls.length;
  assert.deepEqual(await askAtOnce(thread, 5), [200, 402, 402, 402, 402]);
  assert.equal(model.calls.length, before + 1);

  server.clock.advance(MINUTE);
  assert.deepEqual((await thread.ask()).body.allowance, {
    limit: 10,
    remaining: 9,
    resetsAt: '2027-03-10T20:00:00.000Z',
  });
});

test('Pro has 100 a day, and Max has no limit until it expires', async () => {
  const student = await signUpOnTier(server, 'pro');
  const thread = await openThread(student);
  assert.deepEqual((await askAtOnce(thread, 101)).slice(-2), [200, 402]);
  await grantTier(server.context, student.id, 'max', 1);
  assert.equal((await thread.ask()).body.allowance.remaining, null);
  server.clock.advance(DAY);
  assert.equal(await remainingOf(student), 10);
});

test('deleting a thread restores nothing, even in the middle of an answer', async () => {
  const student = await server.signUp();
  const thread = await openThread(student);
  await thread.ask();
  const held = model.hold();
  const asking = thread.ask();
  const response = await held;
  await student.ok.delete(thread.path);
  sendAnswer(response, 'Too late');
  assertRefused(await asking, 404, 'not_found');
  assert.equal(await remainingOf(student), 8);
});

test('a refund after midnight goes to the day that was charged', async () => {
  server.clock.freeze('2027-03-11T19:59:00Z');
  const student = await server.signUp();
  const thread = await openThread(student);
  const held = model.hold();
  const asking = thread.ask();
  const response = await held;
  server.clock.advance(MINUTE);
  await thread.ask();
  response.destroy();
  assert.equal((await asking).status, 502);
  assert.equal(await remainingOf(student), 9);
});

test('a server that stops in the middle of an answer refunds it', async () => {
  const student = await server.signUp();
  const thread = await openThread(student);
  const held = model.hold();
  const asking = assert.rejects(thread.ask());
  await held;
  await server.restart();
  await asking;
  assert.equal(await remainingOf(student), 10);
});

test('the message that a killed server left unanswered is refunded, once', async () => {
  const other = await spawnServer(server.env);
  const { token } = await other.signUp();
  const thread = await openThread(createClient(other, token));
  await thread.ask();
  const held = model.hold();
  const asked = assert.rejects(thread.ask());
  await held;
  await other.stop('SIGKILL');
  await asked;

  // The other process went by the real clock.
  const student = createClient(server, token);
  const killedAt = Date.now();
  const remainingAfter = async (wait) => {
    const clock = { now: () => killedAt + wait };
    await refundAbandoned({ ...server.context, clock });
    return remainingOf(student);
  };
  server.clock.freeze(new Date(killedAt).toISOString());
  assert.equal(await remainingAfter(0), 8);
  assert.equal(await remainingAfter(2 * MINUTE), 8);
  assert.equal(await remainingAfter(3 * MINUTE), 9);
  assert.equal(await remainingAfter(20 * MINUTE), 9);
});
