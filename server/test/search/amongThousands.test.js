import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { transaction } from '#server/db/transaction.js';
import { createRandom } from '#server/demo/random.js';
import addSampleCatalog from '#server/demo/steps/10-catalog.js';
import { addCourse, addProfessor } from '../support/catalog.js';
import { useServer } from '../support/useServer.js';
import { find } from './support.js';

const rows = parse(
  await readFile(new URL('fixtures/queries.csv', import.meta.url)),
  { columns: true }
);

const server = await useServer();
const world = { sizes: { professors: 6200 }, random: createRandom(2027) };
await transaction(server.context, (tx) => addSampleCatalog(tx, world));

// The names are at one university, so the student's own gives them no help.
const universityId = 'ajman-university';
const student = await server.signUp({ universityId: 'zayed-university' });
const storedOf = (type) =>
  new Set(rows.filter((row) => row.type === type).map((row) => row.stored));
for (const name of storedOf('professor')) {
  await addProfessor(server, { name, universityId });
}
for (const label of storedOf('course')) {
  const [, code, title] = /^(\w+ \w+) (.+)$/.exec(label);
  await addCourse(server, { code, title, universityId });
}

const labelOf = ({ code, name }) => (code ? `${code} ${name}` : name);

for (const { type, stored, query } of rows) {
  test(`"${query}" finds ${stored} first`, async () => {
    for (const filters of [{}, { type }]) {
      const [first] = await find(student, query, filters);
      assert.deepEqual([first.type, labelOf(first)], [type, stored]);
    }
  });
}

test('every sample professor is found first by their own name', async () => {
  const { search } = server.context;
  const nameOf = new Map(world.professors.map(({ id, name }) => [id, name]));
  const sameName = new Intl.Collator('en', { ignorePunctuation: true });
  for (const { name } of world.random.sample(world.professors, 500)) {
    const [first] = await search.find({ q: name, type: 'professor', limit: 1 });
    assert.equal(sameName.compare(nameOf.get(first.id), name), 0, name);
  }
});
