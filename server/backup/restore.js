import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { loadInBulk } from '#server/db/bulk.js';
import { holdsData } from '#server/db/holdsData.js';
import { insertRows } from '#server/db/insertRows.js';
import {
  applyMigration,
  listMigrations,
  listTables,
} from '#server/db/migrate.js';
import { transaction } from '#server/db/transaction.js';
import { OperatorError } from '#server/support/errors.js';
import { FORMAT, pathsIn } from './layout.js';
import { copyMedia, listMedia } from './mediaFiles.js';
import { readTable } from './tableFiles.js';

const damaged = (part) =>
  new OperatorError(`The backup is damaged at ${part}. Nothing was restored.`);

async function readManifest(folder, known) {
  const manifest = await readFile(pathsIn(folder).manifest, 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (!manifest?.migrations)
    throw new OperatorError(
      `${folder} is not a finished backup: it has no readable backup.json.`
    );
  if (
    manifest.format !== FORMAT ||
    manifest.migrations.some((name, index) => name !== known[index])
  ) {
    throw new OperatorError(
      'This backup was made by a newer release. Upgrade the server first.'
    );
  }
  return manifest;
}

async function checkMedia(folder, sizes) {
  for (const [file, size] of Object.entries(sizes)) {
    const details = await stat(path.join(folder, file)).catch(() => null);
    if (details?.size !== size) throw damaged(`media/${file}`);
  }
}

async function* checkedBatches(folder, table, expected) {
  let count = 0;
  try {
    for await (const rows of readTable(folder, table)) {
      count += rows.length;
      yield rows;
    }
  } catch {
    count = NaN;
  }
  if (count !== expected) throw damaged(`the table ${table}`);
}

/** Goes back to the backup's schema, fills it, and migrates forward from there. */
async function loadTables(tx, folder, manifest, migrations) {
  const { db, bulk } = tx;
  for (const table of (await listTables(migrations)).reverse())
    await bulk.dropTable(db, table);
  for (const name of manifest.migrations) await applyMigration(db, name);
  await loadInBulk(tx, async () => {
    for (const table of await listTables(manifest.migrations)) {
      await db.deleteFrom(table).execute();
      for await (const rows of checkedBatches(
        folder,
        table,
        manifest.tables[table]
      )) {
        await insertRows(db, table, rows);
      }
    }
  });
  for (const name of migrations.slice(manifest.migrations.length))
    await applyMigration(db, name);
  await bulk.refreshStatistics(db);
}

/** Restores into an installation that holds nothing yet, all or nothing. */
export async function restore(context, folder) {
  const migrations = await listMigrations();
  const manifest = await readManifest(folder, migrations);
  const paths = pathsIn(folder);

  await transaction(context, async (tx) => {
    if (await holdsData(tx.db)) {
      throw new OperatorError(
        'The target already holds data. Restore into a new DATA_DIR or an empty database.'
      );
    }
    await checkMedia(paths.media, manifest.media);
    await loadTables(tx, paths.tables, manifest, migrations);
    for (const file of await listMedia(paths.media)) {
      await copyMedia(
        path.join(paths.media, file),
        path.join(tx.config.mediaDir, file)
      );
    }
  });
  return manifest;
}
