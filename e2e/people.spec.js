import { befriend, startChat } from '../server/test/messaging/support.js';
import { addCourse } from '../server/test/support/catalog.js';
import { connect } from '../server/test/support/socket.js';
import { composer, exactly, pair } from './support/chat.js';
import { answerDialog, button, image } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

test('two classmates find each other, connect live and open their chat', async ({
  server,
  open,
}) => {
  const profile = { findable: true, courseIds: [(await addCourse(server)).id] };
  const noor = await server.signUp({ displayName: 'Noor Halwani', ...profile });
  const zaid = await server.signUp({
    displayName: 'Zaid Qarmouti',
    ...profile,
  });
  const asking = await open('/messages/people', { user: noor });
  const asked = await open('/messages/people', { user: zaid });

  await expect(shown(asking, '1 shared course')).toBeVisible();
  await expect(button(asked, 'Connect with Noor Halwani')).toBeVisible();
  await button(asking, 'Connect with Zaid Qarmouti').click();
  await expect(shown(asking, 'Pending')).toBeVisible();

  await expect(asked.getByRole('tab', { name: /People.*1/ })).toBeVisible();
  const waiting = asked.getByRole('tab', { name: '1 waiting for your answer' });
  await expect(waiting).toBeVisible();
  await expectAccessible(asked);
  await button(asked, 'Accept Noor Halwani').click();
  await expect(waiting).toBeHidden();
  await expect(shown(asking, '1 connection', { exact: true })).toBeVisible();
  await button(asking, 'Message Zaid Qarmouti').click();
  await expect(asking).toHaveURL(/\/conversations\//);
});

test('a person found in the other script is reported, blocked and unblocked', async ({
  server,
  open,
}) => {
  const me = await server.signUp();
  const other = await server.signUp({ displayName: 'Tariq Sabbagh' });
  await befriend(me, other);
  const page = await open('/messages/people', { user: me });
  await page.getByRole('searchbox').fill('طارق صباغ');
  await shown(page, 'Tariq Sabbagh').click();
  await expect(shown(page, 'Connected', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'More').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'A moderator will look at it')).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Block').click();
  await answerDialog(page, 'Block');
  await expect(shown(page, 'You blocked this person')).toBeVisible();
  await page.goto('/me/blocked');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
});

test('someone who is blocked stops seeing "Online" and "Connected", and is not told', async ({
  server,
  open,
}) => {
  const { amal, badr, url } = await pair(server);
  const live = await connect(server, badr);
  const chat = await open(url, { user: amal });
  const profile = await open(`/people/${badr.id}`, { user: amal });
  await expect(exactly(chat, 'Online')).toBeVisible();
  await expect(exactly(profile, 'Connected')).toBeVisible();
  const list = await open('/me/connections', { user: amal });
  await expect(async () => {
    live.send({ type: 'heartbeat' });
    await expect(image(list, 'Online')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await badr.ok.put(`/blocks/${amal.id}`);
  await expect(exactly(profile, 'Connected')).toBeHidden();
  await expect(shown(chat, /Online|Last seen|block/i)).toBeHidden();
  await expect(shown(list, 'No connections yet')).toBeVisible();
  await expect(composer(chat)).toBeVisible();
  await live.close();
});

test('a moderator reads a reported message, suspends its sender and restores them', async ({
  server,
  open,
}) => {
  const { a, b, id } = await startChat(server);
  const message = await a.live.say(id, 'Essays for sale');
  await b.ok.post(`/messages/${message.id}/reports`, { reason: 'Selling' });
  const page = await open('/admin/people', {
    user: await server.signUpAdmin(),
  });
  await expect(shown(page, 'Essays for sale')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Suspend').last().click();
  await answerDialog(page, 'Suspend');
  await expect(shown(page, 'Essays for sale')).toBeHidden();
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(shown(page, 'Amal Karam')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(shown(page, 'Nobody is suspended')).toBeVisible();
  await b.live.close();
});
