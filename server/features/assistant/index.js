import { HOUR, MINUTE } from '#domain/time.js';
import { movePlans } from './queries/plans.js';
import { moveThreads } from './queries/threads.js';
import { allowanceRoutes } from './routes/allowance.js';
import { planRoutes } from './routes/plans.js';
import { reportRoutes } from './routes/reports.js';
import { threadRoutes } from './routes/threads.js';
import { dropPastUsage, refundAbandoned } from './rules/allowance.js';
import { createModel } from './rules/model/client.js';
import { ModelCalls } from './rules/model/ModelCalls.js';
import { dropUnsavedPlans, exportPlans } from './rules/plans.js';
import { exportThreads } from './rules/threads.js';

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
    { every: MINUTE, run: refundAbandoned },
    { every: HOUR, run: dropPastUsage },
    { every: HOUR, run: dropUnsavedPlans },
  ],
  start: ({ model, config }) => ({
    model: model ?? createModel(config),
    modelCalls: new ModelCalls(),
  }),
  stop: ({ modelCalls }) => modelCalls.abortAll(),
};
