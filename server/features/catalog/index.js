import { createCountCache } from './counts.js';
import { courseAdminRoutes } from './courses/adminRoutes.js';
import { courseRoutes } from './courses/routes.js';
import { importRoutes } from './import/routes.js';
import { professorAdminRoutes } from './professors/adminRoutes.js';
import { professorRoutes } from './professors/routes.js';
import { queueRoutes } from './queue/routes.js';
import { universityAdminRoutes } from './universities/adminRoutes.js';
import { addBundledUniversities } from './universities/bundled.js';
import { universityRoutes } from './universities/routes.js';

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
