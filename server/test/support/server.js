import { buildApp } from '#server/app.js';
import { readConfig } from '#server/config.js';
import { openContext } from '#server/context.js';
import { changeUser } from '#server/features/accounts/rules/profile.js';
import { createLog } from '#server/support/log.js';
import { createClient, signUp } from './client.js';
import { createClock } from './clock.js';
import { createStorage } from './storage.js';

/**
 * The real server in this process, on a free port and its own database.
 * `env` adds settings; other options replace parts of the context.
 */
export async function startServer({ env, demo, ...parts } = {}) {
  const server = {};
  const storage = await createStorage();
  const clock = createClock();
  let port = 0;

  async function start() {
    const config = readConfig(server.env, { demo });
    server.context = await openContext(config, {
      clock,
      log: createLog('error'),
      ...parts,
    });
    server.app = await buildApp(server.context);
    // The app reads the server's time from this header.
    server.app.server.prependListener('request', (_request, response) =>
      response.setHeader('date', new Date(clock.now()).toUTCString())
    );
    server.url = await server.app.listen({ port, host: '127.0.0.1' });
    port = server.app.server.address().port;
  }

  async function stop() {
    const closing = server.app.close();
    server.app.server.closeAllConnections();
    await closing;
    await server.context.close();
  }

  Object.assign(server, {
    env: { ...storage.env, ...env },
    clock,
    start,
    stop,
    guest: createClient(server),
    signUp: (profile) => signUp(server, profile),
    async signUpAdmin(profile) {
      const admin = await signUp(server, profile);
      await changeUser(server.context, admin.id, { role: 'admin' });
      return admin;
    },
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop();
      await storage.remove();
    },
  });
  await start();
  return server;
}
