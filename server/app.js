import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import { SECOND } from '#domain/time.js';
import { identifyUser, requireSession } from './plugins/auth.js';
import { sendError } from './plugins/errors.js';
import { limitFloods } from './plugins/floodLimit.js';
import { describeApi } from './plugins/openapi.js';
import { useZodSchemas } from './plugins/schemas.js';
import { setApiHeaders } from './plugins/securityHeaders.js';
import { serveWebApp } from './plugins/webApp.js';
import { startJobs } from './support/jobs.js';

const MAX_JSON_BYTES = 128 * 1024;

/** Builds the server from an open context. Closing it leaves the context open. */
export async function buildApp(context) {
  const { config, features, log } = context;
  const app = Fastify({
    loggerInstance: log.child(
      {},
      { level: log.level === 'info' ? 'warn' : log.level }
    ),
    // A request's line would tie an address to a review, or hold a signed URL.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: 300 * SECOND,
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
  });

  useZodSchemas(app);
  app.setErrorHandler(sendError);
  await describeApi(app);

  for (const feature of features) {
    Object.assign(context, await feature.start?.(context));
  }
  const stopJobs = startJobs(
    context,
    features.flatMap(({ jobs }) => jobs ?? [])
  );
  app.addHook('onClose', async () => {
    await stopJobs();
    for (const feature of features) await feature.stop?.(context);
  });

  async function registerApi(api) {
    setApiHeaders(api);
    // In this order, so that refused requests count towards the limits too.
    identifyUser(api, context);
    await limitFloods(api, context);
    requireSession(api);
    await api.register(multipart, {
      limits: { files: 1, fields: 20, fieldSize: 4096 },
    });
    for (const routes of features.flatMap((feature) => feature.routes ?? [])) {
      api.register(async (scope) => routes(scope, context));
    }
  }

  app.register(registerApi, { prefix: '/api' });
  app.register(serveWebApp);
  await app.ready();
  return app;
}
