import { findUser } from '#server/features/accounts/queries/users.js';
import { sendToUser } from '#server/features/messaging/rules/live.js';
import { notify } from '#server/features/messaging/rules/notify.js';

export const APPLICATION_TITLE = {
  en: 'Your tutor application',
  ar: 'طلبك للتدريس',
};

export const APPLICATION_NEWS = {
  verified: {
    en: 'You are verified. Add your first slots.',
    ar: 'تم توثيقك. أضف مواعيدك الأولى.',
  },
  rejected: {
    en: 'It was not approved. You can edit it and apply again.',
    ar: 'لم تتم الموافقة عليه. يمكنك تعديله والتقديم من جديد.',
  },
};

const BOOKING_NEWS = {
  requested: { en: 'New lesson request', ar: 'طلب درس جديد' },
  confirmed: { en: 'Your lesson is confirmed', ar: 'تم تأكيد درسك' },
  declined: {
    en: 'Your lesson request was declined',
    ar: 'لم يُقبل طلب الدرس',
  },
  cancelled: { en: 'The lesson was cancelled', ar: 'أُلغي الدرس' },
  completed: {
    en: 'How was your lesson? Rate your tutor.',
    ar: 'كيف كان الدرس؟ قيّم مدرّسك.',
  },
};

/** Refreshes both people's apps, and sends a push to the one who did not act. */
export async function announceBooking(tx, booking, actorId) {
  const { id, state, studentId, tutorId } = booking;
  for (const userId of [studentId, tutorId].filter(Boolean)) {
    sendToUser(tx, userId, { type: 'tutoring_changed' });
  }
  const recipientId = actorId === studentId ? tutorId : studentId;
  const actor = recipientId && actorId && (await findUser(tx.db, actorId));
  if (!actor) return;
  await notify(tx, recipientId, actor.displayName, BOOKING_NEWS[state], {
    link: `/bookings/${id}`,
  });
}
