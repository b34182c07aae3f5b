import { localBilling } from './localBilling';

/**
 * The `Billing` interface. A store release puts its own version here.
 * - `getTiers()` gives `[{ tier, dailyMessages, price }]`; `price` is the store's text, or null.
 * - `purchase(tier)` gives the updated user, or null if the buyer cancelled.
 * - `restore()` gives the updated user.
 */
export const billing = localBilling;
