import { addCourse, addProfessor } from '../server/test/support/catalog.js';
import { signUpMany } from '../server/test/support/client.js';
import { addClass, CIVIL_TEXT } from '../server/test/support/reviews.js';
import { answerDialog, button, link } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';
import {
  fillProfessorReview,
  giveStars,
  MY_TEXT,
  reviewText,
  star,
  UNIVERSITY_CRITERIA,
} from './support/reviewForm.js';

test('a first review appears first, and the page still says "Not enough ratings"', async ({
  server,
  open,
}) => {
  const { path } = await addClass(server);
  const user = await server.signUp();
  const page = await open(path, { user });

  await link(page, 'Rate').click();
  await fillProfessorReview(page, MY_TEXT);
  await expect(page.getByTestId('review-preview')).toContainText('Student');
  await expectAccessible(page);
  await button(page, 'Publish').click();

  await expect(page).toHaveURL(path);
  await expect(page.getByRole('article')).toHaveText([new RegExp(MY_TEXT)]);
  await expect(shown(page, 'Not enough ratings')).toBeVisible();
  await expectAccessible(page);
  const { reviews } = await user.ok.get(path);
  expect(reviews.items).toMatchObject([
    {
      anonymous: true,
      ratings: {
        teaching: 5,
        grading: 4,
        communication: 3,
        difficulty: 2,
        workload: 1,
      },
    },
  ]);
});

test('rating again opens the form prefilled, and saving updates the review', async ({
  server,
  open,
}) => {
  const { path, rate, rateAll } = await addClass(server);
  const user = await server.signUp();
  await rate(user, { stars: [2, 2, 2] });
  await rateAll(await signUpMany(server, 2), () => [2, 2, 2]);
  const page = await open(path, { user });

  await link(page, 'Rate').click();
  await expect(reviewText(page)).toHaveValue(CIVIL_TEXT);
  await expect(star(page, 'Teaching quality', 2)).toBeChecked();
  await star(page, 'Teaching quality', 5).click();
  await reviewText(page).fill(MY_TEXT);
  await button(page, 'Update review').click();

  await expect(
    page.getByRole('img', { name: 'Teaching quality: 3.0 out of 5' })
  ).toBeAttached();
  await expect(
    page.getByRole('article').filter({ hasText: MY_TEXT })
  ).toBeInViewport();
  await expect(page.getByRole('article').first()).toContainText(MY_TEXT);
  expect((await user.ok.get(path)).reviewCount).toBe(3);
});

test('another course of the same professor gets a review of its own', async ({
  server,
  open,
}) => {
  const [first, second] = [await addCourse(server), await addCourse(server)];
  const { path, rate } = await addClass(server, { course: first });
  const user = await server.signUp({ courseIds: [second.id] });
  await rate(user);
  const page = await open(`${path}/review`, { user });
  await expect(reviewText(page)).toHaveValue(CIVIL_TEXT);
  const courses = page
    .getByRole('radiogroup', { name: 'Suggested courses' })
    .getByRole('radio');
  await expect(courses).toHaveText([first.code, second.code]);

  await courses.last().click();
  await expect(reviewText(page)).toHaveValue('');
  await fillProfessorReview(page, MY_TEXT);
  await button(page, 'Publish').click();

  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a missing course is added without leaving the form', async ({
  server,
  open,
}) => {
  const professor = await addProfessor(server);
  const page = await open(`/professors/${professor.id}/review`, {
    user: await server.signUp(),
  });
  await fillProfessorReview(page, MY_TEXT);
  await button(page, 'Publish').click();
  await expect(shown(page, 'This is required.')).toBeVisible();

  await button(page, 'Course').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: /^Add/ }).click();
  await sheet.getByRole('textbox').first().fill('GEO 210');
  await sheet.getByRole('textbox').last().fill('Desert Landforms');
  await sheet.getByRole('button', { name: /^Add/ }).click();
  await expect(
    button(page, 'Course: GEO 210 · Desert Landforms')
  ).toBeVisible();
  await button(page, 'Publish').click();

  await expect(page.getByRole('article')).toContainText('GEO 210');
});

test('a refused text names the words, and is published once they are gone', async ({
  server,
  open,
}) => {
  const { path } = await addClass(server);
  const page = await open(`${path}/review`, { user: await server.signUp() });
  await fillProfessorReview(page, `${MY_TEXT} Call ٠٥٠ 123 4567`);
  await button(page, 'Publish').click();

  const advice = page
    .getByRole('alert')
    .filter({ hasText: 'Remove the phone number' });
  await expect(advice).toContainText('050 123 4567');
  await expect(reviewText(page)).toHaveValue(/4567$/);

  await reviewText(page).fill(MY_TEXT);
  await expect(advice).toBeHidden();
  await button(page, 'Publish').click();
  await expect(page.getByRole('article')).toContainText(MY_TEXT);
});

test('a university review is written, edited and deleted', async ({
  server,
  open,
}) => {
  const page = await open('/universities/uaeu', {
    user: await server.signUp(),
  });
  await link(page, 'Rate').click();
  await giveStars(page, UNIVERSITY_CRITERIA, [5, 4, 3, 2, 1]);
  await reviewText(page).fill(MY_TEXT);
  await button(page, 'Publish').click();
  await expect(page.getByRole('article')).toContainText(MY_TEXT);

  await page.goto('/me/reviews');
  await link(page, 'Edit').click();
  await expect(reviewText(page)).toHaveValue(MY_TEXT);
  await reviewText(page).fill(CIVIL_TEXT);
  await button(page, 'Update review').click();
  await expect(page).toHaveURL('/me/reviews');
  await expect(page.getByRole('article')).toContainText(CIVIL_TEXT);
  await expectAccessible(page);

  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(shown(page, 'You haven’t written a review yet')).toBeVisible();
});

test('the list of universities counts a review that was just published', async ({
  server,
  open,
}) => {
  const page = await open('/explore/universities', {
    user: await server.signUp({ universityId: 'aurak' }),
  });
  const mine = page
    .getByRole('link', { name: /American University of Ras Al Khaimah/ })
    .first();

  await expect(mine).toContainText('No reviews yet');
  await mine.click();
  await link(page, 'Rate').click();
  await giveStars(page, UNIVERSITY_CRITERIA, [4, 4, 4, 4, 4]);
  await reviewText(page).fill(MY_TEXT);
  await button(page, 'Publish').click();
  await expect(page).toHaveURL('/universities/aurak');
  await button(page, 'Back').click();
  await expect(mine).toContainText('1 review');
});
