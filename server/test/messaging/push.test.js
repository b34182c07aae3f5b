import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { notify } from '#server/features/messaging/rules/notify.js';
import { useServer } from '../support/useServer.js';
import { goOnline, inboxOf, recordPushes, startChat } from './support.js';

const notifier = recordPushes();
const server = await useServer({ notifier });
server.clock.freeze();

const bodiesTo = (user) => notifier.to(user).map(({ body }) => body);

function view(user, conversationId) {
  user.live.send({ type: 'viewing', conversationId });
  return user.live.roundTrip();
}

test('a push has the sender’s name and 80 whole characters', async () => {
  const { a, b, id } = await startChat(server);
  await a.live.say(id, `${'a'.repeat(79)}😀x`);
  const push = { title: 'Amal Karam', body: `${'a'.repeat(79)}😀` };
  assert.deepEqual(notifier.to(b), [{ userId: b.id, ...push }]);
  assert.deepEqual(await b.live.next('notification'), {
    type: 'notification',
    ...push,
    link: `/conversations/${id}`,
  });
  assert.deepEqual(notifier.to(a), []);
});

test('viewing stops pushes until leaving, sixty silent seconds, or a disconnect', async () => {
  const { a, b, id } = await startChat(server);
  await view(b, id);
  await a.live.say(id, 'viewed');
  await view(b, 'another');
  await a.live.say(id, 'elsewhere');
  await view(b, id);
  await view(b, null);
  await a.live.say(id, 'left');

  await view(b, id);
  server.clock.advance(MINUTE);
  await a.live.say(id, 'viewed still');
  server.clock.advance(1);
  await a.live.say(id, 'silent');
  await b.live.roundTrip();
  await a.live.say(id, 'viewed again');

  await b.live.close();
  while (server.context.chat.peers.has(b.id)) await sleep(5);
  await a.live.say(id, 'gone');
  assert.deepEqual(bodiesTo(b), ['elsewhere', 'left', 'silent', 'gone']);
});

test('mute and the notification setting stop pushes, not the count', async () => {
  const { a, b, id } = await startChat(server);
  await b.ok.put(`/conversations/${id}/mute`);
  await a.live.say(id, 'muted');
  await b.ok.delete(`/conversations/${id}/mute`);
  await a.live.say(id, 'heard');
  await b.ok.patch('/me', { notifications: false });
  await a.live.say(id, 'off');
  await notify(server.context, b.id, 'Title', 'also off');

  assert.deepEqual(bodiesTo(b), ['heard']);
  assert.equal((await inboxOf(b)).unreadTotal, 3);
});

test('notify speaks the recipient’s language, and only after a commit', async () => {
  const user = await goOnline(server, { language: 'ar' });
  const words = { en: 'Lesson confirmed', ar: 'تم تأكيد الدرس' };
  await assert.rejects(
    transaction(server.context, async (tx) => {
      await notify(tx, user.id, 'Amal', 'rolled back');
      throw new Error('refused');
    })
  );
  await notify(server.context, user.id, 'Amal', words, { link: '/bookings/1' });

  const { body, link, translations } = await user.live.next('notification');
  assert.deepEqual([body, link], [words.ar, '/bookings/1']);
  assert.deepEqual(translations, {
    en: { title: 'Amal', body: words.en },
    ar: { title: 'Amal', body: words.ar },
  });
  assert.deepEqual(bodiesTo(user), [words.ar]);
});

test('a push token goes with its session', async () => {
  const user = await server.signUp();
  const holders = () =>
    server.context.db
      .selectFrom('sessions')
      .select('userId')
      .where('pushToken', '=', 'token-1')
      .execute();
  await user.ok.put('/me/push-token', { token: 'token-1' });
  assert.deepEqual(await holders(), [{ userId: user.id }]);
  await user.ok.post('/auth/signout');
  assert.deepEqual(await holders(), []);
});
