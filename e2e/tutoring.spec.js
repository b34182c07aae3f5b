import { DAY, HOUR, startOfGulfDay } from '../domain/time.js';
import { addCourse } from '../server/test/support/catalog.js';
import {
  addLesson,
  addSlot,
  addTutor,
  BIO,
} from '../server/test/tutoring/support.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

test('a requested slot that the tutor accepts is confirmed, and opens a chat for both', async ({
  server,
  open,
}) => {
  const tutor = await addTutor(server, { displayName: 'Lama Qassab' });
  const student = await server.signUp({ displayName: 'Idris Fannan' });
  await addSlot(
    tutor,
    startOfGulfDay(server.clock.now()) + 2 * DAY + 16 * HOUR
  );
  const teaching = await open('/explore', { user: tutor });
  const learning = await open('/tutors', {
    user: student,
    timezoneId: 'Europe/London',
  });

  await shown(learning, 'Lama Qassab').click();
  await expect(shown(learning, 'Times are Gulf time')).toBeVisible();
  await expectAccessible(learning);
  await learning.getByRole('link', { name: /16:00/ }).click();
  await learning.getByLabel(/Note for the tutor/).fill('Limits, please');
  await button(learning, 'Send request').click();
  await expect(shown(learning, 'Requested', { exact: true })).toBeVisible();
  await expect(shown(learning, '16:00–17:00 Gulf time')).toBeVisible();

  await teaching.getByRole('tab', { name: 'Profile, 1 waiting' }).click();
  await teaching.getByRole('link', { name: /Tutoring.*1/ }).click();
  await teaching.getByRole('link', { name: /Idris Fannan.*Requested/ }).click();
  await expect(shown(teaching, 'Limits, please')).toBeVisible();
  await expectAccessible(teaching);
  await button(teaching, 'Accept').click();

  for (const page of [learning, teaching]) {
    await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();
    await page.getByRole('link', { name: 'Open chat' }).click();
    await expect(shown(page, /Lesson confirmed/)).toBeVisible();
  }
  expect(learning.url()).toBe(teaching.url());
});

test('a student applies, is verified, and offers a slot', async ({
  server,
  open,
}) => {
  const course = await addCourse(server, { title: 'Optics' });
  const user = await server.signUp({ courseIds: [course.id] });
  const page = await open('/me/tutoring', { user });
  await button(page, 'Subjects').click();
  await page.getByRole('checkbox', { name: /Optics/ }).click();
  await button(page, 'Done').click();
  await page.getByLabel('Hourly rate in AED').fill('5');
  await page.getByLabel('About your lessons').fill(BIO);
  await button(page, 'Apply').click();
  await expect(shown(page, 'Use 20 or more.')).toBeVisible();
  await page.getByLabel('Hourly rate in AED').fill('80.5');
  await expect(shown(page, 'Use a whole number.')).toBeVisible();
  await page.getByLabel('Hourly rate in AED').fill('٨٠');
  await button(page, 'Apply').click();
  await expect(shown(page, 'Application sent')).toBeVisible();

  const queue = await open('/admin/tutors', {
    user: await server.signUpAdmin(),
  });
  await button(queue, 'Verify').click();
  await expect(shown(page, 'AED 80 / hour')).toBeVisible();

  await page.getByRole('link', { name: 'New slot' }).click();
  await page.getByRole('button', { name: /^Day/ }).click();
  await page
    .getByRole('radio', { name: /^\w{3} \d/ })
    .nth(2)
    .click();
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('radio', { name: '09:30' }).click();
  await page.getByRole('radio', { name: '90 min' }).click();
  await button(page, 'Add slot').click();
  await expect(shown(page, '09:30–11:00 Gulf time')).toBeVisible();
});

test('a completed lesson is rated once, and the review shows on the tutor', async ({
  server,
  open,
}) => {
  const { student, tutor } = await addLesson(server, server.clock.now() + HOUR);
  server.clock.advance(3 * HOUR);
  const page = await open('/me/bookings', { user: student });
  await page.getByRole('radio', { name: 'Past' }).click();
  await shown(page, 'Rate', { exact: true }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel(/Your review/).fill('Clear and patient.');
  await button(page, 'Publish rating').click();
  await expect(button(page, 'Publish rating')).toBeHidden();

  const reader = await open(`/tutors/${tutor.id}`, {
    user: await server.signUp(),
  });
  await expect(reader.getByRole('article')).toContainText(
    /Student.*Clear and patient/
  );
});

test('the tutor filters and the chosen list outlast a reload', async ({
  server,
  open,
}) => {
  const course = await addCourse(server, { title: 'Statics' });
  await addTutor(server, { subjects: [course.id], hourlyRateAed: 90 });
  const page = await open('/tutors', {
    user: await server.signUp({ courseIds: [course.id] }),
  });
  await button(page, 'Course').click();
  await shown(page, 'Statics').click();
  await button(page, 'Price').click();
  await shown(page, 'Up to AED 75').click();
  await expect(shown(page, 'No tutor matches')).toBeVisible();
  await page.reload();
  await expect(button(page, `Course: ${course.code}`)).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(shown(page, 'AED 90 / hour')).toBeVisible();

  await page.getByRole('link', { name: 'My bookings' }).click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(shown(page, 'No past lessons')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Past' })).toBeChecked();
});

test('a slot that was removed by mistake comes back with Undo', async ({
  server,
  open,
}) => {
  const tutor = await addTutor(server);
  await addSlot(
    tutor,
    startOfGulfDay(server.clock.now()) + 2 * DAY + 9 * HOUR,
    90
  );
  const page = await open('/me/tutoring?show=slots', { user: tutor });
  await page.getByRole('button', { name: /^Remove the slot/ }).click();
  await expect(shown(page, 'No slots yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '09:00–10:30 Gulf time')).toBeVisible();
});

test('a slot that another student takes first leads back to the open ones', async ({
  server,
  open,
}) => {
  const tutor = await addTutor(server);
  const slot = await addSlot(tutor, server.clock.now() + 2 * DAY);
  const page = await open(
    `/bookings/new?tutorId=${tutor.id}&slotId=${slot.id}`,
    { user: await server.signUp() }
  );
  await expect(button(page, 'Send request')).toBeVisible();
  await (await server.signUp()).ok.post('/bookings', { slotId: slot.id });
  await button(page, 'Send request').click();
  await button(page, 'Choose another time').click();
  await expect(shown(page, 'No open slots')).toBeVisible();
});
