import { HOUR } from '#domain/time.js';
import { listProgressOf, moveRecordings } from './queries.js';
import { libraryRoutes } from './routes/library.js';
import { watchRoutes } from './routes/watch.js';
import { dropAbandonedUploads } from './rules/files.js';
import { loadPlaybackSecret } from './rules/signing.js';

export default {
  routes: [watchRoutes, libraryRoutes],
  hooks: {
    'course.merging': ({ db }, merge) => moveRecordings(db, 'courseId', merge),
    'professor.merging': ({ db }, merge) =>
      moveRecordings(db, 'professorId', merge),
    'account.exporting': async ({ db }, { userId }) => ({
      watchProgress: await listProgressOf(db, userId),
    }),
  },
  jobs: [{ every: HOUR, run: dropAbandonedUploads }],
  start: async ({ db }) => ({ playbackSecret: await loadPlaybackSecret(db) }),
};
