import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { addCourse, addProfessor } from '../support/catalog.js';
import { runCli } from '../support/cli.js';
import { signUpMany, UNIVERSITY } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { addClass } from '../support/reviews.js';
import { useServer } from '../support/useServer.js';
import { find } from './support.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const student = await server.signUp();
const admin = await server.signUpAdmin();
const idsFor = async (q, filters) => idsOf(await find(student, q, filters));

test('an added or renamed professor is found at once, by either name', async () => {
  assert.deepEqual(await idsFor('omar veltri'), []);
  const { id } = await student.ok.post('/professors', {
    name: 'Omar Veltri',
    universityId: UNIVERSITY,
  });
  assert.deepEqual(await idsFor('omar veltri'), [id]);

  await admin.ok.patch(`/admin/professors/${id}`, { name: 'Omar Quastel' });
  for (const q of ['omar quastel', 'omar veltri', 'omar']) {
    const found = await find(student, q, { type: 'professor' });
    assert.deepEqual(
      found.map(({ name }) => name),
      ['Omar Quastel'],
      q
    );
  }
});

test('a merged name leads to the page that it became', async () => {
  const from = await addProfessor(server, { name: 'Nadia Brenwick' });
  const into = await addProfessor(server, { name: 'Nadia F. Qorrani' });
  assert.deepEqual(await idsFor('brenwick'), [from.id]);

  await admin.ok.post(`/admin/professors/${from.id}/merge`, {
    intoId: into.id,
  });
  assert.deepEqual(await idsFor('brenwick'), [into.id]);
  assert.deepEqual(await idsFor('nadia', { type: 'professor' }), [into.id]);
});

test('a merged course’s code leads to the course that it became', async () => {
  const from = await addCourse(server, { code: 'OPT 301', title: 'Lenses' });
  const into = await addCourse(server, { code: 'PHY 330', title: 'Lenses' });
  await admin.ok.post(`/admin/courses/${from.id}/merge`, { intoId: into.id });
  assert.deepEqual(await idsFor('lenses'), [into.id]);
  assert.deepEqual(await idsFor('opt301'), [into.id]);
});

test('a withdrawn page is left out, and a locked one is not', async () => {
  const { id } = await addProfessor(server, { name: 'Ines Drumlow' });
  const expected = { locked: [id], withdrawn: [], active: [id] };
  for (const [status, ids] of Object.entries(expected)) {
    await admin.ok.put(`/admin/professors/${id}/status`, { status });
    assert.deepEqual(await idsFor('drumlow'), ids, status);
  }
});

test('an edited university is found, and narrows a query, by its new name', async () => {
  const universityId = 'ajman-university';
  const { id } = await addProfessor(server, {
    name: 'Pia Ostwald',
    universityId,
  });
  await admin.ok.patch(`/admin/universities/${universityId}`, {
    aliases: ['Mangrove Polytechnic'],
    emirate: 'Fujairah',
  });
  assert.deepEqual(await idsFor('mangrove'), [universityId]);
  assert.deepEqual(await idsFor('ostwald mangrove'), [id]);
  assert.deepEqual(await idsFor('ostwald', { emirate: 'Fujairah' }), [id]);
});

test('a result’s score follows each review', async () => {
  const { rate, rateAll } = await addClass(server, { name: 'Ravi Thornby' });
  const reviewers = await signUpMany(server, 3);
  const rating = async () => {
    const [{ overall, reviewCount }] = await find(student, 'thornby');
    return [overall, reviewCount];
  };

  const [review] = await rateAll(reviewers, () => [2, 2, 2]);
  assert.deepEqual(await rating(), [2, 3]);
  await rate(reviewers[0], { stars: [5, 5, 5] });
  assert.deepEqual(await rating(), [3, 3]);
  await reviewers[0].ok.delete(`/reviews/${review.id}`);
  assert.deepEqual(await rating(), [null, 2]);
});

test('all that another process imports is found, also after a restart', async () => {
  const spell = (number) =>
    String(number).replace(/\d/g, (digit) => 'bdfgklmnpr'[digit]);
  const names = Array.from(
    { length: 480 },
    (_, number) => `Wendeline Yu${spell(number)}`
  );
  const file = path.join(server.env.DATA_DIR, 'roster.csv');
  await writeFile(file, ['professor', ...names].join('\n'));
  const run = await runCli(
    ['import', file, '--university', UNIVERSITY],
    server.env
  );
  assert.equal(run.code, 0, run.stderr);

  const count = async () =>
    (await server.context.search.find({ q: 'wendeline', limit: 1000 })).length;
  assert.equal(await count(), names.length);
  await server.restart();
  assert.equal(await count(), names.length);
});
