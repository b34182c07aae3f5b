import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import { UNIVERSITY_NAMES } from '#server/features/catalog/queries/columns.js';

const selectRecordings = (db, userId) =>
  db
    .selectFrom('recordings')
    .innerJoin('courses', 'courses.id', 'recordings.courseId')
    .innerJoin('universities', 'universities.id', 'courses.universityId')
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
      ...UNIVERSITY_NAMES,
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

const BY_TIME = ['recordings.createdAt', 'recordings.id'];

export const listOfCourse = precompilePage(
  BY_TIME,
  'asc',
  (db, { userId, courseId }) =>
    selectRecordings(db, userId).where('recordings.courseId', '=', courseId)
);

export const listNewest = precompilePage(BY_TIME, 'desc', (db, { userId }) =>
  selectRecordings(db, userId)
);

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

export const moveRecordings = (db, column, { fromId, intoId }) =>
  db
    .updateTable('recordings')
    .set({ [column]: intoId })
    .where(column, '=', fromId)
    .execute();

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
