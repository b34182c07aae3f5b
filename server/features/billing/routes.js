import * as z from 'zod';
import { ownUser } from '#server/features/accounts/responses.js';
import { restorePurchases, verifyPurchase } from './rules.js';

export function billingRoutes(app, context) {
  app.post('/billing/verify', {
    schema: {
      summary:
        'Set my tier from a store’s receipt; the local one is { store: "local", tier, id }',
      // The rest of a receipt is the store's own, and the verifier's to check.
      body: z.object({ receipt: z.looseObject({ store: z.string() }) }),
      response: { 200: ownUser },
    },
    handler: ({ user, body }) => verifyPurchase(context, user.id, body.receipt),
  });

  app.post('/billing/restore', {
    schema: {
      summary: 'Set my tier from the best of my unexpired receipts',
      response: { 200: ownUser },
    },
    handler: ({ user }) => restorePurchases(context, user.id),
  });
}
