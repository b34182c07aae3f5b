import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertRows } from '#server/db/insertRows.js';
import { findUser } from '#server/features/accounts/queries/users.js';
import {
  NAME_INDEXED,
  nameKeysOf,
} from '#server/features/connections/rules/search/indexing.js';
import { newId } from '#server/support/ids.js';
import { befriend } from '../messaging/support.js';
import { assertRefused, PASSWORD } from '../support/client.js';
import { idsOf, readAll } from '../support/lists.js';
import { useServer } from '../support/useServer.js';
import { namesOf, search } from './support.js';

const SHARJAH = 'aus';
const AJMAN = 'ajman-university';

const server = await useServer();
const me = await server.signUp({ displayName: 'Test Viewer' });

/** Adds many users without hashing a password for each. */
async function addCrowd(names, universityId) {
  const { db, bus } = server.context;
  const model = await findUser(db, me.id);
  const users = names.map((displayName) => {
    const id = newId();
    return { ...model, id, email: id, displayName, universityId };
  });
  await insertRows(db, 'users', users);
  const keys = users.flatMap(nameKeysOf);
  await insertRows(db, 'nameKeys', keys);
  bus.publish(NAME_INDEXED, {}, keys);
}

const QUERIES = {
  'Mohammed Al-Tarifi': [
    'moh',
    'tarifi',
    'Muhammad Altarifi',
    'mohd el tarifi',
    'tarifi mohamed',
    'm tarifi',
    'mohammed al-t',
    'محمد الطريفي',
    'Mohammed Saeed Tarifi',
  ],
  'Abdul Rahman Qorrani': [
    'abdulrahman',
    'abdelrahman korani',
    'عبدالرحمن',
    'qorrnai',
  ],
  'فاطمة الزهراوي': ['فاطمه', 'Fatima Zahrawi', 'زهراوي'],
  'Hélène Veltri': ['helene', 'HELENE VELTRI', 'veltrri', 'heleneveltri'],
  'Xiaoming Lauw': ['xiao ming', 'xiaoming'],
  Zed: ['zed', 'z'],
};

await addCrowd(Object.keys(QUERIES), SHARJAH);
await addCrowd(
  Array.from({ length: 300 }, (_, index) =>
    index % 2 ? 'Sara Nouri' : 'Omar Hamdoun'
  ),
  AJMAN
);

for (const [name, queries] of Object.entries(QUERIES)) {
  test(`finds ${name} however the name is typed`, async () => {
    for (const q of queries)
      assert.equal(namesOf(await search(me, q))[0], name, q);
  });
}

test('a rare pairing of two common words is found', async () => {
  const rare = await server.signUp({
    displayName: 'Sarah Hamdoun',
    universityId: SHARJAH,
  });
  assert.equal(idsOf(await search(me, 'sara hamdoon'))[0], rare.id);
});

test('among many namesakes, a connection leads, then my own university', async () => {
  const displayName = 'Omar Hamdoun';
  const near = await server.signUp({ displayName });
  const friend = await server.signUp({ displayName, universityId: SHARJAH });
  await befriend(me, friend);
  for (const q of ['omar', 'omar hamdoun']) {
    assert.deepEqual(idsOf(await search(me, q)).slice(0, 2), [
      friend.id,
      near.id,
    ]);
  }
});

test('a university after a name narrows it', async () => {
  const sara = await server.signUp({
    displayName: 'Sara Nouri',
    universityId: SHARJAH,
  });
  assert.equal(idsOf(await search(me, 'sara nouri aus'))[0], sara.id);
});

test('a university lists all its students once, after people of that name', async () => {
  const namesake = await server.signUp({
    displayName: 'Lina Ajman',
    universityId: AJMAN,
  });
  const ids = idsOf(await readAll(me, '/users?q=ajman', 2));
  assert.equal(ids[0], namesake.id);
  assert.deepEqual([ids.length, new Set(ids).size], [301, 301]);
  assert.equal((await search(me, 'جامعة عجمان')).items[0].universityId, AJMAN);
});

test('a common name pages to everyone who has it, once each, exact ones first', async () => {
  const many = (count, name) => Array(count).fill(name);
  const universityId = 'university-of-sharjah';
  await addCrowd(many(70, 'Noura Saif Hamad Belhoun'), universityId);
  await addCrowd(many(45, 'Nourah Belhoun'), universityId);
  await addCrowd(many(5, 'Noura Belhoun'), SHARJAH);

  for (const [q, count] of [
    ['belhoun', 120],
    ['belh', 120],
    ['noura belhoun', 120],
    ['belhoun uos', 115],
    ['belhoun university of sharjah', 120],
  ]) {
    for (const limit of [7, 200]) {
      const ids = idsOf(await readAll(me, `/users?q=${q}`, limit));
      assert.deepEqual([ids.length, new Set(ids).size], [count, count], q);
    }
  }
  assert.deepEqual(
    namesOf(await search(me, 'noura belhoun')).slice(0, 5),
    many(5, 'Noura Belhoun')
  );
});

test('a blocker stays hidden on the later pages of a common name too', async () => {
  const blocker = await server.signUp({
    displayName: 'Zainab Nouri',
    universityId: AJMAN,
  });
  const everyone = async () => idsOf(await readAll(me, '/users?q=nouri', 50));
  assert.ok((await everyone()).indexOf(blocker.id) > 100);
  await blocker.ok.put(`/blocks/${me.id}`);
  assert.ok(!(await everyone()).includes(blocker.id));
});

test('many who are named like their university are listed once', async () => {
  const universityId = 'university-of-fujairah';
  await addCrowd(Array(60).fill('Hind Fujairah'), universityId);
  await addCrowd(['Hind Obaidan'], universityId);
  const ids = idsOf(await readAll(me, '/users?q=fujairah', 9));
  assert.deepEqual([ids.length, new Set(ids).size], [61, 61]);
});

test('the name as typed beats a connection on my campus with a longer or reversed one', async () => {
  for (const displayName of ['Rami Saif Dalloul', 'Dalloul Rami']) {
    await befriend(me, await server.signUp({ displayName }));
  }
  await addCrowd(['Rami Dalloul'], SHARJAH);
  assert.equal(namesOf(await search(me, 'rami dalloul'))[0], 'Rami Dalloul');
});

test('a new, renamed or deleted account shows at once', async () => {
  const user = await server.signUp({ displayName: 'Ghassan Wolkonsky' });
  assert.deepEqual(idsOf(await search(me, 'volkonski')), [user.id]);
  await user.ok.patch('/me', { displayName: 'Ghassan Pretorius' });
  assert.deepEqual(idsOf(await search(me, 'wolkonsky')), []);
  assert.deepEqual(idsOf(await search(me, 'pretorious')), [user.id]);
  await user.ok.delete('/me', { password: PASSWORD });
  assert.deepEqual(idsOf(await search(me, 'pretorius')), []);
});

test('an email, myself and odd input find nobody', async () => {
  const odd = [
    '',
    '%',
    "' or 1=1 --",
    '😀',
    'q'.repeat(200),
    'qq xx '.repeat(30),
  ];
  for (const q of [me.email, 'Test Viewer', ...odd]) {
    assert.deepEqual(idsOf(await search(me, q)), [], q);
  }
  assertRefused(await me.get('/users?q=%00'), 400, 'invalid_input', 'q');
  assertRefused(await server.guest.get('/users?q=sara'), 401, 'signed_out');
});

test('a name of symbols or of many words can be saved and listed', async () => {
  const universityId = 'university-of-dubai';
  const long = 'Ali bin Saif bin Rashid bin Ali bin Humaid Al Farqadi';
  for (const displayName of ['😀', long])
    await server.signUp({ displayName, universityId });
  assert.deepEqual(namesOf(await search(me, 'ali farqadi')), [long]);
  assert.deepEqual(namesOf(await search(me, 'university of dubai')), [
    '😀',
    long,
  ]);
});
