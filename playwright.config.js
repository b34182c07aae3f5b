import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const chromiumOnPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
      path.join(folder, name)
    )
  )
  .find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  // A project gets its own workers, so no file meets another's data on its server.
  projects: readdirSync(new URL('e2e', import.meta.url))
    .filter((file) => file.endsWith('.spec.js'))
    .map((file) => ({ name: file.replace('.spec.js', ''), testMatch: file })),
  globalSetup: './e2e/support/buildApp.js',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Dubai',
    // A service worker would hide requests from `page.route`.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // With none found, Playwright looks for the one that it installs itself.
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath,
    },
  },
});
