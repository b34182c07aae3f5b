import { PASSWORD, UNIVERSITY } from '../server/test/support/client.js';
import { button, field, signIn } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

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

  await page.getByRole('link', { name: 'Create an account' }).click();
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

test('a link opens at its page after sign-in, survives a reload, and goes back to its parent', async ({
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
  await expect(page).toHaveURL('/profile');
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

  // The toast that says so stays clear of both buttons below it.
  const toast = page.getByRole('alert');
  const gap = async () => {
    const { y, height } = await toast.boundingBox();
    return (await button(page, 'Sign in').boundingBox()).y - (y + height);
  };
  await expect.poll(gap).toBeGreaterThan(0);
});
