import {
  SAMPLE_ACCOUNTS,
  SAMPLE_PASSWORD,
} from '../../server/demo/accounts.js';
import { createClient } from '../../server/test/support/client.js';

async function signIn(server, email) {
  const { token } = await server.guest.ok.post('/auth/signin', {
    email,
    password: SAMPLE_PASSWORD,
  });
  return createClient(server, token);
}

async function findSamples({ student, pro }) {
  const firstOf = async (path, user = student) =>
    (await user.ok.get(path)).items[0];
  const { universityId, courseIds } = await student.ok.get('/me');
  const ranked = (
    await student.ok.get(`/rankings/professors?universityId=${universityId}`)
  ).items;
  const tutor = await student.ok.get(
    `/tutors/${(await firstOf('/tutors')).id}`
  );
  const thread =
    (await firstOf('/ai/threads')) ??
    (await student.ok.post('/ai/threads', { courseId: courseIds[0] }));
  return {
    university: universityId,
    course: courseIds[0],
    professor: ranked[0].id,
    rival: ranked[1].id,
    person: (await firstOf('/connections')).id,
    conversation: (
      await student.ok.post('/conversations', {
        userId: (await pro.ok.get('/me')).id,
      })
    ).id,
    tutor: tutor.id,
    slot: tutor.slots[0].id,
    booking: (await firstOf('/bookings')).id,
    thread: thread.id,
    plan: (await firstOf('/ai/plans', pro)).id,
    recording: (await firstOf(`/courses/${courseIds[0]}/recordings`, pro)).id,
  };
}

const urlsFor = (ids) => ({
  guest: [
    '/sign-in',
    '/sign-up',
    '/reset-password',
    '/legal/guidelines',
    '/legal/terms',
    '/legal/privacy',
    '/legal/contact',
  ],
  newcomer: ['/onboarding'],
  student: [
    '/explore',
    '/explore/universities',
    '/explore/courses',
    '/rankings',
    `/professors/${ids.professor}`,
    `/professors/${ids.professor}/review`,
    '/professors/new',
    `/universities/${ids.university}`,
    `/universities/${ids.university}/review`,
    `/universities/${ids.university}/courses`,
    `/universities/${ids.university}/professors`,
    `/courses/${ids.course}`,
    `/compare?type=university&ids=${ids.university},aus`,
    `/compare?type=professor&ids=${ids.professor},${ids.rival}`,
    `/suggest-correction?type=professor&id=${ids.professor}`,
    '/messages',
    '/messages/people',
    `/conversations/${ids.conversation}`,
    `/people/${ids.person}`,
    '/tutors',
    `/tutors/${ids.tutor}`,
    `/bookings/new?tutorId=${ids.tutor}&slotId=${ids.slot}`,
    `/bookings/${ids.booking}`,
    '/hakeem',
    `/threads/${ids.thread}`,
    '/plans/new',
    '/paywall',
    '/profile',
    '/me/edit',
    '/me/settings',
    '/me/privacy',
    '/me/password',
    '/me/verify',
    '/me/delete',
    '/me/reviews',
    '/me/saved',
    '/me/connections',
    '/me/blocked',
    '/me/bookings',
    '/me/tutoring',
    '/no-such-page',
  ],
  pro: ['/me/plans', `/plans/${ids.plan}`, `/recordings/${ids.recording}`],
  tutor: ['/me/tutoring', '/me/tutoring/edit', '/me/tutoring/slot'],
  admin: [
    '/admin',
    '/admin/reviews',
    '/admin/people',
    '/admin/tutors',
    '/admin/answers',
    '/admin/log',
    '/admin/catalog',
    `/admin/catalog/edit?type=professor&id=${ids.professor}`,
    '/admin/import',
    '/admin/coverage',
    '/admin/recordings',
    '/admin/recordings/new',
  ],
});

/** Every screen of the app on a server with sample data: `{ url, user }` by who sees it. */
export async function planTour(server) {
  const users = { newcomer: await server.signUp({ onboarded: undefined }) };
  for (const [kind, email] of Object.entries(SAMPLE_ACCOUNTS))
    users[kind] = await signIn(server, email);
  const ids = await findSamples(users);
  const visits = Object.entries(urlsFor(ids)).map(([kind, urls]) => ({
    user: users[kind],
    urls,
  }));
  return { users, ids, visits };
}

/** Waits until the screen has drawn what it was loading, and stands still. */
export async function settle(page) {
  const root = page.locator('#root');
  const loading = root
    .getByRole('progressbar', { name: /^(Loading|جار)/ })
    .filter({ visible: true });
  for (let before = null; ; await page.waitForTimeout(250)) {
    const text = await root.innerText();
    if (text && text === before && (await loading.count()) === 0) return;
    before = text;
  }
}
