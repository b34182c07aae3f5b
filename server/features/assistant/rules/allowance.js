import { currentTier } from '#domain/accounts.js';
import { DAILY_MESSAGES } from '#domain/tiers.js';
import { DAY, startOfGulfDay, toIso } from '#domain/time.js';
import { ApiError } from '#server/support/errors.js';
import {
  countMessage,
  deleteUsageBefore,
  readUsed,
  uncountMessage,
} from '../queries/allowance.js';

const limitOf = ({ clock }, user) =>
  DAILY_MESSAGES[currentTier(user, clock.now())];

const todayOf = ({ clock }, user) => ({
  userId: user.id,
  day: startOfGulfDay(clock.now()),
});

export async function readAllowance(context, user) {
  const today = todayOf(context, user);
  const limit = limitOf(context, user);
  return {
    limit,
    remaining:
      limit === null
        ? null
        : Math.max(0, limit - (await readUsed(context.db, today))),
    resetsAt: toIso(today.day + DAY),
  };
}

/** Takes one of today's messages or answers 402. Gives a function that refunds it. */
export async function reserveMessage(context, user) {
  const today = todayOf(context, user);
  if (!(await countMessage(context.db, today, limitOf(context, user)))) {
    throw new ApiError(
      402,
      'allowance_spent',
      'You have used today’s messages to Hakeem.',
      {
        resetsAt: toIso(today.day + DAY),
      }
    );
  }
  return () => uncountMessage(context.db, today);
}

export const dropPastUsage = ({ db, clock }) =>
  deleteUsageBefore(db, startOfGulfDay(clock.now()) - DAY);
