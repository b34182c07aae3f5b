import { localVerifier } from './localVerifier.js';
import { billingRoutes } from './routes.js';
import { exportReceipts } from './rules.js';

export default {
  routes: [billingRoutes],
  hooks: { 'account.exporting': exportReceipts },
  start: ({ receiptVerifier, config, clock }) => ({
    receiptVerifier:
      receiptVerifier ?? (config.localBilling ? localVerifier(clock) : null),
  }),
};
