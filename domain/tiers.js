/** From least to most: each tier includes those before it. */
export const TIERS = ['free', 'pro', 'max'];
export const PAID_TIERS = ['pro', 'max'];

/** Hakeem's messages a day; null is unlimited. */
export const DAILY_MESSAGES = { free: 10, pro: 100, max: null };

export const tierIncludes = (tier, needed) =>
  TIERS.indexOf(tier) >= TIERS.indexOf(needed);
