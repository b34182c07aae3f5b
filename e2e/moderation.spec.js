import { signUpMany } from '../server/test/support/client.js';
import { addClass, reportBy } from '../server/test/support/reviews.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

// A server of its own, so that the queue holds only what this file reports.
test.use({
  serverOptions: { env: { CONTACT_EMAIL: 'moderators@example.test' } },
});

test('a moderator clears the queue, undoes a ruling, bars an author and reads the log', async ({
  server,
  open,
}) => {
  const [author, ...reporters] = await signUpMany(server, 4);
  const admin = await server.signUpAdmin({ displayName: 'Maha Moderator' });
  for (const [name, reports] of [
    ['Amal Visible', 1],
    ['Badr Hidden', 3],
    ['Dana Visible', 2],
  ]) {
    const { rate } = await addClass(server, { name });
    await reportBy(reporters.slice(0, reports), await rate(author));
  }
  const outcomes = async () =>
    (await author.ok.get('/me/reviews')).items.map(({ outcome }) => outcome);

  const page = await open('/admin/reviews', { user: admin });
  const press = (name) =>
    page.getByRole('button', { name, exact: true }).first().click();
  await expect(shown(page, '3 reviews are waiting')).toBeVisible();
  await expect(shown(page, 'Not about the course. (3)')).toBeVisible();
  await expectAccessible(page);

  await press('Approve');
  await expect(shown(page, 'Badr Hidden')).toHaveCount(0);
  await press('Undo');
  await expect(shown(page, 'Badr Hidden')).toBeVisible();

  await page.getByRole('checkbox', { name: /Amal Visible/ }).click();
  await page.getByRole('checkbox', { name: /Dana Visible/ }).click();
  await press('Approve 2');
  await expect(shown(page, '1 review is waiting')).toBeVisible();

  await press('Bar the author');
  await press('Bar');
  await expect(
    page.getByRole('button', { name: 'Lift the bar' })
  ).toBeVisible();
  await press('Hide');
  await expect(shown(page, 'The queue is clear')).toBeVisible();
  expect(await outcomes()).toEqual(['approved', 'hidden', 'approved']);
  expect((await author.ok.get('/me/reviews')).barred).toBe(true);

  await page.getByRole('radio', { name: 'Barred authors' }).click();
  await expect(page).toHaveURL('/admin/reviews?view=bars');
  await page.reload();
  await press('Lift the bar');
  await expect(shown(page, 'Nobody is barred')).toBeVisible();

  await page.goto('/admin/log');
  await expect(shown(page, 'Approved a review')).toHaveCount(3);
  await expect(shown(page, 'Barred a review’s author')).toBeVisible();
  await expect(shown(page, /Maha Moderator/)).toHaveCount(7);
  await expectAccessible(page);

  await press('Undo this ruling');
  await expect(shown(page, 'Undid a ruling on a review')).toHaveCount(2);
  expect(await outcomes()).toEqual(['approved', null, 'approved']);
});
