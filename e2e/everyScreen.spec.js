import { readdirSync } from 'node:fs';
import { seed } from '../server/demo/seed.js';
import { expect, expectAccessible, test } from './support/index.js';
import { planTour, settle } from './support/tour.js';

const LOOKS = [
  { language: 'en', theme: 'light', viewport: { width: 390, height: 844 } },
  { language: 'ar', theme: 'dark', viewport: { width: 320, height: 640 } },
];
// What i18next shows for a string that is missing, and JavaScript for a value that is.
const RAW_TEXT =
  /\b[a-z]+\.[a-z]+[A-Z]\w*\b|\{\{|\bundefined\b|\bNaN\b|\[object/;

test.use({ serverOptions: { demo: true } });
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

let tour;
test.beforeAll(async ({ server }) => {
  if (tour) return;
  await seed(server.context, {
    professors: 1500,
    students: 800,
    reviews: 12_000,
  });
  tour = await planTour(server);
});

test('the tour visits every route', () => {
  const visited = tour.visits.flatMap(({ urls }) =>
    urls.map((url) => url.split('?')[0])
  );
  const patterns = readdirSync('app', { recursive: true })
    .filter(
      (file) => /(^|\/)[^_+/][^/]*\.js$/.test(file) && file !== 'index.js'
    )
    .map(
      (file) =>
        `^/${file
          .replace(/\(\w+\)\/|\/index\.js$|\.js$/g, '')
          .replace(/\/index$/, '')
          .replace(/\[[\w.]+\]/g, '[^/]+')}$`
    );
  expect(
    patterns.filter(
      (pattern) => !visited.some((path) => new RegExp(pattern).test(path))
    )
  ).toEqual([]);
});

for (const look of LOOKS) {
  test(`every screen opens by its URL, fits and is accessible: ${look.language}, ${look.theme}, ${look.viewport.width} px`, async ({
    open,
  }) => {
    for (const { user, urls } of tour.visits) {
      const page = await open('/legal/terms', { user, ...look });
      for (const url of urls) {
        await test.step(url, async () => {
          await page.goto(url);
          await settle(page);
          expect(new URL(page.url()).pathname).toBe(url.split('?')[0]);
          expect(await page.locator('#root').innerText()).not.toMatch(RAW_TEXT);
          expect(
            await page.locator('html').evaluate((root) => root.scrollWidth)
          ).toBe(look.viewport.width);
          await expectAccessible(page);
        });
      }
      await page.close();
    }
  });
}
