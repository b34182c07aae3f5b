import config from '../playwright.config.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

const { launchOptions } = config.use;
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...(launchOptions.args ?? []), '--use-fake-device-for-media-stream'],
  },
});

async function askForCamera(page) {
  await button(page, 'Add a photo').click();
  await button(page, 'Take a photo').click();
}

test('a photo taken with the camera becomes the avatar', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open('/me/edit', { user, permissions: ['camera'] });
  await askForCamera(page);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await expectAccessible(page);
  await button(page, 'Take a photo').click();

  await expect(button(page, 'Change photo')).toBeVisible();
  expect((await user.ok.get('/me')).avatarUrl).toBeTruthy();
});

test('a refused camera keeps the initials, and points to the settings', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open('/me/edit', { user, permissions: [] });
  await askForCamera(page);

  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, 'Add a photo')).toBeVisible();
});
