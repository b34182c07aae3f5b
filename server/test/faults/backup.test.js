import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { listMedia } from '#server/backup/mediaFiles.js';
import { holdsData } from '#server/db/holdsData.js';
import { listMigrations, listTables } from '#server/db/migrate.js';
import { seed } from '#server/demo/seed.js';
import { runCli } from '../support/cli.js';
import { createStorage, useStorage } from '../support/storage.js';
import { assertTotalsHold, onInstallation } from './recount.js';
import { underLoad } from './site.js';

const TARGETS = {
  SQLite: '',
  ...(process.env.TEST_DATABASE_URL && {
    PostgreSQL: process.env.TEST_DATABASE_URL,
  }),
};

const source = await createStorage();
after(source.remove);
await onInstallation(source.env, (context) =>
  seed(context, {
    professors: 300,
    students: 200,
    reviews: 2500,
    tutors: 10,
    bookings: 50,
  })
);

let backupCount = 0;
async function backUp() {
  const folder = path.join(source.env.DATA_DIR, `backup-${++backupCount}`);
  const { code, stderr } = await runCli(['backup', folder], source.env);
  assert.equal(code, 0, stderr);
  return folder;
}

async function restoreInto(t, postgresUrl, folder) {
  const { env } = await useStorage(t, postgresUrl);
  return { env, ...(await runCli(['restore', folder], env)) };
}

/** Every row and every media file, read without the backup's own code. */
const contentsOf = (env) =>
  onInstallation(env, async ({ db, config }) => {
    const contents = {};
    for (const { name } of await db.introspection.getTables()) {
      contents[name] = (await db.selectFrom(name).selectAll().execute())
        .map((row) => JSON.stringify(row))
        .sort();
    }
    for (const file of await listMedia(config.mediaDir)) {
      contents[file] = await readFile(
        path.join(config.mediaDir, file),
        'base64'
      );
    }
    return contents;
  });

test('a backup under load restores whole, and one at rest row for row', async (t) => {
  let busy;
  await underLoad(source.env, async () => (busy = await backUp()));
  const atRest = await backUp();

  for (const [kind, postgresUrl] of Object.entries(TARGETS)) {
    const fromBusy = await restoreInto(t, postgresUrl, busy);
    assert.equal(fromBusy.code, 0, `${kind}: ${fromBusy.stderr}`);
    await assertTotalsHold(fromBusy.env);
    const photos = await onInstallation(fromBusy.env, ({ db }) =>
      db
        .selectFrom('users')
        .select('avatarUrl')
        .where('avatarUrl', 'is not', null)
        .execute()
    );
    assert.ok(photos.length > 0);
    for (const { avatarUrl } of photos) {
      assert.ok(
        existsSync(
          path.join(fromBusy.env.DATA_DIR, avatarUrl.replace('api', 'media'))
        )
      );
    }

    const fromRest = await restoreInto(t, postgresUrl, atRest);
    assert.deepEqual(
      await contentsOf(fromRest.env),
      await contentsOf(source.env)
    );
  }
});

test('restore refuses a target that holds data, and backup a folder that does', async () => {
  const folder = await backUp();
  const before = await contentsOf(source.env);
  assert.match(
    (await runCli(['restore', folder], source.env)).stderr,
    /already holds data/
  );
  assert.match(
    (await runCli(['backup', folder], source.env)).stderr,
    /is not empty/
  );
  assert.deepEqual(await contentsOf(source.env), before);
  assert.ok(existsSync(path.join(folder, 'backup.json')));
});

test('a damaged or unfinished backup is refused, and restores nothing', async (t) => {
  const folder = await backUp();
  await truncate(path.join(folder, 'tables/reviews.jsonl.gz'), 5000);
  const damaged = await restoreInto(t, undefined, folder);
  assert.match(damaged.stderr, /damaged at the table reviews/);
  assert.equal(
    await onInstallation(damaged.env, ({ db }) => holdsData(db)),
    false
  );

  await rm(path.join(folder, 'backup.json'));
  assert.match(
    (await restoreInto(t, undefined, folder)).stderr,
    /not a finished backup/
  );
});

test('a backup from before the last migration is brought forward; a newer one is refused', async (t) => {
  const folder = await backUp();
  const file = path.join(folder, 'backup.json');
  const manifest = JSON.parse(await readFile(file));
  const migrations = await listMigrations();

  await writeFile(
    file,
    JSON.stringify({ ...manifest, migrations: migrations.slice(0, -1) })
  );
  const restored = await contentsOf(
    (await restoreInto(t, undefined, folder)).env
  );
  assert.equal(restored.reviews.length, manifest.tables.reviews);
  for (const table of await listTables(migrations.slice(-1)))
    assert.ok(table in restored);

  await writeFile(
    file,
    JSON.stringify({
      ...manifest,
      migrations: [...migrations, '999-future.sql'],
    })
  );
  assert.match(
    (await restoreInto(t, undefined, folder)).stderr,
    /newer release/
  );
});
