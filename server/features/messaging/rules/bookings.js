import { GULF_OFFSET, toIso } from '#domain/time.js';
import { newId } from '#server/support/ids.js';
import { ensureConversation } from './conversations.js';
import { append, messageIdOf } from './sending.js';
import { applyWrite } from './writeBatch.js';

// The app words the line itself; this text is for other clients and exports.
const describeLesson = (start) =>
  `Lesson confirmed for ${toIso(start + GULF_OFFSET)
    .slice(0, 16)
    .replace('T', ' at ')}, Gulf time`;

/** Posts a tutor's confirmation in the pair's conversation, and gives its id. */
export async function postBookingLine(
  tx,
  { tutorId, studentId, bookingId, start }
) {
  const { id } = await ensureConversation(tx, tutorId, studentId);
  const clientId = newId();
  await applyWrite(tx, {
    userId: tutorId,
    conversationId: id,
    apply(batch, tutor, student) {
      tutor.areStrangers = false;
      append(batch, tutor, student, {
        id: messageIdOf(tutorId, clientId),
        clientId,
        text: describeLesson(start),
        bookingId,
        bookingStart: start,
      });
    },
  });
  return id;
}
