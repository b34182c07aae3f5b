import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { runCli } from '../support/cli.js';
import { startServer } from '../support/server.js';
import { fixturePath } from './importing.js';
import { inventRoster, toCsv } from './rosters.js';

const SIZE = { rows: 6000, professors: 3000 };

async function setUp(t) {
  const server = await startServer();
  t.after(() => server.close());
  const roster = path.join(server.env.DATA_DIR, 'roster.dat');
  await writeFile(roster, toCsv(inventRoster(SIZE)));
  async function count(table) {
    const rows = await server.context.db
      .selectFrom(table)
      .select(({ fn }) => fn.countAll().as('count'))
      .execute();
    return rows[0].count;
  }
  const totals = async () => ({
    rows: await count('professorCourses'),
    professors: await count('professors'),
  });
  return { server, roster, count, totals };
}

test('upr import reports each file, and fails if it refuses one', async (t) => {
  const { server, count } = await setUp(t);
  const student = await server.signUp();
  const files = ['banner9.json', 'roster-registrar.csv'].map(fixturePath);

  const dry = await runCli(
    ['import', ...files, '--university', 'aus', '--dry-run'],
    server.env
  );
  assert.equal(dry.code, 0);
  assert.match(dry.stdout, /professors: 3 to add.*professors: 6 to add/s);
  assert.equal(await count('professors'), 0);

  const { code, stdout, stderr } = await runCli(
    ['import', 'absent.csv', ...files],
    server.env
  );
  assert.equal(code, 1);
  assert.match(
    stderr,
    /absent.csv.*no such file.*\n.*banner9.json.*--university/
  );
  assert.match(
    stdout,
    /line 6: "TBA" is a placeholder.*\n {2}professors: 6 added, 0 matched/
  );
  assert.equal(
    (await student.ok.get('/search?q=benmoor')).items[0].name,
    'Tariq Benmoor'
  );
});

test('two imports of one file at once add everything once', async (t) => {
  const { server, roster, totals } = await setUp(t);
  const runs = await Promise.all(
    [1, 2].map(() => runCli(['import', roster], server.env))
  );
  const added = runs.map(({ stdout }) =>
    Number(/professors: (\d+) added/.exec(stdout)[1])
  );
  assert.equal(added[0] + added[1], SIZE.professors);
  assert.deepEqual(await totals(), SIZE);
});
