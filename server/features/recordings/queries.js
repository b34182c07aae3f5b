import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

const selectRecordings = (db, userId) =>
  db
    .selectFrom('recordings')
    .innerJoin('courses', 'courses.id', 'recordings.courseId')
    .leftJoin('professors', (join) =>
      join
        .onRef('professors.id', '=', 'recordings.professorId')
        .on('professors.status', '!=', 'withdrawn')
    )
    .leftJoin('watchProgress', (join) =>
      join
        .onRef('watchProgress.recordingId', '=', 'recordings.id')
        .on('watchProgress.userId', '=', userId)
    )
    .select([
      'recordings.id',
      'recordings.courseId',
      'recordings.professorId',
      'recordings.title',
      'recordings.durationSec',
      'recordings.minTier',
      'recordings.createdAt',
      'courses.code as courseCode',
      'courses.title as courseTitle',
      'professors.name as professorName',
      'watchProgress.positionSec',
    ]);

const byId = precompile((db, { id, userId }) =>
  selectRecordings(db, userId).where('recordings.id', '=', id)
);

/** A recording with the position that the user reached in it. */
export const findRecording = async (db, id, userId) =>
  (await byId(db, { id, userId }))[0];

export const findVideo = (db, id) =>
  db
    .selectFrom('recordings')
    .select(['videoPath', 'contentType'])
    .where('id', '=', id)
    .executeTakeFirst();

const ORDER = sql`(recordings."createdAt", recordings.id)`;

const ofCourse = precompile((db, { userId, courseId, time, id, limit }) =>
  selectRecordings(db, userId)
    .where('recordings.courseId', '=', courseId)
    .where(ORDER, '>', sql`(${time}, ${id})`)
    .orderBy('recordings.createdAt')
    .orderBy('recordings.id')
    .limit(limit)
);

export const listOfCourse = (
  db,
  userId,
  courseId,
  { cursor: [time, id] = [0, ''], limit }
) => ofCourse(db, { userId, courseId, time, id, limit: limit + 1 });

const newest = precompile((db, { userId, time, id, limit }) =>
  selectRecordings(db, userId)
    .where(ORDER, '<', sql`(${time}, ${id})`)
    .orderBy('recordings.createdAt', 'desc')
    .orderBy('recordings.id', 'desc')
    .limit(limit)
);

export const listNewest = (
  db,
  userId,
  { cursor: [time, id] = [Number.MAX_SAFE_INTEGER, ''], limit }
) => newest(db, { userId, time, id, limit: limit + 1 });

export const insertRecording = (db, row) =>
  db.insertInto('recordings').values(row).execute();

export const deleteRecording = (db, id) =>
  db
    .deleteFrom('recordings')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const isVideoInUse = async (db, videoPath) =>
  Boolean(
    await db
      .selectFrom('recordings')
      .select('id')
      .where('videoPath', '=', videoPath)
      .limit(1)
      .executeTakeFirst()
  );

export const moveRecordings = async (db, column, { fromId, intoId }) =>
  void (await db
    .updateTable('recordings')
    .set({ [column]: intoId })
    .where(column, '=', fromId)
    .execute());

export const upsertProgress = precompile(
  (db, { userId, recordingId, positionSec, updatedAt }) =>
    db
      .insertInto('watchProgress')
      .values({ userId, recordingId, positionSec, updatedAt })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'recordingId'])
          .doUpdateSet({ positionSec, updatedAt })
      )
);

export const listProgressOf = (db, userId) =>
  db
    .selectFrom('watchProgress')
    .innerJoin('recordings', 'recordings.id', 'watchProgress.recordingId')
    .select(['recordingId', 'title', 'positionSec'])
    .where('userId', '=', userId)
    .execute();
