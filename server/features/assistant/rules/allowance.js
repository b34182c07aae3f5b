import { currentTier } from '#domain/accounts.js';
import { MODEL_TIMEOUT } from '#domain/assistant.js';
import { DAILY_MESSAGES } from '#domain/tiers.js';
import { DAY, MINUTE, startOfGulfDay, toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { ApiError } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import {
  countMessage,
  deleteUsageBefore,
  insertHold,
  readUsed,
  takeHolds,
  uncountMessage,
} from '../queries/allowance.js';

// No live call lasts this long.
const ABANDONED_AFTER = MODEL_TIMEOUT + MINUTE;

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

const refundHolds = (context, ...condition) =>
  transaction(context, async ({ db }) => {
    for (const hold of await takeHolds(db, ...condition))
      await uncountMessage(db, hold);
  });

/** Takes one of today's messages or answers 402. The caller must `keep` or `refund` it. */
export async function reserveMessage(context, user) {
  const today = todayOf(context, user);
  const id = newId();
  await transaction(context, async ({ db, clock }) => {
    if (!(await countMessage(db, today, limitOf(context, user)))) {
      throw new ApiError(
        402,
        'allowance_spent',
        'You have used today’s messages to Hakeem.',
        { resetsAt: toIso(today.day + DAY) }
      );
    }
    await insertHold(db, { id, ...today, createdAt: clock.now() });
  });
  return {
    keep: () => takeHolds(context.db, 'id', '=', id),
    refund: () => refundHolds(context, 'id', '=', id),
  };
}

export const refundAbandoned = (context) =>
  refundHolds(context, 'createdAt', '<', context.clock.now() - ABANDONED_AFTER);

export const dropPastUsage = ({ db, clock }) =>
  deleteUsageBefore(db, startOfGulfDay(clock.now()) - DAY);
