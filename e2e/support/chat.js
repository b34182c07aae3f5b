import { befriend } from '../../server/test/messaging/support.js';
import { connect } from '../../server/test/support/socket.js';
import { button } from './controls.js';
import { shown } from './index.js';

export async function pair(server) {
  const amal = await server.signUp({ displayName: 'Amal Karam' });
  const badr = await server.signUp({ displayName: 'Badr Nouri' });
  await befriend(amal, badr);
  const { id } = await amal.ok.post('/conversations', { userId: badr.id });
  return { amal, badr, id, url: `/conversations/${id}` };
}

export async function sayAs(server, user, id, ...texts) {
  const live = await connect(server, user);
  const messages = await Promise.all(texts.map((text) => live.say(id, text)));
  await live.close();
  return messages;
}

export const composer = (page) =>
  page.getByRole('textbox', { name: 'Message' });
export const exactly = (page, text) => shown(page, text, { exact: true });
export const chatWith = (page, name) => page.getByRole('link', { name });

/** Holds a message down until its menu opens. */
export async function hold(message) {
  const page = message.page();
  await message.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

export async function say(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}
