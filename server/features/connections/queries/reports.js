import { sql } from 'kysely';
import { insertIfNew } from '#server/db/insertIfNew.js';
import { pageBy } from '#server/db/pageBy.js';
import { withPerson } from './people.js';

/** A second report of the same thing by the same user changes nothing. */
export const insertReport = (db, report) =>
  insertIfNew(db, 'userReports', report);

export const listReports = (db, page) =>
  db
    .selectFrom('userReports as report')
    .innerJoin('users', 'users.id', 'report.userId')
    .$call(withPerson)
    .select([
      'report.id as reportId',
      'report.createdAt',
      'reason',
      'messageText',
      'messageSentAt',
      'users.bio',
      sql`(select count(*) from "userReports" where "userId" = users.id)`.as(
        'openReports'
      ),
    ])
    .$call(pageBy(['report.createdAt', 'report.id'], page))
    .execute();

export const deleteReport = (db, id) =>
  db
    .deleteFrom('userReports')
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirst();

export const deleteReportsOf = (db, userId) =>
  db.deleteFrom('userReports').where('userId', '=', userId).execute();

export const listReportsBy = (db, reporterId) =>
  db
    .selectFrom('userReports')
    .select(['userId', 'reason', 'createdAt'])
    .where('reporterId', '=', reporterId)
    .execute();

export const listSuspended = (db, page) =>
  db
    .selectFrom('users')
    .$call(withPerson)
    .select('suspendedAt')
    .where('suspendedAt', 'is not', null)
    .$call(pageBy(['suspendedAt', 'users.id'], page, 'desc'))
    .execute();
