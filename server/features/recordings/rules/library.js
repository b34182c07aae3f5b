import { transaction } from '#server/db/transaction.js';
import { findProfessor } from '#server/features/catalog/queries/professors.js';
import { requireCourse } from '#server/features/catalog/rules/requireCourse.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { fieldError, found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { removeMedia } from '#server/support/media.js';
import {
  deleteRecording,
  insertRecording,
  isVideoInUse,
  listNewest,
} from '../queries.js';
import {
  mediaFile,
  moveIntoMedia,
  newIncomingFile,
  removeFile,
  resolveLinkedFile,
} from './files.js';
import { inspectVideo } from './inspectVideo.js';
import { readRecording, toRecordingPage } from './watch.js';

export const listRecordings = async (context, moderator, query) =>
  toRecordingPage(
    context,
    moderator,
    await listNewest(context.db, { ...query, userId: moderator.id }),
    query.limit
  );

async function lecturerOf(db, course, professorId) {
  if (!professorId) return null;
  const professor = await findProfessor(db, professorId);
  if (professor?.universityId !== course.universityId) {
    throw fieldError(
      400,
      'professorId',
      'lecturer_elsewhere',
      'Choose a professor of the course’s university.'
    );
  }
  return professor.mergedInto ?? professor.id;
}

const addRecording = (
  context,
  moderator,
  { courseId, professorId, ...columns }
) =>
  transaction(context, async (tx) => {
    const course = await requireCourse(tx.db, courseId);
    const id = newId();
    await insertRecording(tx.db, {
      ...columns,
      id,
      courseId: course.id,
      professorId: await lecturerOf(tx.db, course, professorId),
      createdAt: tx.clock.now(),
    });
    await audit(tx, moderator, 'recording.added', {
      type: 'recording',
      id,
      name: columns.title,
    });
    return readRecording(tx, moderator, id);
  });

/** `receive(file)` writes the video there, and gives the recording's details. */
export async function uploadRecording(context, moderator, receive) {
  const incoming = await newIncomingFile(context);
  let videoPath;
  try {
    const details = await receive(incoming);
    const video = await inspectVideo(incoming, 'file');
    videoPath = `recordings/${newId()}.${video.contentType.split('/')[1]}`;
    await moveIntoMedia(context, incoming, videoPath);
    return await addRecording(context, moderator, {
      ...details,
      ...video,
      videoPath,
      uploaded: 1,
    });
  } catch (error) {
    await removeFile(incoming);
    if (videoPath) await removeFile(mediaFile(context, videoPath));
    throw error;
  }
}

export async function linkRecording(context, moderator, details) {
  const videoPath = await resolveLinkedFile(context, details.videoPath);
  const video = await inspectVideo(mediaFile(context, videoPath), 'videoPath');
  return addRecording(context, moderator, {
    ...details,
    ...video,
    videoPath,
    uploaded: 0,
  });
}

export const removeRecording = (context, moderator, id) =>
  transaction(context, async (tx) => {
    const { title, videoPath, uploaded } = found(
      await deleteRecording(tx.db, id)
    );
    await audit(tx, moderator, 'recording.deleted', {
      type: 'recording',
      id,
      name: title,
    });
    if (uploaded && !(await isVideoInUse(tx.db, videoPath))) {
      tx.afterCommit(() => removeMedia(context, mediaFile(context, videoPath)));
    }
  });
