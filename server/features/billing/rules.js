import { currentTier } from '#domain/accounts.js';
import { tierIncludes } from '#domain/tiers.js';
import { DAY, toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { lockUser } from '#server/features/accounts/queries/users.js';
import {
  changeUser,
  readProfile,
} from '#server/features/accounts/rules/profile.js';
import { ApiError, found } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import { keepReceipt, listReceipts } from './queries.js';

const RECEIPTS = { name: 'receipt', max: 100, window: DAY };

function requireVerifier({ receiptVerifier }) {
  if (!receiptVerifier) {
    throw new ApiError(
      403,
      'purchases_unavailable',
      'Purchases are not set up on this server.'
    );
  }
  return receiptVerifier;
}

/** A purchase never lowers a tier or shortens it. */
function improves(offer, held, now) {
  const heldTier = currentTier(held, now);
  if (offer.tierExpiresAt <= now) return false;
  return offer.tier === heldTier
    ? offer.tierExpiresAt > held.tierExpiresAt
    : tierIncludes(offer.tier, heldTier);
}

/** Gives the user the best that `findReceipts(tx)` offers, and answers with their profile. */
const redeem = (context, userId, findReceipts) =>
  transaction(context, async (tx) => {
    const user = found(await lockUser(tx.db, userId));
    const best = (await findReceipts(tx))
      .map(({ tier, expiresAt }) => ({ tier, tierExpiresAt: expiresAt }))
      .reduce(
        (held, offer) => (improves(offer, held, tx.clock.now()) ? offer : held),
        user
      );
    if (best !== user) await changeUser(tx, userId, best);
    return readProfile(tx, userId);
  });

export async function verifyPurchase(context, userId, receipt) {
  const verifier = requireVerifier(context);
  await spend(context, RECEIPTS, userId);
  const purchase = await verifier.verify(receipt);
  if (!purchase)
    throw new ApiError(
      422,
      'receipt_refused',
      'The store did not confirm this purchase.'
    );

  return redeem(context, userId, async ({ db, clock }) => {
    const kept = await keepReceipt(db, {
      ...purchase,
      userId,
      createdAt: clock.now(),
    });
    if (kept?.userId !== userId) {
      throw new ApiError(
        409,
        'receipt_taken',
        'This purchase belongs to another account.'
      );
    }
    return [kept];
  });
}

export function restorePurchases(context, userId) {
  requireVerifier(context);
  return redeem(context, userId, ({ db }) => listReceipts(db, userId));
}

/** The operator's word replaces whatever the user has. Gives the expiry. */
export async function grantTier(context, userId, tier, days) {
  const tierExpiresAt =
    tier === 'free' ? null : context.clock.now() + days * DAY;
  await changeUser(context, userId, { tier, tierExpiresAt });
  return tierExpiresAt;
}

export async function exportReceipts({ db }, { userId }) {
  const receipts = await listReceipts(db, userId);
  return {
    purchases: receipts.map(({ store, tier, createdAt, expiresAt }) => ({
      store,
      tier,
      createdAt: toIso(createdAt),
      expiresAt: toIso(expiresAt),
    })),
  };
}
