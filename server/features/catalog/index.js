import { addBundledUniversities } from './bundled.js';
import { universityRoutes } from './routes.js';

export default {
  routes: [universityRoutes],
  hooks: { 'database.opened': addBundledUniversities },
};
