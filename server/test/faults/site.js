import assert from 'node:assert/strict';
import { spawnServer } from '../support/cli.js';
import { assertTotalsHold } from './recount.js';
import { startWorkload } from './workload.js';

/**
 * A server process under the mixed workload, for the length of `work(site)`.
 * Afterwards nothing acknowledged may be missing, and no total may be off.
 */
export async function underLoad(settings, work) {
  const env = { ...settings, RATE_LIMITS: 'off' };
  const site = {
    async start() {
      site.server = await spawnServer(env);
      site.url = site.server.url;
    },
  };
  await site.start();
  try {
    site.load = await startWorkload(site);
    await site.load.progress(40);
    await work(site);
    await site.load.progress(40);
    await site.load.verify();
    assert.ok(
      !site.load.refusals().has('server_error'),
      site.server.output.stderr
    );
    await assertTotalsHold(env);
  } finally {
    await site.load?.stop();
    await site.server.stop('SIGKILL');
  }
}
