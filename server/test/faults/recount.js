import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { readConfig } from '#server/config.js';
import { withContext } from '#server/support/commands.js';

const RATING_RECOUNT = sql`
  select "targetId", count(*) as count, sum(points) as points, sum(stars4) as difficulty
  from reviews where status = 'visible' and standing = 'current'
  group by "targetId" order by "targetId"`;

const RATING_TOTALS = sql`
  select "targetId", "reviewCount" as count, points, sum4 as difficulty
  from "ratingTotals" where "courseId" = '' and "reviewCount" > 0 order by "targetId"`;

const WRONG_VOTE_COUNTS = sql`
  select id from reviews
  where "helpfulCount" <> (select count(*) from "reviewVotes" where "reviewId" = reviews.id)`;

const WRONG_UNREAD_COUNTS = sql`
  select "conversationId" from members m
  where "unreadCount" <> (
    select count(*) from messages
    where "conversationId" = m."conversationId" and "senderId" <> m."userId"
      and seq > m."readSeq" and seq > m."clearedSeq"
      and "deletedForAll" = 0 and "hiddenForRecipient" = 0)`;

export const onInstallation = (env, work) => withContext(work, readConfig(env));

/** Every stored total equals a count of the rows behind it. */
export const assertTotalsHold = (env) =>
  onInstallation(env, async ({ db }) => {
    const rowsOf = async (query) => (await query.execute(db)).rows;
    assert.deepEqual(await rowsOf(RATING_TOTALS), await rowsOf(RATING_RECOUNT));
    assert.deepEqual(await rowsOf(WRONG_VOTE_COUNTS), []);
    assert.deepEqual(await rowsOf(WRONG_UNREAD_COUNTS), []);
  });
