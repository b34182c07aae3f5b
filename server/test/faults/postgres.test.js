import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPostgres } from '../../../scripts/support/postgres.js';
import { assertRefused } from '../support/client.js';
import { createStorage } from '../support/storage.js';
import { underLoad } from './site.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL';

test(
  'the server outlives a restart and a crash of PostgreSQL under load',
  { skip },
  async (t) => {
    const postgres = await startPostgres({ durable: true });
    const storage = await createStorage(postgres.url);
    t.after(() => storage.remove().finally(postgres.stop));

    await underLoad(storage.env, async ({ server, load }) => {
      for (const mode of ['fast', 'immediate']) {
        await postgres.halt(mode);
        assert.deepEqual(await server.guest.ok.get('/health'), { ok: true });
        assertRefused(
          await server.guest.get('/universities'),
          503,
          'unavailable'
        );
        await postgres.start();
        await load.progress(60);
      }
    });
  }
);
