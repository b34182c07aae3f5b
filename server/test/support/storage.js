import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { newId } from '#server/support/ids.js';

export async function queryPostgres(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/**
 * A throwaway data folder and, given a PostgreSQL server, a database on it.
 * `env` holds the settings that point at them.
 */
export async function createStorage(
  postgresUrl = process.env.TEST_DATABASE_URL
) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'upr-test-'));
  const name = `upr_test_${newId()}`;
  if (postgresUrl) await queryPostgres(postgresUrl, `create database ${name}`);
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: postgresUrl ? new URL(`/${name}`, postgresUrl).href : '',
    },
    async remove() {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (postgresUrl)
        await queryPostgres(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}

/** Storage that is removed when the test ends. */
export async function useStorage(t, postgresUrl) {
  const storage = await createStorage(postgresUrl);
  t.after(storage.remove);
  return storage;
}
