import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toIso } from '#domain/time.js';
import { listMigrations, listTables } from '#server/db/migrate.js';
import { OperatorError } from '#server/support/errors.js';
import { holdingRemovedMedia } from '#server/support/media.js';
import { FORMAT, pathsIn } from './layout.js';
import { copyMedia, ignoreMissing, listMedia } from './mediaFiles.js';
import { writeTable } from './tableFiles.js';

async function saveTables({ db, bulk }, migrations, folder) {
  const snapshot = db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only');
  return snapshot.execute(async (frozen) => {
    const counts = {};
    for (const table of await listTables(migrations)) {
      counts[table] = await writeTable(
        folder,
        table,
        bulk.readTable(frozen, table)
      );
    }
    return counts;
  });
}

async function saveMedia({ mediaDir }, held, folder) {
  for (const file of await listMedia(mediaDir)) {
    await copyMedia(path.join(mediaDir, file), path.join(folder, file)).catch(
      ignoreMissing
    );
  }
  for (const name of await readdir(held)) {
    await copyMedia(
      path.join(held, name),
      path.join(folder, decodeURIComponent(name))
    );
  }
  const sizes = {};
  for (const file of await listMedia(folder))
    sizes[file] = (await stat(path.join(folder, file))).size;
  return sizes;
}

async function claimFolder({ mediaDir }, folder) {
  if (`${folder}${path.sep}`.startsWith(`${mediaDir}${path.sep}`)) {
    throw new OperatorError('A backup cannot go inside the media folder.');
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(
      `${folder} is not empty. Give each backup a new folder.`
    );
  }
}

/** Saves the database as of one moment, and its media, while servers go on. */
export async function backUp(context, folder) {
  await claimFolder(context.config, path.resolve(folder));
  const paths = pathsIn(folder);
  try {
    await mkdir(paths.tables, { mode: 0o700 });
    await mkdir(paths.media, { mode: 0o700 });
    const migrations = await listMigrations();
    const manifest = await holdingRemovedMedia(context, async (held) => ({
      format: FORMAT,
      createdAt: toIso(context.clock.now()),
      migrations,
      tables: await saveTables(context, migrations, paths.tables),
      media: await saveMedia(context.config, held, paths.media),
    }));
    // Written last, so a folder without it is known to be unfinished.
    await writeFile(paths.manifest, JSON.stringify(manifest, null, 2), {
      flush: true,
    });
    return manifest;
  } catch (error) {
    for (const part of Object.values(paths))
      await rm(part, { recursive: true, force: true });
    throw error;
  }
}
