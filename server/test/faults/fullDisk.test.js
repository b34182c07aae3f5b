import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../../../scripts/support/postgres.js';
import { runCli } from '../support/cli.js';
import { assertRefused, formWith } from '../support/client.js';
import { noisyPhoto } from '../support/photos.js';
import { queryPostgres } from '../support/storage.js';
import { underLoad } from './site.js';

const DISK_BYTES = 48 * 2 ** 20;

/** PostgreSQL keeps its tables on the small disk, and its log elsewhere. */
async function startPostgresOn(disk) {
  const postgres = await startPostgres();
  const location = path.join(disk, 'tables');
  execFileSync('install', ['-d', '-o', 'postgres', location]);
  await queryPostgres(
    postgres.url,
    `create tablespace small location '${location}'`
  );
  await queryPostgres(postgres.url, 'create database upr tablespace small');
  return { ...postgres, url: new URL('/upr', postgres.url).href };
}

test('a full disk gives a clear error, keeps reading, and recovers', async (t) => {
  const disk = await mkdtemp(path.join(tmpdir(), 'upr-disk-'));
  const mounted =
    spawnSync('mount', [
      '-t',
      'tmpfs',
      '-o',
      `size=${DISK_BYTES}`,
      'tmpfs',
      disk,
    ]).status === 0;
  const postgres =
    mounted && process.env.TEST_DATABASE_URL
      ? await startPostgresOn(disk)
      : null;
  t.after(async () => {
    await postgres?.stop();
    if (mounted) execFileSync('umount', ['--lazy', disk]);
    await rm(disk, { recursive: true });
  });
  if (!mounted) return t.skip('mounting a small disk needs root on Linux');

  const env = {
    DATA_DIR: path.join(disk, 'data'),
    DATABASE_URL: postgres?.url ?? '',
  };
  await underLoad(env, async ({ server, load }) => {
    const student = await server.signUp();
    const filler = path.join(disk, 'filler');
    await assert.rejects(writeFile(filler, Buffer.alloc(DISK_BYTES)), {
      code: 'ENOSPC',
    });

    while (!load.refusals().has('storage_full')) await sleep(10);
    const photo = formWith(await noisyPhoto(512).png().toBuffer());
    assertRefused(await student.post('/me/avatar', photo), 507, 'storage_full');
    assert.equal((await student.ok.get('/me')).avatarUrl, null);
    assert.match(
      (await runCli(['backup', path.join(disk, 'backup')], env)).stderr,
      /^upr: The disk is full/
    );

    await rm(filler);
    await student.ok.post('/me/avatar', photo);
  });
});
