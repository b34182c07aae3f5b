import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { seed } from '#server/demo/seed.js';
import { startServer } from '#server/test/support/server.js';
import buildApp from '../e2e/support/buildApp.js';
import { addDevice } from '../e2e/support/device.js';
import { planTour, settle } from '../e2e/support/tour.js';
import config from '../playwright.config.js';

// Draws the README's picture from the demo's data.
const OUTPUT = 'docs/screenshots.png';
const GAP = 24;
const { viewport, locale, timezoneId, launchOptions } = config.use;

async function shotsOf(server) {
  const { users, ids } = await planTour(server);
  const { items } = await users.student.ok.get('/conversations');
  const busiest = items.reduce((most, chat) =>
    chat.lastMessage.seq > most.lastMessage.seq ? chat : most
  );
  return [
    { url: '/explore' },
    { url: `/professors/${ids.professor}` },
    { url: `/conversations/${busiest.id}`, theme: 'dark' },
    { url: `/courses/${ids.course}`, theme: 'dark', language: 'ar' },
  ].map((shot) => ({ ...shot, user: users.student }));
}

buildApp();
const server = await startServer({ demo: true });
const browser = await chromium.launch(launchOptions);
try {
  await seed(server.context);
  const pictures = [];
  for (const { url, ...look } of await shotsOf(server)) {
    const device = await addDevice(browser, server, {
      ...look,
      viewport,
      locale,
      timezoneId,
      deviceScaleFactor: 1.5,
    });
    const page = await device.newPage();
    await page.goto(url);
    await settle(page);
    pictures.push(await page.screenshot());
  }
  const background = '#DCE2DF';
  const row = await sharp(pictures, {
    join: { across: pictures.length, shim: GAP, background },
  }).toBuffer();
  await sharp(row)
    .extend({ top: GAP, bottom: GAP, left: GAP, right: GAP, background })
    .png({ palette: true })
    .toFile(OUTPUT);
  console.log(`Wrote ${OUTPUT}.`);
} finally {
  await browser.close();
  await server.close();
}
