import { exactly, pair, say, sayAs } from './support/chat.js';
import { image } from './support/controls.js';
import { expect, test } from './support/index.js';

test('a screen reader hears who wrote, and what arrives in the open chat', async ({
  server,
  open,
}) => {
  const { amal, badr, id, url } = await pair(server);
  const page = await open(url, { user: amal });
  await page.evaluate(() => {
    globalThis.spoken = [];
    globalThis.document.ariaNotify = (text) => globalThis.spoken.push(text);
  });

  await say(page, 'Are you coming?');
  await expect(image(page, 'Sent')).toBeVisible();
  await sayAs(server, badr, id, 'On my way');
  await expect(exactly(page, 'On my way')).toBeVisible();

  await expect(image(page, 'You')).toHaveCount(1);
  await expect(image(page, 'Badr Nouri')).toHaveCount(1);
  expect(await page.evaluate(() => globalThis.spoken)).toEqual([
    'Badr Nouri: On my way',
  ]);
});
