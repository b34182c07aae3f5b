import { HOUR } from '#domain/time.js';
import { allowanceRoutes } from './allowance/routes.js';
import { dropPastUsage } from './allowance/rules.js';
import { createModel } from './model/client.js';
import { ModelCalls } from './model/ModelCalls.js';
import { movePlans } from './plans/queries.js';
import { planRoutes } from './plans/routes.js';
import { dropUnsavedPlans, exportPlans } from './plans/rules.js';
import { reportRoutes } from './reports/routes.js';
import { moveThreads } from './threads/queries.js';
import { threadRoutes } from './threads/routes.js';
import { exportThreads } from './threads/rules.js';

export default {
  routes: [allowanceRoutes, threadRoutes, planRoutes, reportRoutes],
  hooks: {
    async 'course.merging'({ db }, merge) {
      await moveThreads(db, merge);
      await movePlans(db, merge);
    },
    'account.exporting': async (tx, { userId }) => ({
      hakeemThreads: await exportThreads(tx, userId),
      studyPlans: await exportPlans(tx, userId),
    }),
  },
  jobs: [
    { every: HOUR, run: dropPastUsage },
    { every: HOUR, run: dropUnsavedPlans },
  ],
  start: ({ model, config }) => ({
    model: model ?? createModel(config),
    modelCalls: new ModelCalls(),
  }),
  stop: ({ modelCalls }) => modelCalls.abortAll(),
};
