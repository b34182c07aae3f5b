import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { inventRoster, toCsv } from '../catalog/rosters.js';
import { runCli, spawnCli, spawnServer } from '../support/cli.js';
import { useStorage } from '../support/storage.js';
import { onInstallation } from './recount.js';

const countRows = async (db, table) =>
  (
    await db
      .selectFrom(table)
      .select((row) => row.fn.countAll().as('count'))
      .executeTakeFirst()
  ).count;

test('a process killed between two statements of a migration leaves a database that starts', async (t) => {
  const { env } = await useStorage(t);
  const script = fileURLToPath(new URL('dieMigrating.js', import.meta.url));
  for (const statements of [1, 12, 40]) {
    const { signal } = spawnSync(process.execPath, [script, statements], {
      env,
    });
    assert.equal(signal, 'SIGKILL');
  }
  const server = await spawnServer(env);
  const student = await server.signUp();
  assert.equal(
    (await student.ok.get('/universities?limit=200')).items.length,
    108
  );
  await server.stop();
});

test('an import killed halfway is completed by running it again', async (t) => {
  const { env } = await useStorage(t);
  const file = path.join(env.DATA_DIR, 'roster.csv');
  await writeFile(
    file,
    toCsv(inventRoster({ rows: 30_000, professors: 10_000 }))
  );

  await onInstallation(env, async ({ db }) => {
    const { child, finished } = spawnCli(['import', file], env);
    while (child.exitCode === null && (await countRows(db, 'professors')) === 0)
      await sleep(2);
    child.kill('SIGKILL');
    await finished;
    assert.ok((await countRows(db, 'professorCourses')) < 30_000);

    assert.equal((await runCli(['import', file], env)).code, 0);
    assert.equal(await countRows(db, 'professors'), 10_000);
    assert.equal(await countRows(db, 'professorCourses'), 30_000);
  });
});
