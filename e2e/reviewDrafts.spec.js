import { addCourse } from '../server/test/support/catalog.js';
import { addClass } from '../server/test/support/reviews.js';
import { button, link, signIn } from './support/controls.js';
import { expect, test } from './support/index.js';
import {
  fillProfessorReview,
  MY_TEXT,
  reviewText,
  star,
} from './support/reviewForm.js';

test('a draft survives leaving and a restart, until it is discarded', async ({
  server,
  open,
}) => {
  const { path } = await addClass(server);
  const page = await open(path, { user: await server.signUp() });
  await link(page, 'Rate').click();
  await star(page, 'Workload', 4).click();
  await reviewText(page).fill('Half a thought');
  await page.goBack();
  await page.reload();

  await link(page, 'Finish draft').click();
  await expect(reviewText(page)).toHaveValue('Half a thought');
  await expect(star(page, 'Workload', 4)).toBeChecked();

  await button(page, 'Discard draft').click();
  await expect(reviewText(page)).toHaveValue('');
  await page.goBack();
  await expect(link(page, 'Rate')).toBeVisible();
});

test('typed text stays when a review from another device arrives under it', async ({
  server,
  open,
}) => {
  const { path, rate } = await addClass(server);
  const user = await server.signUp();
  const page = await open(`${path}/review`, { user });
  await fillProfessorReview(page, MY_TEXT);
  await rate(user);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();

  await expect(button(page, 'Update review')).toBeVisible();
  await expect(reviewText(page)).toHaveValue(MY_TEXT);
  await button(page, 'Update review').click();
  await expect(page.getByRole('article')).toHaveText([new RegExp(MY_TEXT)]);
  await expect(link(page, 'Finish draft')).toBeHidden();
});

test('a course that was searched for is still chosen after a reload', async ({
  server,
  open,
}) => {
  const { path } = await addClass(server);
  await addCourse(server, { code: 'GEO 777', title: 'Dunes' });
  const page = await open(`${path}/review`, { user: await server.signUp() });
  await page.getByRole('button', { name: /^Course/ }).click();
  await page.getByRole('radio', { name: /Dunes/ }).click();
  await expect(page).toHaveURL(/courseId/);
  await page.reload();

  await fillProfessorReview(page, MY_TEXT);
  await expect(button(page, 'Course: GEO 777 · Dunes')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('article')).toContainText('GEO 777');
});

test.describe('when the session expires under a half-written review', () => {
  async function expireWhileWriting({ server, open }) {
    const { path } = await addClass(server);
    const author = await server.signUp();
    const page = await open(`${path}/review`, { user: author });
    await fillProfessorReview(page, MY_TEXT);
    // The server closes the session's socket, so the app finds out by itself.
    await author.ok.post('/auth/signout', {});
    await expect(page).toHaveURL('/sign-in');
    return { page, path, author };
  }

  test('the text and stars are back after sign-in', async ({
    server,
    open,
  }) => {
    const { page, author } = await expireWhileWriting({ server, open });
    await signIn(page, author.email);

    await expect(reviewText(page)).toHaveValue(MY_TEXT);
    await expect(star(page, 'Grading fairness', 4)).toBeChecked();
    await button(page, 'Publish').click();
    await expect(page.getByRole('article')).toContainText(MY_TEXT);
  });

  test('another account sees an empty form', async ({ server, open }) => {
    const { page, path } = await expireWhileWriting({ server, open });
    await signIn(page, (await server.signUp()).email);
    await expect(page).toHaveURL(/explore/);
    await page.goto(`${path}/review`);

    await expect(reviewText(page)).toHaveValue('');
    await expect(star(page, 'Grading fairness', 4)).not.toBeChecked();
    expect(
      await page.evaluate(() => JSON.stringify(localStorage))
    ).not.toContain(MY_TEXT);
  });
});
