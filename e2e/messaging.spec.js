import { MINUTE } from '../domain/time.js';
import { befriend } from '../server/test/messaging/support.js';
import { connect } from '../server/test/support/socket.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

async function pair(server) {
  const amal = await server.signUp({ displayName: 'Amal Karam' });
  const badr = await server.signUp({ displayName: 'Badr Nouri' });
  await befriend(amal, badr);
  const { id } = await amal.ok.post('/conversations', { userId: badr.id });
  return { amal, badr, id, url: `/conversations/${id}` };
}

async function sayAs(server, user, id, ...texts) {
  const live = await connect(server, user);
  const messages = await Promise.all(texts.map((text) => live.say(id, text)));
  await live.close();
  return messages;
}

const composer = (page) => page.getByRole('textbox', { name: 'Message' });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const marks = (page, name) => page.getByRole('img', { name, exact: true });
const exactly = (page, text) => shown(page, text, { exact: true });
const chatWith = (page, name) => page.getByRole('link', { name });
const hold = (locator) => locator.click({ delay: 700 });
const numbered = (count) =>
  Array.from({ length: count }, (_, index) => `line ${index + 1}`);

async function say(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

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
  await expect(marks(a, 'Sent')).toBeVisible();
  await expectAccessible(b);

  await b.getByRole('alert').getByText('Are you coming?').click();
  await expect(b).toHaveURL(url);
  await expect(marks(a, 'Read')).toBeVisible();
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

  await hold(a.getByText('Wrong chat').last());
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
  await expect(marks(b, '1 unread message')).toBeVisible();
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
  await expect(marks(a, 'Sent')).toHaveCount(3);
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

test('drafts never cross, and a sent text is no longer a draft', async ({
  server,
  open,
}) => {
  const { amal, badr, id } = await pair(server);
  const dana = await server.signUp({ displayName: 'Dana Sorour' });
  const other = await dana.ok.post('/conversations', { userId: amal.id });
  await sayAs(server, badr, id, 'hi');
  await sayAs(server, dana, other.id, 'hello');
  const a = await open('/messages', { user: amal });
  await expect(chatWith(a, 'Dana Sorour')).toContainText('Request');

  await chatWith(a, 'Badr Nouri').click();
  await composer(a).fill('half a thought');
  await a.goBack();
  await chatWith(a, 'Dana Sorour').click();
  await expect(composer(a)).toHaveValue('');
  await say(a, 'sent at once');
  await a.goBack();
  await a.reload();
  await expect(chatWith(a, 'Badr Nouri')).toContainText('Draft:half a thought');
  await expect(chatWith(a, 'Dana Sorour')).toContainText('sent at once');
  await expect(chatWith(a, 'Dana Sorour')).not.toContainText(/Draft|Request/);
});

test('a long chat opens at the unread divider, and older pages do not move it', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  await sayAs(server, amal, id, ...numbered(200));
  const live = await connect(server, badr);
  live.send({ type: 'read', conversationId: id, seq: 160 });
  await live.next('unread');
  await live.close();

  const b = await open(url, { user: badr });
  await expect(exactly(b, '40 unread messages')).toBeInViewport();
  await expect(exactly(b, 'line 140')).toBeAttached();
  const topOf = async () => (await exactly(b, 'line 161').boundingBox()).y;
  const before = await topOf();
  await sayAs(server, amal, id, 'newest');
  await expect(marks(b, '1 unread message')).toBeVisible();
  expect(await topOf()).toBeCloseTo(before, -1);

  await b.mouse.move(200, 400);
  await expect(async () => {
    await b.mouse.wheel(0, -1500);
    await expect(exactly(b, 'line 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await button(b, 'Go to the latest message').click();
  await expect(exactly(b, 'newest')).toBeInViewport();
});

test('text keeps its own direction and stays text, and our links become cards', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  const professor = await amal.ok.post('/professors', {
    name: 'Omar Veltri',
    universityId: amal.user.universityId,
  });
  const arabic = 'الشرح واضح في MATH 110!';
  const markup = '<img src=x onerror=alert(1)>';
  const ours = `${server.url}/professors/${professor.id}`;
  await sayAs(server, amal, id, arabic, markup, 'see example.com', ours);

  const b = await open(url, { user: badr });
  await expect(exactly(b, arabic)).toHaveCSS('direction', 'rtl');
  await expect(exactly(b, arabic)).toHaveCSS('text-align', 'right');
  await expect(exactly(b, markup)).toBeVisible();
  await expect(chatWith(b, 'example.com')).toHaveAttribute(
    'href',
    'https://example.com'
  );
  await expectAccessible(b);
  await chatWith(b, 'Omar Veltri').click();
  await expect(b).toHaveURL(`/professors/${professor.id}`);
});

test('a person found by name can be messaged, muted and blocked', async ({
  server,
  open,
}) => {
  const amal = await server.signUp({ displayName: 'Amal Karam' });
  await server.signUp({ displayName: 'Zuhair Qindeel' });
  const a = await open('/messages', { user: amal });
  await a.getByRole('searchbox').fill('zuhair');
  await a.getByRole('button', { name: 'Zuhair Qindeel' }).click();
  await say(a, 'Salam');
  await expect(marks(a, 'Sent')).toBeVisible();

  await button(a, 'Conversation options').click();
  await button(a, 'Mute').click();
  await button(a, 'Conversation options').click();
  await expect(button(a, 'Unmute')).toBeVisible();
  await button(a, 'Block').click();
  await a
    .getByRole('dialog', { name: /^Block/ })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(composer(a)).toHaveCount(0);
  await button(a, 'Unblock').click();
  await expect(composer(a)).toBeVisible();
});

test('a message sent at 21:30 UTC reads as today at 01:30 in Dubai', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  const moveTo = (time) =>
    server.clock.advance(Date.parse(time) - server.clock.now());
  const present = new Date(server.clock.now()).toISOString();
  const year = new Date(present).getUTCFullYear() - 1;
  moveTo(`${year}-03-09T21:30:05Z`);
  await sayAs(server, amal, id, 'Still awake?');
  moveTo(`${year}-03-10T05:00Z`);

  const b = await open(url, { user: badr });
  await expect(exactly(b, 'Today')).toBeVisible();
  await hold(exactly(b, 'Still awake?'));
  await expect(exactly(b, 'Today 01:30')).toBeVisible();
  moveTo(present);
});
