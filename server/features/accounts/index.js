import { HOUR } from '#domain/time.js';
import { moveEnrolments } from './queries/enrolments.js';
import { authRoutes } from './routes/auth.js';
import { avatarRoutes } from './routes/avatar.js';
import { meRoutes } from './routes/me.js';
import { dropIdleSessions } from './rules/sessions.js';

export default {
  routes: [authRoutes, meRoutes, avatarRoutes],
  hooks: { 'course.merging': ({ db }, merge) => moveEnrolments(db, merge) },
  jobs: [{ every: HOUR, run: dropIdleSessions }],
};
