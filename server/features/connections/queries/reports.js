import { sql } from 'kysely';
import { withPerson } from './people.js';

/** A second report of the same thing by the same user changes nothing. */
export const insertReport = (db, report) =>
  db
    .insertInto('userReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const listReports = (db, [createdAt, id], limit) =>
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
    .where(sql`(report."createdAt", report.id) > (${createdAt}, ${id})`)
    .orderBy('report.createdAt')
    .orderBy('report.id')
    .limit(limit)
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

export const listSuspended = (db, [since, id], limit) =>
  db
    .selectFrom('users')
    .$call(withPerson)
    .select('suspendedAt')
    .where('suspendedAt', 'is not', null)
    .where(sql`("suspendedAt", users.id) < (${since}, ${id})`)
    .orderBy('suspendedAt', 'desc')
    .orderBy('users.id', 'desc')
    .limit(limit)
    .execute();
