import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { OperatorError } from '#server/support/errors.js';

const FOLDER = new URL('migrations/', import.meta.url);

export const listMigrations = async () =>
  (await readdir(FOLDER)).filter((file) => file.endsWith('.sql')).sort();

const readMigration = (name) => readFile(new URL(name, FOLDER), 'utf8');

/** A file is SQL that both databases accept; a `;` at a line's end ends a statement. */
export async function applyMigration(db, name) {
  for (const statement of (await readMigration(name)).split(/;\s*$/m)) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}

/** Our tables after these migrations, each after those that it refers to. */
export async function listTables(migrations) {
  const script = (await Promise.all(migrations.map(readMigration))).join('\n');
  const tables = new Set();
  for (const [, verb, table] of script.matchAll(
    /^(create|drop) table "?(\w+)/gim
  )) {
    if (verb.toLowerCase() === 'create') tables.add(table);
    else tables.delete(table);
  }
  return [...tables];
}

async function getMigrations() {
  const names = await listMigrations();
  return Object.fromEntries(
    names.map((name) => [name, { up: (db) => applyMigration(db, name) }])
  );
}

/** Applies what is missing in one transaction, under a lock across processes. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error?.message.includes('is missing')) {
    throw new OperatorError(
      'This database was made by a newer release. Upgrade the server.'
    );
  }
  if (error) throw error;
}
