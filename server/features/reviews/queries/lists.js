import { sql } from 'kysely';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';

// Each sort is one index, read backwards. Ties go to the newer review.
const BY_TIME = ['reviews.createdAt', 'reviews.id'];
const SORTS = {
  newest: { leading: [], keysOf: () => [] },
  helpful: { leading: ['helpfulCount'], keysOf: (row) => [row.helpfulCount] },
  highest: { leading: ['points'], keysOf: (row) => [row.points] },
  lowest: { leading: [sql`(-points)`], keysOf: (row) => [-row.points] },
};

/** Where a row stands in a sort: what a cursor holds. */
export const positionOf = (sort, row) => [
  ...SORTS[sort].keysOf(row),
  row.createdAt,
  row.id,
];

// prettier-ignore
const SHOWN_COLUMNS = [
  'reviews.id', 'kind', 'targetId', 'scopeId', 'stars1', 'stars2', 'stars3',
  'stars4', 'stars5', 'points', 'wouldTakeAgain', 'grade', 'showGrade', 'text',
  'anonymous', 'verified', 'helpfulCount', 'reviews.status',
  'reviews.createdAt', 'updatedAt', 'courses.code', 'courses.title',
  'users.id as namedId', 'users.displayName', 'users.avatarUrl',
];

const OWN_COLUMNS = ['standing', 'edition', 'approvedEdition'];

/** What `presentReview` needs. An anonymous review's author is never even read. */
export const selectShown = (db) =>
  db
    .selectFrom('reviews')
    .leftJoin('courses', 'courses.id', 'reviews.scopeId')
    .leftJoin('users', (join) =>
      join.on(
        'users.id',
        '=',
        sql`case when anonymous = 0 then reviews."authorId" end`
      )
    )
    .select(SHOWN_COLUMNS);

/** Adds what `presentTarget` needs. */
export const withTarget = (query) =>
  query
    .leftJoin('professors', 'professors.id', 'reviews.targetId')
    .leftJoin('universities', 'universities.id', 'reviews.targetId')
    .leftJoin('users as tutors', 'tutors.id', 'reviews.targetId')
    .select([
      sql`coalesce(professors.name, universities.name, tutors."displayName")`.as(
        'targetName'
      ),
      'universities.nameAr as targetNameAr',
      'professors.status as targetStatus',
    ]);

const selectOthers = (db, { targetId, viewerId }) =>
  selectShown(db)
    .where('targetId', '=', targetId)
    .where('reviews.status', '=', sql.lit('visible'))
    .where('standing', '=', sql.lit('current'))
    .where('authorId', '<>', viewerId);

// As an expression, the course cannot tempt a planner away from the sort's index.
const selectOthersOfCourse = (db, values) =>
  selectOthers(db, values).where(sql`"scopeId" || ''`, '=', values.courseId);

const inEachSort = (select) =>
  Object.fromEntries(
    Object.entries(SORTS).map(([sort, { leading }]) => [
      sort,
      precompilePage([...leading, ...BY_TIME], 'desc', select),
    ])
  );

const OF_TARGET = inEachSort(selectOthers);
const OF_COURSE = inEachSort(selectOthersOfCourse);

/** A page of a target's visible reviews by others than the viewer. */
export const listOthers = (db, filter) =>
  (filter.courseId ? OF_COURSE : OF_TARGET)[filter.sort](db, filter);

const selectOwn = (db, authorId, page = {}) =>
  selectShown(db)
    .select(OWN_COLUMNS)
    .where('authorId', '=', authorId)
    .where('standing', '<>', sql.lit('deleted'))
    .$call(pageBy(BY_TIME, page, 'desc'));

export const listOwnOfTarget = precompile((db, { viewerId, targetId }) =>
  selectOwn(db, viewerId).where(sql`"targetId" || ''`, '=', targetId)
);

export const listOwn = (db, authorId, page) =>
  withTarget(selectOwn(db, authorId, page)).execute();
