import { toIso } from '#domain/time.js';
import { localVerifier } from './localVerifier.js';
import { listReceipts } from './queries.js';
import { billingRoutes } from './routes.js';

async function exportReceipts({ db }, { userId }) {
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

export default {
  routes: [billingRoutes],
  hooks: { 'account.exporting': exportReceipts },
  start: ({ receiptVerifier, config, clock }) => ({
    receiptVerifier:
      receiptVerifier ?? (config.localBilling ? localVerifier(clock) : null),
  }),
};
