import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND } from '#domain/time.js';
import { postgresBulk } from './bulk.js';
import { openPostgresChannel } from './postgresChannel.js';

const MAX_PREPARED = 1000;
const MAX_PREPARED_PARAMETERS = 40;
const statementNames = new Map();

function nameOf(text, values) {
  const isNew = !statementNames.has(text);
  const fits =
    statementNames.size < MAX_PREPARED &&
    values.length <= MAX_PREPARED_PARAMETERS;
  if (isNew && fits) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** Names each statement, so a connection parses and plans it once. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    if (!values?.length) return super.query(text, values, callback);
    return super.query({ name: nameOf(text, values), text, values });
  }
}

// Times and sums fit a double, and SQLite gives them as numbers too.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Ids and sort keys compare byte by byte, as they do in SQLite.
const KEY_TYPE = `do $$ begin
  create domain keytext as text collate "C";
exception when duplicate_object or unique_violation then null; end $$`;

export async function openPostgres(connectionString, log) {
  const settings = {
    connectionString,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
  };
  const pool = new pg.Pool({
    ...settings,
    Client: PreparingClient,
    types,
    max: 10,
    idleTimeoutMillis: 300 * SECOND,
  });
  // A lost connection fails its query; without listeners it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) =>
    log.warn({ err }, 'A database connection was lost')
  );

  try {
    await pool.query(KEY_TYPE);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return {
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    bulk: postgresBulk,
    lendTurn: (work) => work(),
    openChannel: (listeners) => openPostgresChannel(settings, listeners, log),
  };
}
