import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { AVATAR } from '../domain/accounts.js';
import { button, field } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';
import { settle } from './support/tour.js';

test('a large photo is shrunk before it is uploaded', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const noise = { type: 'gaussian', mean: 128, sigma: 90 };
  const buffer = await sharp({
    create: {
      width: 1600,
      height: 1200,
      channels: 3,
      background: 'grey',
      noise,
    },
  })
    .jpeg()
    .toBuffer();
  const page = await open('/me/edit', { user });

  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const upload = page.waitForRequest('**/api/me/avatar');
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });

  await expect(button(page, 'Change photo')).toBeVisible();
  expect(buffer.length).toBeGreaterThan(AVATAR.maxBytes);
  expect(
    Number(await (await upload).headerValue('content-length'))
  ).toBeLessThan(AVATAR.maxBytes);
  await expectAccessible(page);
});

test('leaving an edited profile asks first, and a saved one shows in Profile', async ({
  server,
  open,
}) => {
  const page = await open('/profile', { user: await server.signUp() });
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await field(page, 'Major').fill('Marine Biology');
  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/profile');
  await expect(shown(page, 'Marine Biology')).toBeVisible();
});

test('settings export my data, and turn the app to Arabic for good', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open('/me/settings', { user });
  const download = page.waitForEvent('download');
  await button(page, 'Export my data').click();
  expect(
    JSON.parse(await readFile(await (await download).path())).profile.email
  ).toBe(user.email);

  await page.getByRole('radio', { name: 'العربية' }).press('Space');
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

for (const look of [
  { theme: 'light', language: 'en' },
  { theme: 'dark', language: 'ar' },
]) {
  test(`account screens are accessible (${look.theme}, ${look.language})`, async ({
    server,
    open,
  }) => {
    test.slow();
    const visits = [
      [
        undefined,
        ['/sign-in', '/sign-up', '/reset-password', '/legal/contact'],
      ],
      [
        await server.signUpAdmin(),
        [
          '/profile',
          '/me/settings',
          '/me/privacy',
          '/me/password',
          '/me/verify',
          '/admin',
          '/nowhere',
        ],
      ],
    ];
    for (const [user, urls] of visits) {
      const page = await open('/', { user, ...look });
      for (const url of urls) {
        await page.goto(url);
        await expect(page.getByRole('button').first()).toBeVisible();
        await settle(page);
        await expectAccessible(page);
      }
    }
  });
}
