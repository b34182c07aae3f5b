import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { currentRevision } from '#server/features/catalog/queries/entries.js';
import { importFile } from '#server/features/catalog/rules/import/importFile.js';
import { useServer } from '../support/useServer.js';
import { addedBy, rosterOf } from './importing.js';
import { toCsv } from './rosters.js';

const server = await useServer();
const { context } = server;
const { items } = await server.guest.ok.get('/universities?limit=200');
const unused = items.map(({ id }) => id);

const HEADER = ['professor', 'department', 'subject description', 'code'];
const file = fc.array(
  fc.tuple(
    fc.constantFrom('Ali Hamdoun', 'HAMDOUN, ALI', 'Lina Haddar', 'TBA'),
    fc.constantFrom('', '', 'Law', 'Physics'),
    fc.constantFrom('', 'History'),
    fc.constantFrom('', 'ART 101', 'LAW 202')
  ),
  { minLength: 1, maxLength: 6 }
);

const run = (university, rows, dryRun) =>
  importFile(context, Buffer.from(toCsv([HEADER, ...rows])), {
    fileName: 'rows',
    university,
    dryRun,
  });

test('a dry run foretells an import, row order changes nothing, and neither does a rerun', () =>
  fc.assert(
    fc.asyncProperty(file, file, async (earlier, rows) => {
      const [one, other] = unused.splice(0, 2);
      await Promise.all([run(one, earlier), run(other, earlier)]);
      const foretold = await run(one, rows, true);
      const [report] = await Promise.all([
        run(one, rows),
        run(other, [...rows].reverse()),
      ]);
      assert.deepEqual(addedBy(report), addedBy(foretold));
      assert.deepEqual(
        await rosterOf(server, one),
        await rosterOf(server, other)
      );

      const revision = await currentRevision(context.db);
      await run(one, rows);
      assert.equal(await currentRevision(context.db), revision);
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true }
  ));
