import { PLANNED_AHEAD } from '#domain/tutoring.js';
import { transaction } from '#server/db/transaction.js';
import { lockUser } from '#server/features/accounts/queries/users.js';
import { changeUser } from '#server/features/accounts/rules/profile.js';
import { claimCourses } from '#server/features/catalog/rules/requireCourse.js';
import { sendToUser } from '#server/features/messaging/rules/live.js';
import { notify } from '#server/features/messaging/rules/notify.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { requirePublishable } from '#server/features/reviews/rules/textCheck.js';
import { found } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  findTutor,
  listApplications,
  replaceSubjects,
  saveTutor,
  setTutorStatus,
} from '../queries/tutors.js';
import { callOff } from './endings.js';
import { APPLICATION_NEWS, APPLICATION_TITLE } from './news.js';
import { readSlots } from './slots.js';
import { presentTutors } from './tutors.js';

export async function readOwnTutoring(context, userId) {
  const row = await findTutor(context.db, userId);
  if (!row) return { profile: null, slots: [] };
  const [profile] = await presentTutors(context.db, [row]);
  return { profile, slots: await readSlots(context, userId, PLANNED_AHEAD) };
}

/** Applies, or applies again after a rejection. A verified tutor stays verified. */
export async function saveOffer(context, userId, { subjects, ...offer }) {
  requirePublishable(offer.bio, 'bio');
  await transaction(context, async (tx) => {
    const { universityId } = found(await lockUser(tx.db, userId));
    const before = await findTutor(tx.db, userId);
    const { status, appliedAt } =
      before && before.status !== 'rejected'
        ? before
        : { status: 'pending', appliedAt: tx.clock.now() };
    await saveTutor(tx.db, {
      ...offer,
      userId,
      universityId,
      status,
      appliedAt,
    });
    await replaceSubjects(
      tx.db,
      userId,
      await claimCourses(tx.db, subjects, { field: 'subjects' })
    );
  });
  return readOwnTutoring(context, userId);
}

export async function readApplications({ db }, query) {
  const rows = await listApplications(db, query);
  const page = toPage(rows, query.limit, (row) => [row.appliedAt, row.id]);
  return { ...page, items: await presentTutors(db, page.items) };
}

const RULINGS = {
  verified: { role: 'tutor', action: 'tutor.verify' },
  rejected: { role: 'student', action: 'tutor.reject' },
};

/** Rejecting a verified tutor takes the mark back, and calls their lessons off. */
export const ruleOnTutor = (context, moderator, userId, status) =>
  transaction(context, async (tx) => {
    const user = await lockUser(tx.db, userId);
    if (found(await findTutor(tx.db, userId)).status === status) return;

    const { role, action } = RULINGS[status];
    await setTutorStatus(tx.db, userId, status);
    if (user.role !== 'admin') await changeUser(tx, userId, { role });
    if (status === 'rejected') {
      await callOff(tx, userId, ({ tutorId }) => tutorId === userId);
    }
    await audit(tx, moderator, action, { type: 'user', id: userId });
    sendToUser(tx, userId, { type: 'tutoring_changed' });
    await notify(tx, userId, APPLICATION_TITLE, APPLICATION_NEWS[status], {
      link: '/me/tutoring',
    });
  });
