import { DAY, toIso } from '#domain/time.js';
import { PASSWORD } from '../support/client.js';
import { professorReview, universityReview } from '../support/reviews.js';
import { BIO } from '../tutoring/support.js';

function bodiesFor(ids) {
  const universityId = ids.universities;
  const courseId = ids.courses;
  const email = 'someone@example.test';
  const reason = { reason: 'This is not right.' };
  const professor = { universityId, name: 'Omar Veltri', courseId };
  const course = { universityId, code: 'PHY 101', title: 'Mechanics' };
  return {
    'POST /auth/signup': {
      email,
      password: PASSWORD,
      displayName: 'Sara',
      universityId,
    },
    'POST /auth/signin': { email, password: PASSWORD },
    'POST /auth/reset-code': { email },
    'POST /auth/reset-password': {
      email,
      code: '12345678',
      password: PASSWORD,
    },
    'PUT /me/password': {
      currentPassword: 'not the password',
      newPassword: PASSWORD,
    },
    'DELETE /me': { password: 'not the password' },
    'PUT /me/push-token': { token: 'device' },
    'POST /me/verification-code': { email },
    'POST /me/verification': { code: '12345678' },
    'POST /professors': professor,
    'POST /courses': course,
    'POST /corrections': {
      type: 'course',
      id: courseId,
      text: 'The title is old.',
    },
    'PUT /professors/:id/review': professorReview({ id: courseId }),
    'PUT /universities/:id/review': universityReview(),
    'POST /reviews/:id/reports': reason,
    'POST /users/:id/reports': reason,
    'POST /messages/:id/reports': reason,
    'POST /ai/messages/:id/reports': reason,
    'POST /conversations': { userId: ids.users },
    'PUT /me/tutoring': { bio: BIO, subjects: [courseId], hourlyRateAed: 90 },
    'POST /slots': { start: toIso(Date.now() + 9 * DAY), durationMin: 60 },
    'POST /bookings': { slotId: ids.openSlot },
    'POST /bookings/:id/review': { stars: 5 },
    'PUT /recordings/:id/progress': { positionSec: 10 },
    'POST /billing/verify': {
      receipt: { store: 'local', tier: 'pro', id: 'receipt' },
    },
    'POST /ai/threads/:id/messages': { text: 'Why?' },
    'POST /ai/plans': {
      courseId,
      examDate: ids.examDate,
      hoursPerWeek: 5,
      topics: ['Limits'],
    },
    'POST /admin/review-rulings': { decision: 'approve', ids: [ids.reviews] },
    'PUT /admin/tutors/:id': { status: 'verified' },
    'POST /recordings/link': {
      courseId,
      title: 'Lecture 2',
      videoPath: 'lecture.mp4',
    },
    'POST /admin/universities': {
      id: 'new-college',
      name: 'New College',
      emirate: 'Dubai',
      city: 'Dubai',
    },
    'POST /admin/professors': professor,
    'POST /admin/courses': course,
    'PUT /admin/professors/:id/status': { status: 'active' },
    'POST /admin/professors/:id/merge': { intoId: ids.otherProfessor },
    'POST /admin/courses/:id/merge': { intoId: ids.otherCourse },
  };
}

const queriesFor = (ids) => ({
  'GET /search': { q: 'huda' },
  'GET /users': { q: 'test' },
  'GET /professors/similar': {
    name: 'Huda Tarifi',
    universityId: ids.universities,
  },
  'GET /courses': { universityId: ids.universities },
  'GET /admin/catalog/duplicates': { universityId: ids.universities },
  'DELETE /messages/:id': { for: 'me' },
});

/** Gives, for a route, the `{ params, query, body }` of a request that it would take. */
export function validInputs(ids) {
  // A parameter's value follows from the part of the path before it.
  const byPrefix = {
    ...ids,
    saved: 'course',
    ':type': ids.courses,
    distinct: ids.otherProfessor,
    connections: ids.users,
    blocks: ids.users,
    suspensions: ids.users,
  };
  const [bodies, queries] = [bodiesFor(ids), queriesFor(ids)];

  return (route) => {
    const parts = route.replace('/ai/messages', '/answers').split('/');
    const params = parts.flatMap((part, index) =>
      part.startsWith(':')
        ? [[part.slice(1), byPrefix[parts[index - 1]] ?? 'unknown']]
        : []
    );
    return {
      params: Object.fromEntries(params),
      query: queries[route] ?? {},
      body: bodies[route],
    };
  };
}

export function pathOf(route, { params, query }) {
  const path = route
    .split(' ')[1]
    .replace(/:(\w+)/g, (_, name) => params[name]);
  const pairs = Object.entries(query).map(
    ([name, value]) => `${name}=${value}`
  );
  return `${path}?${pairs.join('&')}`;
}
