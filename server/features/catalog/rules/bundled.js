import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { splitList } from '../queries/columns.js';
import { addMissingUniversities } from './universities.js';

const FILE = new URL('../universities.csv', import.meta.url);

export async function addBundledUniversities(context) {
  const rows = parse(await readFile(FILE), { columns: true });
  await addMissingUniversities(
    context,
    rows.map((row) => ({
      id: row.slug,
      name: row.name,
      nameAr: row.name_ar,
      aliases: splitList(row.aliases),
      emirate: row.emirate,
      city: row.city,
      websiteDomain: row.website_domain,
      emailDomains: splitList(row.email_domains),
    }))
  );
}
