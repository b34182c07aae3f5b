import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NameIndex } from '#domain/search/nameIndex.js';

// Each stored name, and queries that must find it before its look-alikes in this list.
const NAMES = {
  'Hassan Mazrouei': ['hasan mazrooei', 'hassan al mazrui', 'حسن المزروعي'],
  'Hussein Mazrouei': ['husain mazrouei', 'hossein mazroui', 'حسين المزروعي'],
  'Hassan Marzouqi': ['hasan marzooki', 'حسن المرزوقي'],
  'Mohamed Fathi Zorbani': ['muhammad zorbani', 'md zorbani', 'محمد فتحي'],
  'Mahmoud Fathi Zorbani': ['mahmood zorbani', 'محمود زرباني'],
  'Ahmed Zorbani': ['ahmad zorbani', 'أحمد زرباني'],
  'Hamad Zorbani': ['hamed zorbani', 'حمد زرباني'],
  'Samir Quillan': ['sameer quillan', 'سمير كويلان'],
  'Samira Quillan': ['sameera quillan', 'سميرة كويلان'],
  'Abd El Rahman Tolbeh': [
    'abdurrahman tolba',
    'عبدالرحمن طلبة',
    'abed al rahman',
  ],
  'Abdulrahim Tolbeh': ['abdel raheem tolbeh', 'عبد الرحيم طلبة'],
  'Salah Eddin Abou-Chakrun': ['salahuddin abushakrun', 'صلاح الدين أبو شكرون'],
  'Nour Essabbagh': ['noor al sabbagh', 'نور الصباغ'],
  'Ishaq Adhamy': ['ishak adhami', 'إسحاق أدهمي'],
  'Othman Reza Javadpour': ['osman jawadpur', 'عثمان رضا'],
  'Michael Wrightson': ['micheal wrightson', 'مايكل رايتسون'],
  'Christopher Van Der Stoop': ['chris vanderstoop', 'كريستوفر ستوب'],
  'Lakshmi Bhattiprolu': ['laxmi battiprolu', 'لاكشمي باتيبرولو'],
  'Şükrü Çelebioğlu': ['sukru celebioglu', 'shukru chelebioglu'],
  'Xiao Ming Zhuang': ['xiaoming zhuang', 'شياو مينغ'],
  'خالد القيسوني': ['khalid kaisouni', 'khaled el qaysuni', 'خالد قيسوني'],
  'فاطمة الظنحاوي': ['fatima dhanhawi', 'fatma al zanhawi', 'فاطمه الضنحاوي'],
  'Ольга Вереск': ['ольга', 'вереск оль'],
};

const index = new NameIndex();
for (const name of Object.keys(NAMES)) index.set(name, { names: [name] });
const found = (query) => index.search(query).map(({ id }) => id);

for (const [name, queries] of Object.entries(NAMES)) {
  test(`${name} comes first however it is spelt`, () => {
    for (const query of queries) assert.equal(found(query)[0], name, query);
  });
}

test('a look-alike is left out once the name itself is found', () => {
  assert.deepEqual(found('hassan').sort(), [
    'Hassan Marzouqi',
    'Hassan Mazrouei',
  ]);
  assert.deepEqual(found('marzouqi'), ['Hassan Marzouqi']);
});

test('half a word is enough, in either script', () => {
  assert.equal(found('nour essab')[0], 'Nour Essabbagh');
  assert.equal(found('لاكش')[0], 'Lakshmi Bhattiprolu');
  assert.equal(found('i adhamy')[0], 'Ishaq Adhamy');
});

test('a middle name that the catalogue lacks is forgiven, a wrong surname is not', () => {
  assert.equal(found('ahmed yassin zorbani')[0], 'Ahmed Zorbani');
  assert.deepEqual(found('ahmed lindqvist'), []);
});

test('a letter that starts thousands of words still narrows, and leads to my group', () => {
  const crowded = new NameIndex();
  for (let number = 0; number < 4000; number += 1) {
    const letters = String(number).replace(
      /\d/g,
      (digit) => 'bdfgklmnpr'[digit]
    );
    crowded.set(number, {
      names: [`Zo${letters} Uy${letters}`],
      group: `group ${number}`,
    });
  }
  for (const [number, surname] of [
    [0, 'uyb'],
    [3999, 'uygrrr'],
  ]) {
    assert.equal(crowded.search(`z ${surname}`)[0].id, number);
    assert.equal(
      crowded.search('z', { prefer: `group ${number}` })[0].id,
      number
    );
  }
});
