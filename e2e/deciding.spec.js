import { addCourse, addProfessor } from '../server/test/support/catalog.js';
import {
  addClass,
  CIVIL_TEXT,
  professorReview,
  reportBy,
  signUpMany,
  universityReview,
} from '../server/test/support/reviews.js';
import { expect, expectAccessible, shown, test } from './support/index.js';
import { button, reviewsInOrder } from './support/reviewForm.js';

const score = (page, name) => page.getByRole('img', { name, exact: true });

test('Compare shows five criteria side by side, with the higher value highlighted', async ({
  server,
  open,
}) => {
  const students = await signUpMany(server, 3);
  for (const [index, student] of students.entries()) {
    const odd = index === 0 ? 1 : 0;
    await student.ok.put(
      '/universities/aus/review',
      universityReview({ stars: [5, 2, 4 + odd, 4, 3] })
    );
    await student.ok.put(
      '/universities/aud/review',
      universityReview({ stars: [3, 5, 4 - odd, 4, 2] })
    );
  }
  const page = await open('/universities/aus', { user: students[0] });
  await expectAccessible(page);

  await button(page, 'Compare').click();
  await expect(shown(page, 'Add one more university')).toBeVisible();
  await button(page, 'Add a university').click();
  await page.getByRole('searchbox').fill('American University in Dubai');
  await page
    .getByRole('radio', { name: /American University in Dubai/ })
    .click();
  await expect(page).toHaveURL(/ids=aus(,|%2C)aud/);
  await page.reload();

  const [sharjah, dubai] = [
    'American University of Sharjah',
    'American University in Dubai',
  ];
  for (const [criterion, first, second] of [
    ['Reputation', '5.0, highest', '3.0'],
    ['Social life', '2.0', '5.0, highest'],
    ['Clubs', '4.3, highest', '3.7'],
    ['WiFi', '4.0', '4.0'],
    ['Cost value', '3.0, highest', '2.0'],
  ]) {
    const left = await score(
      page,
      `${criterion}, ${sharjah}, ${first}`
    ).boundingBox();
    const right = await score(
      page,
      `${criterion}, ${dubai}, ${second}`
    ).boundingBox();
    expect(right.y).toBe(left.y);
    expect(right.x).toBeGreaterThan(left.x);
  }
  await expectAccessible(page);
});

test('a student chooses a professor for a course', async ({ server, open }) => {
  const course = await addCourse(server, { title: 'Optics' });
  const students = await signUpMany(server, 3);
  const weaker = await addClass(server, { course, name: 'Adel Marzan' });
  const better = await addClass(server, { course, name: 'Zainab Qorrani' });
  await addClass(server, { course, name: 'Bilal Tarfouli' });
  await weaker.rateAll(students, () => [3, 3, 3, 2, 2]);
  await better.rateAll(students, () => [5, 5, 4, 4, 5]);
  const page = await open(`/courses/${course.id}`, {
    user: await server.signUp(),
  });

  const candidates = page.getByRole('link', { name: /reviews/ });
  await expect(candidates).toHaveText([
    /Zainab Qorrani.*4\.7.*100%.*Difficulty4\.0.*Workload5\.0/,
    /Adel Marzan.*3\.0/,
    /Bilal Tarfouli.*No reviews yet/,
  ]);
  await expectAccessible(page);

  await button(page, 'Compare').click();
  await button(page, 'Remove Adel Marzan').click();
  await button(page, 'Add a professor').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Adel Marzan/ })
    .click();
  await expect(score(page, 'Overall, Adel Marzan, 3.0')).toBeVisible();
  await expect(
    score(page, 'Overall, Zainab Qorrani, 4.7, highest')
  ).toBeVisible();
  await expect(
    score(page, 'Overall, Bilal Tarfouli, Not enough ratings')
  ).toBeVisible();
  await page.getByRole('link', { name: /Zainab Qorrani/ }).click();
  await expect(page.getByRole('radio', { name: course.code })).toBeChecked();
  await button(page, 'Save').click();
  await button(page, 'View').click();

  await expect(page).toHaveURL('/me/saved');
  await expect(
    page.getByRole('link', { name: /Zainab Qorrani/ })
  ).toBeVisible();
  await expectAccessible(page);
});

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
  await expect(score(page, 'Teaching quality: 3.5 out of 5')).toBeVisible();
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
  await expect(score(page, 'Teaching quality: 5.0 out of 5')).toBeVisible();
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
  for (const name of ['Rate', 'Save', 'Report review'])
    await expect(button(page, name)).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: 'Helpful' })).toBeDisabled();
});

test('rankings allow for sample size, show the plain mean, and narrow by department', async ({
  server,
  open,
}) => {
  const students = await signUpMany(server, 10);
  const few = await addClass(server, {
    name: 'Samir Nakhlouni',
    department: 'Geology',
  });
  const many = await addClass(server, {
    name: 'Hala Rimthayli',
    department: 'Geology',
  });
  await few.rateAll(students.slice(0, 3), () => [5, 5, 5]);
  await many.rateAll(students, () => [5, 5, 4]);
  const page = await open(
    '/rankings?type=professor&universityId=zayed-university',
    { user: students[0] }
  );

  await button(page, 'Department').click();
  await page.getByRole('radio', { name: 'Geology' }).click();

  await expect(
    page.getByRole('link', { name: /Rank 1.*Hala Rimthayli.*4\.7/ })
  ).toBeVisible();
  await expect(
    page.getByRole('link', { name: /Rank 2.*Samir Nakhlouni.*5\.0/ })
  ).toBeVisible();
  await expect(page.getByRole('link', { name: /^Rank / })).toHaveCount(2);
  await expectAccessible(page);
});
