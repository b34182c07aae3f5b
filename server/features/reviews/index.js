import { myRoutes } from './routes/mine.js';
import { pageRoutes } from './routes/pages.js';
import { rankingRoutes } from './routes/rankings.js';
import { reviewRoutes } from './routes/reviews.js';
import { loadCursorKey } from './rules/cursors.js';
import { mergeCourses, mergeProfessors } from './rules/merges.js';
import {
  exportReviewData,
  refreshSignedPages,
  releaseReviewData,
} from './rules/ownData.js';
import { createPageCache } from './rules/pageCache.js';

export default {
  routes: [pageRoutes, reviewRoutes, myRoutes, rankingRoutes],
  hooks: {
    'profile.saved': refreshSignedPages,
    'account.exporting': exportReviewData,
    'account.deleting': releaseReviewData,
    'professor.merging': mergeProfessors,
    'course.merging': mergeCourses,
  },
  start: async ({ db }) => ({
    pageCache: createPageCache(),
    reviewCursorKey: await loadCursorKey(db),
  }),
};
