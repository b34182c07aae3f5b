import { courseAdminRoutes } from './routes/courseAdmin.js';
import { courseRoutes } from './routes/courses.js';
import { importRoutes } from './routes/import.js';
import { professorAdminRoutes } from './routes/professorAdmin.js';
import { professorRoutes } from './routes/professors.js';
import { queueRoutes } from './routes/queue.js';
import { universityRoutes } from './routes/universities.js';
import { universityAdminRoutes } from './routes/universityAdmin.js';
import { addBundledUniversities } from './rules/bundled.js';
import { createCountCache } from './rules/counts.js';

export default {
  routes: [
    universityRoutes,
    universityAdminRoutes,
    professorRoutes,
    professorAdminRoutes,
    courseRoutes,
    courseAdminRoutes,
    queueRoutes,
    importRoutes,
  ],
  hooks: { 'database.opened': addBundledUniversities },
  start: () => ({ catalogCounts: createCountCache() }),
};
