import { sql } from 'kysely';

// What a backup and a restore need that the two databases spell differently.
// Each function runs inside a transaction.

const BATCH = 2000;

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

  refreshStatistics: (db) => sql`analyze`.execute(db),
};
