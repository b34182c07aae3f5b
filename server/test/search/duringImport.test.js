import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { importFile } from '#server/features/catalog/rules/import/importFile.js';
import { CatalogSearch } from '#server/features/search/rules/catalogSearch.js';
import { inventRoster, toCsv } from '../catalog/rosters.js';
import { addProfessor } from '../support/catalog.js';
import { idsOf } from '../support/lists.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();

/** An index that, until `resume()`, reads no more than its first batch of names. */
async function startSlowSearch() {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  let batches = -Infinity;
  const search = new CatalogSearch(
    server.context.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        if (result.rows[0]?.status && ++batches > 1) await resumed;
        return result;
      },
    })
  );
  await search.catchUp();
  batches = 0;
  const idsFor = async (q) => idsOf(await search.find({ q, limit: 20 }));
  return { idsFor, resume };
}

test('a search does not wait for an import that still writes, but does for one that has ended', async () => {
  const known = await addProfessor(server, { name: 'Ines Drumlow' });
  const { idsFor, resume } = await startSlowSearch();
  const roster = toCsv(inventRoster({ rows: 600, professors: 600 }));
  await importFile(server.context, Buffer.from(roster), { fileName: 'a.csv' });

  const meanwhile = idsFor('drumlow');
  do await addProfessor(server, { name: 'Pia Ostwald' });
  while (!(await Promise.race([meanwhile, sleep(20)])));
  assert.deepEqual(await meanwhile, [known.id]);

  const last = await addProfessor(server, { name: 'Ravi Thornby' });
  const afterwards = idsFor('thornby');
  await sleep(200);
  resume();
  assert.deepEqual(await afterwards, [last.id]);
});
