import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startServer } from '../../server/test/support/server.js';
import { addDevice } from './device.js';

export { expect };

// Chromium logs every refused or failed request, and tests cause those on purpose.
const NETWORK_NOISE =
  /Failed to load resource|WebSocket (connection|is closed)|blocked by Playwright/;

export const test = base.extend({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, provide) => {
      const server = await startServer({
        ...serverOptions,
        env: { RATE_LIMITS: 'off', ...serverOptions.env },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Opens `url` on a device of its own. An error or warning in its console fails the test. */
  async open({ browser, server }, provide) {
    const contexts = [];
    const complaints = [];

    await provide(async (url, options) => {
      const context = await addDevice(browser, server, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !NETWORK_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});

/** Text on the screen in front. Screens further down the stack stay in the page, hidden. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect(grave).toEqual([]);
}
