import { HOUR } from '#domain/time.js';
import { dropLapsedCounters } from '#server/support/limits.js';
import { dropAbandonedHolds } from '#server/support/media.js';
import { metaRoutes } from './routes.js';

export default {
  routes: [metaRoutes],
  jobs: [
    { every: HOUR, run: dropLapsedCounters },
    { every: HOUR, run: dropAbandonedHolds },
  ],
};
