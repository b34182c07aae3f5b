import { disownBars } from './queries.js';
import { moderationRoutes } from './routes.js';

export default {
  routes: [moderationRoutes],
  hooks: {
    'account.deleting': ({ db }, { userId }) => disownBars(db, userId),
  },
};
