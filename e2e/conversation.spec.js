import { connect } from '../server/test/support/socket.js';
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
import { expect, expectAccessible, test } from './support/index.js';
import { settle } from './support/tour.js';

const numbered = (count) =>
  Array.from({ length: count }, (_, index) => `line ${index + 1}`);
const topOf = async (page, text) => (await exactly(page, text).boundingBox()).y;

const OFTEN = { intervals: [50] };

async function scrollUp(page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -1500);
}

const scrollUpTo = (page, text) =>
  expect(async () => {
    await scrollUp(page);
    await expect(exactly(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass(OFTEN);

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

test('a long chat opens at the unread divider, and a new message does not move it', async ({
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
  await expect(exactly(b, 'line 140')).toBeAttached();
  await settle(b);
  await expect(exactly(b, '40 unread messages')).toBeInViewport();
  const before = await topOf(b, 'line 161');
  await sayAs(server, amal, id, 'newest');
  await expect(image(b, '1 unread message')).toBeVisible();
  expect(await topOf(b, 'line 161')).toBeCloseTo(before, -1);

  await scrollUpTo(b, 'line 1');
  await button(b, 'Go to the latest message').click();
  await expect(exactly(b, 'newest')).toBeInViewport();
});

test('an older page does not move a reader who waits for it at the top', async ({
  server,
  open,
}) => {
  const { amal, id } = await pair(server);
  await sayAs(server, amal, id, ...numbered(200));
  const a = await open('/messages', { user: amal });
  const olderPages = [];
  await a.route(/messages\?.*before=/, (route) => olderPages.push(route));
  await chatWith(a, 'Badr Nouri').click();

  await expect(async () => {
    await scrollUp(a);
    expect(olderPages).toHaveLength(1);
  }).toPass(OFTEN);
  const [olderPage] = olderPages;
  const oldest = new URL(olderPage.request().url()).searchParams.get('before');
  await scrollUpTo(a, `line ${oldest}`);
  await scrollUp(a);
  await settle(a);

  const second = `line ${Number(oldest) + 1}`;
  const before = await topOf(a, second);
  await olderPage.continue();
  await expect(exactly(a, `line ${oldest - 10}`)).toBeAttached();
  await settle(a);
  expect(await topOf(a, second)).toBeCloseTo(before, -1);
});

test('a screen reader meets the messages from the top down', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  await sayAs(server, amal, id, ...numbered(3));
  const b = await open(url, { user: badr });
  await say(b, 'line 4');

  const lines = exactly(b, /^line \d$/);
  await expect(lines).toHaveText(numbered(4));
  await settle(b);
  expect(await topOf(b, 'line 1')).toBeLessThan(await topOf(b, 'line 4'));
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
  await expect(image(a, 'Sent')).toBeVisible();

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
