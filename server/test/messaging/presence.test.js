import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOnline } from '#domain/messaging.js';
import { MINUTE, toIso } from '#domain/time.js';
import { useServer } from '../support/useServer.js';
import { befriend, goOnline, startChat } from './support.js';

const server = await useServer();
server.clock.freeze();

/** Sends a heartbeat at a new time, and waits until it is stored. */
async function beat(user) {
  server.clock.advance(MINUTE);
  await user.live.roundTrip();
  await server.context.chat.presence.flush();
  const lastSeenAt = toIso(server.clock.now());
  return (frame) => frame.userId === user.id && frame.lastSeenAt === lastSeenAt;
}

const isWithdrawal = ({ lastSeenAt }) => lastSeenAt === null;

test('a heartbeat reaches partners and connections, and nobody else', async () => {
  const { a, b, id } = await startChat(server);
  const [friend, stranger, blocked] = await Promise.all(
    [1, 2, 3].map(() => goOnline(server))
  );
  await befriend(a, friend);
  await stranger.ok.put(`/connections/${a.id}`);
  await a.ok.post('/conversations', { userId: blocked.id });
  await a.ok.put(`/blocks/${blocked.id}`);

  const isThatBeat = await beat(a);
  const { lastSeenAt } = await b.live.next('presence', isThatBeat);
  await friend.live.next('presence', isThatBeat);
  for (const { live } of [stranger, blocked]) {
    await live.roundTrip();
    assert.equal(live.all('presence').some(isThatBeat), false);
  }
  const { partner } = await b.ok.get(`/conversations/${id}`);
  assert.equal(partner.lastSeenAt, lastSeenAt);
});

test('a user who hides being online shows no presence', async () => {
  const { a, b, id } = await startChat(server);
  await a.ok.patch('/me', { showOnline: false });
  const isHiddenBeat = await beat(a);
  await a.live.next('presence', await beat(b));

  assert.equal(b.live.all('presence').some(isHiddenBeat), false);
  const { partner } = await b.ok.get(`/conversations/${id}`);
  assert.equal(partner.lastSeenAt, null);
});

for (const [cause, hide] of Object.entries({
  'a block': (a, b) => a.ok.put(`/blocks/${b.id}`),
  'a suspension': async (a) =>
    (await server.signUpAdmin()).ok.put(`/admin/suspensions/${a.id}`),
  'hiding being online': (a) => a.ok.patch('/me', { showOnline: false }),
})) {
  test(`${cause} takes presence off open screens, with the same frame`, async () => {
    const { a, b } = await startChat(server);
    await befriend(a, b);
    await b.live.next('presence', await beat(a));
    await hide(a, b);
    assert.deepEqual(await b.live.next('presence', isWithdrawal), {
      type: 'presence',
      userId: a.id,
      lastSeenAt: null,
    });
  });
}

test('a block sends nothing to someone who saw no presence', async () => {
  const [a, stranger] = [await goOnline(server), await goOnline(server)];
  const friend = await goOnline(server);
  const shy = await goOnline(server, { showOnline: false });
  await befriend(a, friend);
  await befriend(shy, friend);
  await a.ok.put(`/blocks/${stranger.id}`);
  await shy.ok.put(`/blocks/${friend.id}`);
  for (const { live } of [stranger, friend]) {
    await live.roundTrip();
    assert.equal(live.all('presence').some(isWithdrawal), false);
  }
});

test('online lasts for sixty seconds exactly', () => {
  assert.deepEqual(
    [isOnline(0, MINUTE), isOnline(0, MINUTE + 1)],
    [true, false]
  );
});

test('typing reaches the partner', async () => {
  const { a, b, id } = await startChat(server);
  a.live.send({ type: 'typing', conversationId: id });
  assert.deepEqual(await b.live.next('typing'), {
    type: 'typing',
    conversationId: id,
    userId: a.id,
  });
});
