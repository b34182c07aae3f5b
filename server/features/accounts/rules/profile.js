import { currentTier } from '#domain/accounts.js';
import { toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { findUniversity } from '#server/features/catalog/queries/universities.js';
import { claimCourses } from '#server/features/catalog/rules/requireCourse.js';
import { requireUniversity } from '#server/features/catalog/rules/universities.js';
import { found } from '#server/support/errors.js';
import { runHook } from '#server/support/hooks.js';
import {
  listEnrolledCourses,
  replaceEnrolments,
} from '../queries/enrolments.js';
import { findUser, lockUser, updateUser } from '../queries/users.js';

export async function readProfile({ db, clock }, userId) {
  const user = found(await findUser(db, userId));
  const courses = await listEnrolledCourses(db, userId);
  return {
    ...user,
    university: await findUniversity(db, user.universityId),
    courses,
    courseIds: courses.map(({ id }) => id),
    tier: currentTier(user, clock.now()),
    verified: user.verifiedUniversityId === user.universityId,
    suspended: user.suspendedAt !== null,
    tierExpiresAt: toIso(user.tierExpiresAt),
    lastSeenAt: toIso(user.lastSeenAt),
    termsAcceptedAt: toIso(user.termsAcceptedAt),
    createdAt: toIso(user.createdAt),
  };
}

async function enrol({ db }, { id, universityId }, courseIds) {
  const current = await claimCourses(db, courseIds, {
    field: 'courseIds',
    universityId,
  });
  await replaceEnrolments(db, id, current);
}

const toColumn = ([name, value]) => [
  name,
  typeof value === 'boolean' ? Number(value) : value,
];

/** The one way to change a user, for other features too: role, tier, suspension. */
export const changeUser = (context, userId, changes) =>
  transaction(context, async (tx) => {
    const columns = Object.entries(changes).map(toColumn);
    if (columns.length > 0)
      await updateUser(tx.db, userId, Object.fromEntries(columns));
    await runHook(tx, 'profile.saved', { userId, changes });
    tx.bus.publish('user.changed', { userId });
  });

export const saveProfile = (context, userId, { courseIds, ...changes }) =>
  transaction(context, async (tx) => {
    const before = found(await lockUser(tx.db, userId));
    const after = { ...before, ...changes };
    const hasMoved = after.universityId !== before.universityId;
    if (hasMoved) await requireUniversity(tx.db, after.universityId);
    if (courseIds || hasMoved) await enrol(tx, after, courseIds ?? []);
    await changeUser(tx, userId, changes);
    return readProfile(tx, userId);
  });
