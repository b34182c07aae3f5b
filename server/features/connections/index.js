import { blockRoutes } from './routes/blocks.js';
import { connectionRoutes } from './routes/connections.js';
import { peopleRoutes } from './routes/people.js';
import { reportRoutes } from './routes/reports.js';
import { announceDeparture } from './rules/connections.js';
import { exportRelations } from './rules/ownData.js';
import { indexName } from './rules/search/indexing.js';
import { KnownWords } from './rules/search/knownWords.js';

export default {
  routes: [peopleRoutes, connectionRoutes, blockRoutes, reportRoutes],
  hooks: {
    'profile.saved': indexName,
    'account.deleting': announceDeparture,
    'account.exporting': exportRelations,
  },
  start: (context) => ({ nameWords: new KnownWords(context) }),
};
