import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { insertRows } from '#server/db/insertRows.js';
import { transaction } from '#server/db/transaction.js';
import { listUniversityIds, nextRevision } from './queries.js';

const FILE = new URL('universities.csv', import.meta.url);

/** Adds the bundled universities that are missing, and changes no other. */
export async function addBundledUniversities(context) {
  const known = new Set(await listUniversityIds(context.db));
  const missing = parse(await readFile(FILE), { columns: true }).filter(
    ({ slug }) => !known.has(slug)
  );
  if (missing.length === 0) return;

  await transaction(context, async ({ db }) => {
    const revision = await nextRevision(db);
    const rows = missing.map((row) => ({
      id: row.slug,
      name: row.name,
      nameAr: row.name_ar || null,
      sortKey: row.name.toLowerCase(),
      aliases: row.aliases,
      emirate: row.emirate,
      city: row.city,
      websiteDomain: row.website_domain || null,
      emailDomains: row.email_domains,
      revision,
    }));
    await insertRows(db, 'universities', rows, { skipExisting: true });
  });
}
