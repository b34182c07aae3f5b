import { STORAGE_KEYS } from '../constants/storageKeys.js';
import { UNIVERSITY } from '../server/test/support/client.js';
import { expect, shown, test } from './support/index.js';

test('a page opened before is there offline after a restart', async ({
  server,
  open,
}) => {
  const user = await server.signUp();
  const { id } = await user.ok.post('/professors', {
    name: 'Omar Veltri',
    universityId: UNIVERSITY,
  });
  const page = await open(`/professors/${id}`, {
    user,
    serviceWorkers: 'allow',
  });
  await expect(shown(page, 'Omar Veltri').first()).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() =>
      page.evaluate((key) => localStorage.getItem(key), STORAGE_KEYS.queryCache)
    )
    .toContain('Omar Veltri');

  await server.stop();
  try {
    await page.reload();
    await expect(
      page.getByRole('status').filter({ hasText: 'Offline' })
    ).toBeVisible();
    await expect(shown(page, 'Omar Veltri').first()).toBeVisible();

    await page.goto('/me/reviews');
    await expect(shown(page, 'No connection')).toBeVisible();
  } finally {
    await server.start();
  }
  await expect(shown(page, 'No connection')).toBeHidden();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('the page says that it is loading until the app has arrived', async ({
  open,
}) => {
  const page = await open('/sign-in');
  const spinner = page.getByRole('progressbar', { name: 'Loading' });
  await expect(shown(page, 'Who should you take?')).toBeVisible();
  await expect(spinner).toHaveCount(0);

  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  await expect(spinner).toBeVisible();
});
