import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { AVATAR } from '../domain/accounts.js';
import { PASSWORD, UNIVERSITY } from '../server/test/support/client.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

async function signIn(page, email, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function signUp(page, email) {
  await field(page, 'Name').fill('Sara Marzan');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'University').click();
  await page.getByRole('searchbox').fill('zayed univ');
  await page
    .getByRole('radio', { name: /^Zayed University/ })
    .first()
    .click();
  await button(page, 'Continue').click();
}

test('signing up with a university and two courses opens Home, and Profile lists the courses', async ({
  server,
  open,
}) => {
  const classmate = await server.signUp();
  await classmate.ok.post('/courses', {
    universityId: UNIVERSITY,
    code: 'MTH 103',
    title: 'Calculus I',
  });
  const page = await open('/');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await signUp(page, 'sara@example.test');
  await button(page, 'My courses').click();
  await page.getByRole('searchbox').fill('calculus');
  await page.getByRole('checkbox', { name: /MTH 103/ }).click();
  await page.getByRole('searchbox').fill('phy 101');
  await button(page, 'Add a missing course').click();
  await field(page, 'Course title').fill('Mechanics');
  await button(page, 'Add course').click();
  await expect(page.getByRole('checkbox', { name: /PHY 101/ })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Finish').click();

  await expect(page).toHaveURL('/explore');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(
    page.getByRole('link', { name: 'MTH 103 · Calculus I' })
  ).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'PHY 101 · Mechanics' })
  ).toBeVisible();
});

test('the list of universities scrolls in its sheet, and Escape closes it', async ({
  open,
}) => {
  const page = await open('/sign-up');
  await button(page, 'University').click();
  const first = page.getByRole('radio').first();
  await first.hover();
  await expect(first).toBeInViewport();
  const last = page.getByRole('radio', { name: /^Zayed University/ }).first();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an email in use is named beside its field, and the form keeps what was typed', async ({
  server,
  open,
}) => {
  const { email } = await server.signUp();
  const page = await open('/sign-up');
  await signUp(page, email.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText(
    'This email is already in use.'
  );
  await expect(field(page, 'Name')).toHaveValue('Sara Marzan');
});

test('a link opens at its page after sign-in, survives a reload, and goes back to Home', async ({
  server,
  open,
}) => {
  const { email } = await server.signUp();
  const page = await open('/me/privacy?from=link');
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, email, 'not my password');
  await expect(shown(page, 'Wrong password.')).toBeVisible();
  await signIn(page, email);

  await expect(page).toHaveURL('/me/privacy?from=link');
  await page.reload();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/explore');
});

test('after signing out offline, the next account finds nothing of the first', async ({
  server,
  open,
}) => {
  const first = await server.signUp({ displayName: 'Amna Qorrani' });
  const second = await server.signUp({ displayName: 'Omar Veltri' });
  const page = await open('/profile', { user: first });
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.context().setOffline(true);
  await expect(
    page.getByRole('status').filter({ hasText: 'Offline' })
  ).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeDisabled();

  await page.context().setOffline(false);
  await signIn(page, second.email);
  await expect(page).toHaveURL('/explore');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(page, 'Omar Veltri')).toBeVisible();

  const everything =
    (await page.content()) +
    JSON.stringify(await page.context().storageState());
  for (const trace of ['Amna', first.id, first.email, first.token])
    expect(everything).not.toContain(trace);
  await expect.poll(async () => (await first.get('/me')).status).toBe(401);
});

test('a wrong password does not delete the account, and the right one does', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const page = await open('/me/delete', { user });
  await field(page, 'Password').fill('not my password');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Wrong password.')).toBeVisible();
  await expect(page).toHaveURL('/me/delete');

  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL('/sign-in');
  expect((await user.get('/me')).status).toBe(401);
});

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
  await page.getByRole('button', { name: 'Edit profile' }).click();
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
        await expectAccessible(page);
      }
    }
  });
}
