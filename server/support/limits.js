import { sql } from 'kysely';
import { SECOND } from '#domain/time.js';
import { ApiError } from './errors.js';
import { digest } from './ids.js';

// Hashed, so the table holds no address and no account id.
const keyOf = (limit, subject) => digest(`${limit.name}:${subject}`);

export const tooOften = (waitMs, code = 'rate_limited') =>
  new ApiError(429, code, 'That was too often. Try again later.', {
    retryAfter: Math.ceil(waitMs / SECOND),
  });

/**
 * Counts one use of `limit` (`{ name, max, window, code? }`) by `subject`, and
 * answers 429 past it. In a transaction, a rollback gives the use back.
 */
export async function spend({ db, clock, config }, limit, subject) {
  if (!config.rateLimits) return;
  const now = clock.now();
  const lapsed = sql`"limitCounters"."resetsAt" <= ${now}`;
  const { used, resetsAt } = await db
    .insertInto('limitCounters')
    .values({
      key: keyOf(limit, subject),
      used: 1,
      resetsAt: now + limit.window,
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else "limitCounters".used + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else "limitCounters"."resetsAt" end`,
      })
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirst();
  if (used > limit.max) throw tooOften(resetsAt - now, limit.code);
}

export const resetLimit = ({ db }, limit, subject) =>
  db
    .deleteFrom('limitCounters')
    .where('key', '=', keyOf(limit, subject))
    .execute();

export const dropLapsedCounters = ({ db, clock }) =>
  db.deleteFrom('limitCounters').where('resetsAt', '<=', clock.now()).execute();
