import { MINUTE } from '../domain/time.js';
import {
  chatWith,
  composer,
  exactly,
  hold,
  pair,
  say,
  sayAs,
} from './support/chat.js';
import { button, image } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

test('a message shows within two seconds, and raises the badge by one', async ({
  server,
  open,
}) => {
  const { amal, badr, url } = await pair(server);
  const b = await open('/messages', { user: badr });
  const a = await open(url, { user: amal });
  await expect(shown(b, 'No conversations yet')).toBeVisible();
  await expect(exactly(a, 'Online')).toBeVisible();

  await say(a, 'Are you coming?');
  await expect(chatWith(b, 'Amal Karam')).toContainText('Are you coming?', {
    timeout: 2000,
  });
  await expect(b.getByLabel('Messages, 1 unread')).toBeVisible();
  await expect(image(a, 'Sent')).toBeVisible();
  await expectAccessible(b);

  // A banner lasts five seconds, so the first may have gone by now.
  await say(a, 'We start at nine');
  await b.getByRole('alert').getByText('We start at nine').click();
  await expect(b).toHaveURL(url);
  await expect(image(a, 'Read')).toHaveCount(2);
  await composer(b).pressSequentially('Yes');
  await expect(exactly(a, 'Typing…')).toBeVisible();
  await composer(b).press('Enter');
  await expect(exactly(a, 'Yes')).toBeVisible({ timeout: 2000 });
  await expectAccessible(a);
});

test('delete for everyone leaves “Message deleted” for both, and takes its quotes', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  await sayAs(server, amal, id, 'Wrong chat');
  server.clock.advance(10 * MINUTE);
  const a = await open(url, { user: amal });
  const b = await open(url, { user: badr });

  await hold(exactly(b, 'Wrong chat'));
  await expect(button(b, 'Delete for me')).toBeVisible();
  await expect(button(b, 'Delete for everyone')).toHaveCount(0);
  await button(b, 'Reply').click();
  await say(b, 'Is it?');
  await expect(exactly(a, 'Wrong chat')).toHaveCount(2);

  await hold(a.getByText('Wrong chat').first());
  await button(a, 'Delete for everyone').click();
  for (const page of [a, b]) {
    await expect(exactly(page, 'Message deleted')).toBeVisible();
    await expect(page.getByText('Wrong chat')).toHaveCount(0);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('Wrong chat');
  }
});

test('a deleted conversation returns with only the new message', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  await sayAs(server, amal, id, 'old one', 'old two');
  const a = await open(url, { user: amal });
  const b = await open('/messages', { user: badr });

  // The banner about blocked alerts may move the row down under the first swipe.
  await expect(async () => {
    const { x, y, width } = await chatWith(b, 'Amal Karam').boundingBox();
    await b.mouse.move(x + width - 40, y + 30);
    await b.mouse.down();
    await b.mouse.move(x + 100, y + 30, { steps: 8 });
    await b.mouse.up();
    await expect(button(b, 'Delete conversation')).toBeVisible({
      timeout: 3000,
    });
  }).toPass({ timeout: 30_000 });
  await button(b, 'Delete conversation').click();
  await button(b, 'Delete').click();
  await expect(shown(b, 'No conversations yet')).toBeVisible();

  await say(a, 'new');
  await expect(image(b, '1 unread message')).toBeVisible();
  await chatWith(b, 'Amal Karam').click();
  await expect(composer(b)).toBeVisible();
  await expect(exactly(b, 'new').last()).toBeVisible();
  await expect(shown(b, /^old/)).toHaveCount(0);
  await expect(shown(a, /^old/)).toHaveCount(2);
});

test('two minutes after the app closes, the header shows last seen', async ({
  server,
  open,
}) => {
  const { amal, badr, url } = await pair(server);
  const b = await open('/messages', { user: badr });
  await expect
    .poll(async () => (await badr.ok.get('/me')).lastSeenAt)
    .not.toBeNull();
  await b.close();
  await expect.poll(() => server.context.chat.peers.has(badr.id)).toBe(false);
  server.clock.advance(2 * MINUTE);

  const a = await open(url, { user: amal });
  await expect(shown(a, /^Last seen \w+ \d\d:\d\d$/)).toBeVisible();
  await expect(exactly(a, 'Online')).toHaveCount(0);
});

test('messages sent as the server goes down show retry, survive a reload and keep their order', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  const a = await open('/messages', { user: amal });
  let isDown = true;
  await a.routeWebSocket(/\/api\/ws$/, (socket) =>
    isDown ? socket.close() : socket.connectToServer()
  );
  await a.goto(url);
  for (const text of ['one', 'two', 'three']) await say(a, text);
  await a.reload();
  await expect(button(a, 'Retry')).toHaveCount(3);

  isDown = false;
  await a.reload();
  await expect(image(a, 'Sent')).toHaveCount(3);
  await expect(button(a, 'Retry')).toHaveCount(0);
  const { items } = await badr.ok.get(`/conversations/${id}/messages`);
  expect(items.map(({ text }) => text)).toEqual(['three', 'two', 'one']);
});

test('offline, recent chats can be read and Send is disabled', async ({
  server,
  open,
}) => {
  const { amal, badr, id } = await pair(server);
  await sayAs(server, amal, id, 'Room 204', 'at nine');
  const b = await open('/messages', { user: badr });
  await expect
    .poll(() => b.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Room 204');

  await b.route('**/api/**', (route) => route.abort());
  await b.routeWebSocket(/\/api\/ws$/, (socket) => socket.close());
  await b.reload();
  await chatWith(b, 'Amal Karam').click();
  await expect(exactly(b, 'Room 204')).toBeVisible();
  await composer(b).fill('On my way');
  await expect(button(b, 'Send')).toBeDisabled();
});
