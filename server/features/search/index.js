import { CatalogSearch } from './rules/catalogSearch.js';
import { searchRoutes } from './routes.js';

// A search catches up by itself. Following between searches keeps that wait short.
const FOLLOW_EVERY_MS = 250;

export default {
  routes: [searchRoutes],
  jobs: [{ every: FOLLOW_EVERY_MS, run: ({ search }) => search.catchUp() }],
  start: ({ db }) => ({ search: new CatalogSearch(db) }),
};
