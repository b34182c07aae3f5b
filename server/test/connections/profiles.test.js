import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend } from '../messaging/support.js';
import { addCourse } from '../support/catalog.js';
import { signUpMany } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import { search } from './support.js';

const server = await useServer();

const addCourseIds = async (count) => {
  const ids = [];
  while (ids.length < count) ids.push((await addCourse(server)).id);
  return ids;
};

test('a profile shows shared courses and mutual connections, and no contact details', async () => {
  const [shared, theirs] = await addCourseIds(2);
  const me = await server.signUp({ courseIds: [shared] });
  const them = await server.signUp({
    displayName: 'Rawda Belkhair',
    phone: '+971501234567',
    bio: 'Chess and chemistry',
    findable: true,
    courseIds: [shared, theirs],
  });
  const [mutual, onlyTheirs] = await signUpMany(server, 2);
  await befriend(me, mutual);
  await befriend(them, mutual);
  await befriend(them, onlyTheirs);
  await me.ok.put(`/connections/${onlyTheirs.id}`);

  const profile = await me.ok.get(`/users/${them.id}`);
  assert.equal(profile.bio, 'Chess and chemistry');
  assert.deepEqual(
    profile.courses.map((course) => [course.id, course.shared]),
    [
      [shared, true],
      [theirs, false],
    ]
  );
  assert.deepEqual(
    [profile.mutualCount, profile.mutuals[0].id],
    [1, mutual.id]
  );
  const sent = JSON.stringify([profile, await search(me, 'rawda')]);
  assert.doesNotMatch(sent, /example\.test|1234567|lastSeen|verified|tier/);
});

test('courses stay private, even from a connection, until the student is findable', async () => {
  const courseIds = await addCourseIds(1);
  const [me, mutual, shy] = await signUpMany(server, 3, { courseIds });
  await befriend(me, mutual);
  await befriend(shy, mutual);
  const classmates = () => me.ok.get(`/courses/${courseIds[0]}/classmates`);
  const sharedCourses = async () =>
    (await me.ok.get('/connections/suggestions')).items[0].sharedCourses;

  assert.deepEqual((await mutual.ok.get(`/users/${shy.id}`)).courses, []);
  assert.deepEqual([idsOf(await classmates()), await sharedCourses()], [[], 0]);
  await shy.ok.patch('/me', { findable: true });
  assert.deepEqual(
    [idsOf(await classmates()), await sharedCourses()],
    [[shy.id], 1]
  );
});

test('classmates page to the end', async () => {
  const courseIds = await addCourseIds(1);
  const [me, ...others] = await signUpMany(server, 6, {
    courseIds,
    findable: true,
  });
  const listed = await readAll(me, `/courses/${courseIds[0]}/classmates`, 2);
  assert.deepEqual(idsOf(listed), others.map(({ id }) => id).sort());
});

test('suggestions give exact reasons, strongest first, and leave out who I know', async () => {
  const courseIds = await addCourseIds(2);
  const findable = true;
  const me = await server.signUp({ courseIds, major: 'Law', year: 2 });
  const classmate = await server.signUp({ courseIds, findable });
  const peer = await server.signUp({ major: 'law', year: 2, findable });
  await server.signUp({ major: 'Law', year: 3, findable });
  await server.signUp({ major: 'Law', year: 2 });
  const [asked, ...friends] = await signUpMany(server, 3, {
    courseIds,
    findable,
  });
  const acquaintance = await server.signUp();
  await me.ok.put(`/connections/${asked.id}`);
  for (const friend of friends) {
    await befriend(me, friend);
    await befriend(acquaintance, friend);
  }

  const { items } = await me.ok.get('/connections/suggestions');
  assert.deepEqual(
    items.map((one) => [
      one.id,
      one.sharedCourses,
      one.mutualCount,
      one.sameMajorAndYear,
    ]),
    [
      [classmate.id, 2, 0, false],
      [acquaintance.id, 0, 2, false],
      [peer.id, 0, 0, true],
    ]
  );
});
