import { HOUR } from '#domain/time.js';
import { dropLapsedCounters } from '#server/support/limits.js';
import { metaRoutes } from './routes.js';

export default {
  routes: [metaRoutes],
  jobs: [{ every: HOUR, run: dropLapsedCounters }],
};
