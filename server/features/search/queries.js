import { sql } from 'kysely';

/** Rows stamped after revision `since`, up to `until`, that follow the row `last`. */
const changed = (query, { since, until, last, limit }) =>
  query
    .select(['id', 'revision'])
    .where(
      last
        ? sql`(revision, id) > (${last.revision}, ${last.id})`
        : sql`revision > ${since}`
    )
    .where('revision', '<=', until)
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();

const linesOf = (column) =>
  sql`string_agg(${sql.ref(column)}, ${sql.lit('\n')})`.as('lines');

export const changedUniversities = (db, range) =>
  changed(
    db
      .selectFrom('universities')
      .select(['name', 'nameAr', 'aliases', 'emirate', 'city']),
    range
  );

/** `aliases` is joined by line breaks, which no name holds. */
export const changedProfessors = (db, range) =>
  changed(
    db
      .selectFrom('professors')
      .select((eb) => [
        'name',
        'department',
        'universityId',
        'status',
        eb
          .selectFrom('professorAliases as alias')
          .select(linesOf('alias.name'))
          .whereRef('alias.professorId', '=', 'professors.id')
          .as('aliases'),
      ]),
    range
  );

/** `formerCodes` are those of the courses merged into it, joined in the same way. */
export const changedCourses = (db, range) =>
  changed(
    db
      .selectFrom('courses')
      .select((eb) => [
        'code',
        'title',
        'universityId',
        'mergedInto',
        eb
          .selectFrom('courses as former')
          .select(linesOf('former.code'))
          .whereRef('former.mergedInto', '=', 'courses.id')
          .as('formerCodes'),
      ]),
    range
  );
