import { addCourse } from '../server/test/support/catalog.js';
import { signUpMany } from '../server/test/support/client.js';
import { addClass, universityReview } from '../server/test/support/reviews.js';
import { button, image, link } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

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

  await link(page, 'Compare').click();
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
    const left = image(page, `${criterion}, ${sharjah}, ${first}`);
    const right = image(page, `${criterion}, ${dubai}, ${second}`);
    const offset = async () => {
      const [from, to] = [await left.boundingBox(), await right.boundingBox()];
      return { down: to.y - from.y, isToTheRight: to.x > from.x };
    };
    await expect.poll(offset).toEqual({ down: 0, isToTheRight: true });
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

  await link(page, 'Compare').click();
  await button(page, 'Remove Adel Marzan').click();
  await button(page, 'Add a professor').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Adel Marzan/ })
    .click();
  await expect(image(page, 'Overall, Adel Marzan, 3.0')).toBeVisible();
  await expect(
    image(page, 'Overall, Zainab Qorrani, 4.7, highest')
  ).toBeVisible();
  await expect(
    image(page, 'Overall, Bilal Tarfouli, Not enough ratings')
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
