import { allowance } from '../responses.js';
import { readAllowance } from '../rules/allowance.js';

export function allowanceRoutes(app, context) {
  app.get('/ai/allowance', {
    schema: {
      summary: 'My messages left today; null is unlimited',
      response: { 200: allowance },
    },
    handler: ({ user }) => readAllowance(context, user),
  });
}
