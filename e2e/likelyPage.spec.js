import { signUpMany } from '../server/test/support/client.js';
import { addClass } from '../server/test/support/reviews.js';
import { button, image, link } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

const teaching = (page, score) =>
  image(page, `Teaching quality: ${score} out of 5`);

/** Searches for two namesakes, and waits until the better match is drawn ahead. */
async function searchFor(surname, { server, open }) {
  const students = await signUpMany(server, 4);
  const likely = await addClass(server, { name: `Omar ${surname}` });
  const other = await addClass(server, { name: `Lina ${surname}an` });
  await likely.rateAll(students.slice(1), () => [4, 4, 4]);
  await other.rateAll(students.slice(1), () => [2, 2, 2]);

  const [user] = students;
  const page = await open('/explore', { user });
  await page.getByRole('searchbox').fill(surname);
  await expect(page.getByLabel('Teaching quality: 4.0')).toBeAttached();
  return { page, user, likely, other };
}

test('the best match waits unseen, and another result still opens its own page', async ({
  server,
  open,
}) => {
  const { page, other } = await searchFor('Veltri', { server, open });
  await expect(teaching(page, '4.0')).toBeHidden();
  await expect(page).toHaveTitle(/^Explore/);
  await expectAccessible(page);

  const held = [];
  await page.route(`**/api${other.path}*`, (route) => held.push(route));
  await link(page, /Lina Veltrian/).click();
  await expect(page).toHaveURL(other.path);
  await expect(teaching(page, '4.0')).toBeHidden();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(teaching(page, '2.0')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('Veltri');
});

test('Back leaves nothing of the page open, and it opens again from the top', async ({
  server,
  open,
}) => {
  const { page } = await searchFor('Qorrani', { server, open });
  await link(page, /Omar Qorrani/).click();
  await page.getByRole('article').last().scrollIntoViewIfNeeded();
  await button(page, 'More').first().click();
  await expect(shown(page, 'Suggest a correction')).toBeVisible();

  await page.goBack();
  await expect(shown(page, 'Suggest a correction')).toBeHidden();
  await link(page, /Omar Qorrani/).click();
  await expect(button(page, 'Save')).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Professor');
  await expect(teaching(page, '4.0')).toBeInViewport();
});

test('a page that went stale while it waited is loaded again', async ({
  server,
  open,
}) => {
  const { page, user, likely } = await searchFor('Darwani', { server, open });
  await likely.rate(user, { stars: [2, 2, 2] });
  await page.clock.setSystemTime(Date.now() + 60_000);

  // A key press, since a pointer on the row would start the load by itself.
  await link(page, /Omar Darwani/).press('Enter');
  await expect(teaching(page, '3.5')).toBeVisible();
});
