import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importFile } from '#server/features/catalog/rules/import/importFile.js';
import { addCourse } from '../support/catalog.js';
import { assertRefused, UNIVERSITY } from '../support/client.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const admin = await server.signUpAdmin();

test('a course without a title still takes one from an import after its code is corrected', async () => {
  const { id } = await addCourse(server, { code: 'MHT 110', title: '' });
  const path = `/admin/courses/${id}`;
  assert.equal(
    (await admin.ok.patch(path, { code: 'MTH 110' })).title,
    'MTH 110'
  );

  await importFile(
    server.context,
    Buffer.from('course code,title\nMTH 110,Calculus I'),
    { fileName: 'courses.csv', university: UNIVERSITY }
  );
  assert.equal((await admin.ok.get(path)).title, 'Calculus I');
});

test('a code that folds to nothing is refused', async () => {
  const course = { universityId: UNIVERSITY, code: 'ـ', title: 'Signals' };
  assertRefused(
    await admin.post('/courses', course),
    400,
    'invalid_input',
    'code'
  );
});

test('an empty cursor asks for the first page', async () => {
  await addCourse(server);
  assert.deepEqual(
    await admin.ok.get('/courses?cursor='),
    await admin.ok.get('/courses')
  );
});
