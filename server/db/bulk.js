import { sql } from 'kysely';

// What a backup, a restore and seeding need that the two databases spell differently.
// Each function runs inside a transaction.

const BATCH = 2000;

/** Sorting a full table once is several times faster than keeping its index in order. */
const indexingLast = (listIndexes) => async (db, work) => {
  const { rows } = await listIndexes.execute(db);
  for (const { name } of rows) await db.schema.dropIndex(name).execute();
  await work();
  for (const { definition } of rows) await sql.raw(definition).execute(db);
};

export const sqliteBulk = {
  async *readTable(db, table) {
    const query = db.selectFrom(table).selectAll().compile();
    for await (const { rows } of db.getExecutor().stream(query, BATCH))
      yield rows;
  },

  dropTable: (db, table) => db.schema.dropTable(table).execute(),

  async checkingReferencesLast(db, work) {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    await work();
  },

  indexingLast: indexingLast(sql`
    select name, sql as definition from sqlite_schema
    where type = 'index' and sql like 'create index%'`),

  // SQLite plans well by its indexes alone.
  async refreshStatistics() {},
};

export const postgresBulk = {
  async *readTable(db, table) {
    await sql`declare reading cursor for select * from ${sql.table(table)}`.execute(
      db
    );
    for (;;) {
      const { rows } = await sql`fetch ${sql.lit(BATCH)} from reading`.execute(
        db
      );
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close reading`.execute(db);
  },

  dropTable: (db, table) => db.schema.dropTable(table).cascade().execute(),

  async checkingReferencesLast(db, work) {
    const { rows } = await sql`
      select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as rule
      from pg_constraint
      where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
      db
    );
    for (const { owner, name } of rows) {
      await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(
        db
      );
    }
    await work();
    for (const { owner, name, rule } of rows) {
      await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(rule)}`.execute(
        db
      );
    }
  },

  indexingLast: indexingLast(sql`
    select indexname as name, indexdef as definition from pg_indexes
    where schemaname = current_schema() and indexdef like 'CREATE INDEX%'`),

  refreshStatistics: (db) => sql`analyze`.execute(db),
};

/** Runs `work`, which fills empty tables, and only then indexes and checks them. */
export const loadInBulk = ({ db, bulk }, work) =>
  bulk.checkingReferencesLast(db, () => bulk.indexingLast(db, work));
