import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

// Each sort is one index, read backwards. Ties go to the newer review.
const LEADING_KEYS = {
  newest: null,
  helpful: { column: sql`"helpfulCount"`, of: (row) => row.helpfulCount },
  highest: { column: sql`points`, of: (row) => row.points },
  lowest: { column: sql`(-points)`, of: (row) => -row.points },
};

/** Where a row stands in a sort: what a cursor holds. */
export const positionOf = (sort, row) => ({
  key: LEADING_KEYS[sort]?.of(row),
  createdAt: row.createdAt,
  id: row.id,
});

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

const isBefore = (columns, values) =>
  sql`(${sql.join(columns)}) < (${sql.join(values)})`;

function buildOthers(db, values, { sort, courseId, after }) {
  const leading = LEADING_KEYS[sort]?.column;
  const order = [
    leading ?? [],
    sql`reviews."createdAt"`,
    sql`reviews.id`,
  ].flat();
  const position = [
    leading ? [values.key] : [],
    values.createdAt,
    values.id,
  ].flat();
  let query = selectShown(db)
    .where('targetId', '=', values.targetId)
    .where('reviews.status', '=', sql.lit('visible'))
    .where('standing', '=', sql.lit('current'))
    .where('authorId', '<>', values.viewerId)
    .limit(values.count);
  // As an expression, the course cannot tempt a planner away from the sort's index.
  if (courseId) query = query.where(sql`"scopeId" || ''`, '=', values.courseId);
  if (after) query = query.where(isBefore(order, position));
  return order.reduce(
    (sorted, column) => sorted.orderBy(column, 'desc'),
    query
  );
}

const compiledShapes = new Map();

/** Up to `count` of a target's visible reviews by others than the viewer. */
export function listOthers(db, filter) {
  const { sort, courseId, after } = filter;
  const shape = `${sort} ${Boolean(courseId)} ${Boolean(after)}`;
  if (!compiledShapes.has(shape)) {
    const compiled = precompile((on, values) =>
      buildOthers(on, values, { sort, courseId, after })
    );
    compiledShapes.set(shape, compiled);
  }
  return compiledShapes.get(shape)(
    db,
    after ? { ...filter, ...after } : filter
  );
}

const selectOwn = (db, authorId) =>
  selectShown(db)
    .select(OWN_COLUMNS)
    .where('authorId', '=', authorId)
    .where('standing', '<>', sql.lit('deleted'))
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc');

export const listOwnOfTarget = precompile((db, { viewerId, targetId }) =>
  selectOwn(db, viewerId).where(sql`"targetId" || ''`, '=', targetId)
);

export const listOwn = (db, authorId, { after, count } = {}) =>
  withTarget(selectOwn(db, authorId))
    .$if(Boolean(after), (query) =>
      query.where(
        isBefore(
          [sql`reviews."createdAt"`, sql`reviews.id`],
          [after.createdAt, after.id]
        )
      )
    )
    .$if(Boolean(count), (query) => query.limit(count))
    .execute();
