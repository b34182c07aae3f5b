import { currentTier } from '#domain/accounts.js';
import { toIso } from '#domain/time.js';
import { findCourse } from '#server/features/catalog/queries/courses.js';
import { ApiError, found } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  findRecording,
  findVideo,
  listOfCourse,
  upsertProgress,
} from '../queries.js';
import { presentRecording } from './present.js';
import { issueTicket, redeemTicket } from './signing.js';

export const toRecordingPage = ({ clock }, user, rows, limit) =>
  toPage(
    rows,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (row) => presentRecording(row, currentTier(user, clock.now()))
  );

export async function listCourseRecordings(context, user, courseId, query) {
  const rows = await listOfCourse(context.db, {
    ...query,
    userId: user.id,
    courseId,
  });
  if (rows.length === 0) {
    const { mergedInto } = found(await findCourse(context.db, courseId));
    if (mergedInto)
      return listCourseRecordings(context, user, mergedInto, query);
  }
  return toRecordingPage(context, user, rows, query.limit);
}

export const readRecording = async ({ db, clock }, user, id) =>
  presentRecording(
    found(await findRecording(db, id, user.id)),
    currentTier(user, clock.now())
  );

async function requireUnlocked(context, user, id) {
  const recording = await readRecording(context, user, id);
  if (recording.locked) {
    throw new ApiError(
      403,
      'tier_required',
      'Your plan does not include this recording.',
      {
        minTier: recording.minTier,
      }
    );
  }
  return recording;
}

export async function startPlayback(context, user, id) {
  const { positionSec } = await requireUnlocked(context, user, id);
  const { ticket, expiresAt } = issueTicket(context, id);
  return {
    url: `/api/playback/${ticket}`,
    expiresAt: toIso(expiresAt),
    positionSec,
  };
}

export const openVideo = async (context, ticket) =>
  found(await findVideo(context.db, redeemTicket(context, ticket)));

export async function saveProgress(context, user, id, positionSec) {
  const { durationSec } = await requireUnlocked(context, user, id);
  await upsertProgress(context.db, {
    userId: user.id,
    recordingId: id,
    positionSec: Math.min(positionSec, durationSec),
    updatedAt: context.clock.now(),
  });
}
