import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCourse, addProfessor } from '../support/catalog.js';
import { assertRefused, UNIVERSITY } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import { find, searchPath } from './support.js';

const server = await useServer();
const student = await server.signUp();
const AJMAN = 'ajman-university';

test('a result holds what its row shows', async () => {
  const professor = await addProfessor(server, { name: 'Omar Veltri' });
  const course = await addCourse(server, { code: 'GEO 210', title: 'Dunes' });
  const atZayed = {
    universityId: UNIVERSITY,
    universityName: 'Zayed University',
    universityNameAr: 'جامعة زايد',
    addedByStudent: false,
  };

  assert.deepEqual(await find(student, 'veltri'), [
    {
      type: 'professor',
      id: professor.id,
      name: 'Omar Veltri',
      department: 'Mathematics',
      reviewCount: 0,
      overall: null,
      ...atZayed,
    },
  ]);
  assert.deepEqual(await find(student, 'geo210'), [
    {
      type: 'course',
      id: course.id,
      name: 'Dunes',
      code: 'GEO 210',
      title: 'Dunes',
      ...atZayed,
    },
  ]);
  const [university] = await find(student, 'zu');
  assert.deepEqual(
    [university.type, university.id, university.nameAr, university.emirate],
    ['university', UNIVERSITY, 'جامعة زايد', 'Abu Dhabi']
  );
});

test('exact matches come first, then my own university', async () => {
  const elsewhere = { universityId: AJMAN };
  const respeltElsewhere = await addProfessor(server, {
    name: 'Lena Qorrani',
    ...elsewhere,
  });
  const respeltHere = await addProfessor(server, { name: 'Leena Korani' });
  const exactElsewhere = await addProfessor(server, {
    name: 'Lina Qorrani',
    ...elsewhere,
  });
  const exactHere = await addProfessor(server, { name: 'Lina Qorrani' });

  assert.deepEqual(
    idsOf(await find(student, 'lina qorrani')),
    idsOf([exactHere, exactElsewhere, respeltHere, respeltElsewhere])
  );
});

test('filters, or words of a university or department, tell namesakes apart', async () => {
  const name = 'Ali Hamdoun';
  const physicist = await addProfessor(server, { name, department: 'Physics' });
  const lawyer = await addProfessor(server, {
    name,
    department: 'Law',
    universityId: AJMAN,
  });
  const only = async (q, filters) => idsOf(await find(student, q, filters));

  assert.deepEqual(await only(name), [physicist.id, lawyer.id]);
  assert.deepEqual(await only(name, { emirate: 'Ajman' }), [lawyer.id]);
  assert.deepEqual(await only(name, { universityId: AJMAN }), [lawyer.id]);
  assert.deepEqual(await only(name, { type: 'course' }), []);
  assert.deepEqual(await only('hamdoun law'), [lawyer.id]);
  assert.deepEqual(await only('hamdoun zayed'), [physicist.id]);
  assert.deepEqual(await only('حمدون جامعة عجمان'), [lawyer.id]);
});

test('course codes match however they are spaced, and keep their digits', async () => {
  const branch = await addCourse(server, { code: 'CS-UH 1001' });
  const digits = await addCourse(server, { code: '0103 103' });
  for (const q of ['CS-UH 1001', 'csuh1001', 'cs uh 1001']) {
    assert.deepEqual(idsOf(await find(student, q)), [branch.id], q);
  }
  assert.deepEqual(idsOf(await find(student, '0103103')), [digits.id]);
  assert.deepEqual(await find(student, 'cs-uh 1002'), []);
});

test('pages hold every match once', async () => {
  const added = [];
  for (let count = 0; count < 7; count += 1) {
    added.push(await addProfessor(server, { name: 'Petra Wolkow' }));
  }
  const seen = idsOf(await readAll(student, searchPath('wolkow'), 3));
  assert.deepEqual(seen.sort(), idsOf(added).sort());
});

test('likely matches for a new professor come from that university alone', async () => {
  const existing = await addProfessor(server, { name: 'Yousef Al Barghash' });
  await addProfessor(server, { name: 'Yusuf Barghash', universityId: AJMAN });
  const similar = async (name) => {
    const query = new URLSearchParams({ name, universityId: UNIVERSITY });
    return idsOf((await student.ok.get(`/professors/similar?${query}`)).items);
  };

  assert.deepEqual(await similar('Dr. Yusuf Barghash'), [existing.id]);
  assert.deepEqual(await similar('Yousef Karim Barghash'), [existing.id]);
  assert.deepEqual(await similar('يوسف البرغش'), [existing.id]);
  assert.deepEqual(await similar('Yousef Lindqvist'), []);
});

test('bad input is refused with its field, and needs a session', async () => {
  const refused = async (path, field) =>
    assertRefused(await student.get(path), 400, 'invalid_input', field);
  await refused('/search', 'q');
  await refused(searchPath('a'.repeat(201)), 'q');
  await refused(searchPath('a', { type: 'tutor' }), 'type');
  await refused(searchPath('a', { emirate: 'Oman' }), 'emirate');
  await refused(searchPath('a', { cursor: btoa('[-1]') }), 'cursor');
  assertRefused(await server.guest.get(searchPath('a')), 401, 'signed_out');
});

test('an empty filter is no filter', async () => {
  const filters = { type: '', emirate: '', universityId: '' };
  const { items } = await student.ok.get(
    searchPath('ajman university', filters)
  );
  assert.equal(items[0].id, AJMAN);
});

test('a query with no words finds nothing', async () => {
  for (const q of ['', '  ', '%_*', '😀', '"\'']) {
    assert.deepEqual(await find(student, q), [], q);
  }
});

test('a university leads the professors who share its name, unless that is a small part of it', async () => {
  await addProfessor(server, { name: 'Khalifa Rashid' });
  const firstType = async (q) => (await find(student, q))[0].type;
  assert.equal(await firstType('khalifa'), 'university');
  assert.equal(await firstType('rashid'), 'professor');
});
