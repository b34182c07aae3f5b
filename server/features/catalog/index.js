import { courseRoutes } from './courses/routes.js';
import { professorRoutes } from './professors/routes.js';
import { addBundledUniversities } from './universities/bundled.js';
import { universityRoutes } from './universities/routes.js';

export default {
  routes: [universityRoutes, professorRoutes, courseRoutes],
  hooks: { 'database.opened': addBundledUniversities },
};
