import * as z from 'zod';
import { text } from '#domain/fields.js';
import { PAID_TIERS } from '#domain/tiers.js';
import { DAY } from '#domain/time.js';

export const TERM_DAYS = 30;

const localReceipt = z.object({
  store: z.literal('local'),
  tier: z.enum(PAID_TIERS),
  id: text(1, 200),
});

/**
 * A verifier gives `{ store, id, tier, expiresAt }` for a genuine receipt, else
 * null. This one takes the app's word, so nothing is paid.
 */
export const localVerifier = (clock) => ({
  async verify(receipt) {
    const { data } = localReceipt.safeParse(receipt);
    return data ? { ...data, expiresAt: clock.now() + TERM_DAYS * DAY } : null;
  },
});
