import { addCourse, addProfessor } from '../server/test/support/catalog.js';
import { signUpMany } from '../server/test/support/client.js';
import {
  addClass,
  CIVIL_TEXT,
  professorReview,
  reportBy,
} from '../server/test/support/reviews.js';
import { button, image, link, signIn } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';
import { reviewsInOrder } from './support/reviewForm.js';

test('the course filter changes the numbers and the list, and sorting reorders it', async ({
  server,
  open,
}) => {
  const courses = [await addCourse(server), await addCourse(server)];
  const path = `/professors/${(await addProfessor(server, { courses })).id}`;
  for (const student of await signUpMany(server, 3)) {
    for (const [index, stars] of [2, 5].entries()) {
      server.clock.advance(1);
      const review = {
        stars: [stars, stars, stars],
        text: `${CIVIL_TEXT} I give it ${stars}.`,
      };
      await student.ok.put(
        `${path}/review`,
        professorReview(courses[index], review)
      );
    }
  }
  const page = await open(path, {
    user: await server.signUp(),
    viewport: { width: 390, height: 2400 },
  });
  await expect(image(page, 'Teaching quality: 3.5 out of 5')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sort by: Newest').click();
  await page.getByRole('radio', { name: 'Lowest' }).click();
  await expect
    .poll(async () =>
      (await reviewsInOrder(page))
        .map((text) => /give it (\d)/.exec(text)[1])
        .join('')
    )
    .toBe('222555');

  await page.getByRole('radio', { name: courses[1].code }).click();
  await expect(image(page, 'Teaching quality: 5.0 out of 5')).toBeVisible();
  await expect(page.getByRole('article')).toHaveText(
    Array(3).fill(/give it 5/)
  );
});

test('a review is marked helpful, and the third report hides it from all but its author', async ({
  server,
  open,
}) => {
  const { path, rate } = await addClass(server);
  const [author, reader, ...others] = await signUpMany(server, 4);
  await reportBy(others, await rate(author));
  const page = await open(path, { user: reader });

  await page.getByRole('checkbox', { name: 'Helpful' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'Helpful · 1' })
  ).toBeChecked();
  await expect
    .poll(async () => (await reader.ok.get(path)).reviews.items[0].helpfulCount)
    .toBe(1);

  await button(page, 'Report review').click();
  await page.getByRole('radio', { name: 'Not a real experience' }).click();
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByRole('article')).toHaveCount(0);

  const own = await open(path, { user: author });
  await expect(own.getByRole('article')).toContainText('only you can see it');
});

test('markup in a review stays text, and Arabic keeps its direction', async ({
  server,
  open,
}) => {
  const { path, rate } = await addClass(server);
  const markup = '<img src=x onerror=alert(1)> was on the first slide';
  const arabic = 'الشرح واضح في MATH 110! والامتحانات عادلة';
  const [first, second, reader] = await signUpMany(server, 3);
  await rate(first, { text: markup });
  await rate(second, { text: arabic });
  const page = await open(path, { user: reader });

  await expect(shown(page, markup)).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
  await expect(shown(page, arabic)).toHaveCSS('direction', 'rtl');
  await expect(shown(page, arabic)).toHaveCSS('text-align', 'right');
});

test('offline, a page opened before is shown and its writes are disabled', async ({
  server,
  open,
}) => {
  const { path, rate } = await addClass(server);
  await rate(await server.signUp());
  const page = await open(path, { user: await server.signUp() });
  await page.waitForFunction(
    (text) => JSON.stringify(localStorage).includes(text),
    CIVIL_TEXT
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, CIVIL_TEXT)).toBeVisible();
  await expect(link(page, 'Rate')).toBeDisabled();
  for (const name of ['Save', 'Report review'])
    await expect(button(page, name)).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: 'Helpful' })).toBeDisabled();
});

test('a shared link opens at its page after sign-in', async ({
  server,
  open,
}) => {
  const { path, professor } = await addClass(server);
  const sender = await open(path, {
    user: await server.signUp(),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(sender, 'Share').click();
  await expect(shown(sender, 'Link copied')).toBeVisible();

  const page = await open(
    await sender.evaluate(() => navigator.clipboard.readText())
  );
  await signIn(page, (await server.signUp()).email);

  await expect(page).toHaveURL(path);
  await expect(
    page.getByRole('heading', { name: professor.name })
  ).toBeVisible();
});
