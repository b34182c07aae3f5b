import { addClass } from '../server/test/support/reviews.js';
import { button, link, signIn } from './support/controls.js';
import { expect, shown, test } from './support/index.js';
import { reviewText } from './support/reviewForm.js';

async function openTab(page, url) {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
}

test('drafts written in two tabs both survive', async ({ server, open }) => {
  const [first, second] = [await addClass(server), await addClass(server)];
  const page = await open(`${first.path}/review`, {
    user: await server.signUp(),
  });
  await expect(reviewText(page)).toBeVisible();
  const tab = await openTab(page, second.path);
  await expect(link(tab, 'Rate')).toBeVisible();

  await reviewText(page).fill('A first thought');
  await link(tab, 'Rate').click();
  await reviewText(tab).fill('A second thought');
  await Promise.all([page.reload(), tab.reload()]);

  await expect(reviewText(page)).toHaveValue('A first thought');
  await expect(reviewText(tab)).toHaveValue('A second thought');
});

test('every tab follows a sign-out that the server missed, and the next sign-in', async ({
  server,
  open,
}) => {
  const amna = await server.signUp({ displayName: 'Amna Qorrani' });
  const omar = await server.signUp({ displayName: 'Omar Veltri' });
  const page = await open('/me/settings', { user: amna });
  const tab = await openTab(page, '/profile');
  await expect(shown(tab, 'Amna Qorrani')).toBeVisible();

  await page.context().route('**/api/auth/**', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(tab).toHaveURL('/sign-in');
  expect((await amna.get('/me')).status).toBe(200);

  await page.context().unrouteAll();
  await signIn(page, omar.email);
  await tab.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(tab, 'Omar Veltri')).toBeVisible();
  const saved = JSON.stringify(await page.context().storageState());
  expect(saved).not.toContain('Amna');
});
