import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentRevision } from '#server/features/catalog/queries/entries.js';
import { listAllUniversities } from '#server/features/catalog/queries/universities.js';
import { indexUniversityNames } from '#server/features/catalog/rules/import/universityNames.js';
import { assertRefused } from '../support/client.js';
import { useServer } from '../support/useServer.js';
import { addedBy, fixture, rosterOf, skipsOf, upload } from './importing.js';

const server = await useServer();
const admin = await server.signUpAdmin();
const { db } = server.context;

const importAt = (university, ...lines) =>
  upload(admin.ok, lines.join('\n'), { university });

test('a preview changes nothing, and a clean and a registrar’s roster give the same', async () => {
  const registrar = await fixture('roster-registrar.csv');
  const preview = await upload(admin.ok, registrar, { dryRun: true });
  assert.deepEqual(addedBy(preview), [6, 5, 7]);
  assert.deepEqual(await rosterOf(server, 'zayed-university'), []);

  const report = await upload(admin.ok, registrar, { fileName: 'spring.csv' });
  assert.deepEqual(report, { ...preview, dryRun: false });
  assert.deepEqual(skipsOf(report), [[6, 'placeholder']]);
  assert.deepEqual(await rosterOf(server, 'zayed-university'), [
    'Ali Hamdoun (Law): 0103103',
    'Ali Hamdoun (Physics): PHY 101',
    'Huda Al-Tarifi (Mathematics): MTH 110',
    'Hélène Marchâl (Chemistry): CHE 205L',
    'Tariq Benmoor (Mathematics): MTH 110, MTH 1105',
    'أسامة الدرواني (Law): 0103103',
  ]);

  const revision = await currentRevision(db);
  const again = await upload(admin.ok, await fixture('roster-clean.csv'));
  assert.deepEqual(
    [again.professors, again.courses, again.links],
    [6, 5, 7].map((matched) => ({ added: 0, matched }))
  );
  assert.equal(await currentRevision(db), revision);
});

test('an imported name is found at once, and knows its file and line', async () => {
  const { items } = await admin.ok.get('/search?q=marchal');
  const record = await admin.ok.get(`/admin/professors/${items[0].id}`);
  assert.deepEqual(
    [record.name, record.source],
    ['Hélène Marchâl', 'spring.csv, line 9']
  );
});

test('Banner sections need a university, and leave their emails behind', async () => {
  const file = await fixture('banner9.json');
  assertRefused(await upload(admin, file), 422, 'import_needs_university');
  assertRefused(
    await upload(admin, file, { university: 'nowhere' }),
    422,
    'import_unknown_university'
  );
  assert.deepEqual(
    addedBy(await upload(admin.ok, file, { university: 'aus' })),
    [3, 3, 3]
  );
  assert.deepEqual(await rosterOf(server, 'aus'), [
    'Mira Kestrel (Computer Engineering): COE 221',
    "Rana Sa'adeh (Arabic): ARA 101",
    'Salem Rashid Obaid Darwani (Computer Engineering): COE 221',
  ]);
  const stored = await db.selectFrom('professors').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(stored), /@/);
});

test('a subject never splits a person, and gives way to their own department', async () => {
  const section = {
    subject: 'MTH',
    courseNumber: '104',
    subjectDescription: 'Mathematics',
    courseTitle: 'Calculus II',
    faculty: [{ displayName: 'Mira Kestrel' }],
  };
  await importAt('aus', JSON.stringify({ data: [section] }));
  await importAt('aus', 'professor,department', 'Mira Kestrel,Computing');
  assert.equal(
    (await rosterOf(server, 'aus'))[0],
    'Mira Kestrel (Computing): COE 221, MTH 104'
  );
});

test('OpenAlex authors count only at a known university in the UAE', async () => {
  const report = await upload(admin.ok, await fixture('openalex.jsonl'));
  assert.deepEqual(addedBy(report), [2, 0, 0]);
  assert.deepEqual(skipsOf(report), [
    [3, 'unknown_university'],
    [4, 'outside_uae'],
  ]);
  assert.deepEqual(await rosterOf(server, 'khalifa-university'), [
    'Nadia F. Qorrani',
  ]);
});

test('a row that could be either of two namesakes is reported, in any order', async () => {
  const rows = [
    'Ali Hamdoun,,ART 101',
    'Ali Hamdoun,Law,',
    'Ali Hamdoun,Physics,',
  ];
  const header = 'professor,department,course_code';
  assert.deepEqual(skipsOf(await importAt('aud', header, ...rows)), [
    [2, 'namesakes'],
  ]);
  assert.deepEqual(skipsOf(await importAt('aue', header, ...rows.reverse())), [
    [4, 'namesakes'],
  ]);
  for (const university of ['aud', 'aue']) {
    assert.deepEqual(await rosterOf(server, university), [
      'Ali Hamdoun (Law)',
      'Ali Hamdoun (Physics)',
    ]);
  }

  await importAt('buid', 'professor', 'Ali Hamdoun');
  const report = await importAt('buid', header, ...rows);
  assert.equal(report.skippedCount, 3);
  assert.deepEqual(await rosterOf(server, 'buid'), ['Ali Hamdoun']);
});

test('spelling variants stay two people', async () => {
  await importAt(
    'hct',
    'professor',
    'Mohammed Darwani',
    'Mohamed Darwani',
    'MOHAMED  DARWANI'
  );
  assert.deepEqual(await rosterOf(server, 'hct'), [
    'Mohamed Darwani',
    'Mohammed Darwani',
  ]);
});

test('a list of courses fills in missing titles, and changes no other', async () => {
  await importAt('uowd', 'code,title', 'CSCI203,', 'CSCI251,Programming');
  const report = await importAt(
    'uowd',
    'code,title',
    'CSCI 203,Algorithms',
    'csci-251,Other'
  );
  assert.deepEqual(
    [report.courses, report.filledIn],
    [{ added: 0, matched: 2 }, 1]
  );
  const { items } = await admin.ok.get('/courses?universityId=uowd');
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Algorithms', 'Programming']
  );
});

test('every bundled university is found by its slug, its names and its aliases', async () => {
  const universities = await listAllUniversities(db);
  const find = indexUniversityNames(universities);
  for (const { id, name, nameAr, aliases } of universities) {
    for (const written of [id, name, nameAr, ...aliases].filter(Boolean)) {
      assert.equal(find(written), id, written);
    }
  }
  assert.equal(find('British University, Dubai Campus (BUiD)'), 'buid');
  assert.equal(find('University'), null);
});

test('a universities file adds missing slugs only', async () => {
  const report = await upload(
    admin.ok,
    [
      'slug,name,name_ar,aliases,emirate,city,website_domain,email_domains',
      'uaeu,Renamed,,,Dubai,Dubai,,',
      'oasis,Oasis College,كلية الواحة,OC|Oasis,ras al-khaimah,Masafi,oasis.test,oasis.test',
      'atlantis,Atlantis College,,,Atlantis,Deep,,',
    ].join('\n')
  );
  assert.deepEqual(report.universities, { added: 1, matched: 1 });
  assert.deepEqual(skipsOf(report), [[4, 'bad_university']]);
  assert.equal(
    (await admin.ok.get('/admin/universities/uaeu')).emirate,
    'Abu Dhabi'
  );
  await upload(
    admin.ok,
    'الجامعة,المدرس\nكلية الواحة,Lina Haddar\noc,Omar Veltri'
  );
  assert.deepEqual(await rosterOf(server, 'oasis'), [
    'Lina Haddar',
    'Omar Veltri',
  ]);
});
