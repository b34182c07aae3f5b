import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { OperatorError } from '#server/support/errors.js';

const FOLDER = new URL('migrations/', import.meta.url);

// A file is SQL that both databases accept; a `;` at a line's end ends a statement.
const fromFile = (file) => ({
  async up(db) {
    const script = await readFile(new URL(file, FOLDER), 'utf8');
    for (const statement of script.split(/;\s*$/m)) {
      if (statement.trim()) await sql.raw(statement).execute(db);
    }
  },
});

async function getMigrations() {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  return Object.fromEntries(files.map((file) => [file, fromFile(file)]));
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
