import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import writeExcelFile from 'write-excel-file/node';
import { fixture } from './importing.js';
import { read } from './reading.js';
import { toCsv, toXlsx } from './rosters.js';

const HEADER = [
  'university',
  'professor',
  'department',
  'course_code',
  'course_title',
];
const ROWS = [
  [
    'Zayed University',
    'Marchâl, Hélène',
    'Chemistry',
    'CHE 205L',
    'Lab; "Organic"',
  ],
  ['جامعة زايد', 'أسامة الدرواني', 'Law', '0103103', 'مدخل إلى القانون'],
];
const TABLE = [HEADER, ...ROWS];
const EXPECTED = [
  'Hélène Marchâl|Chemistry|che205l',
  'أسامة الدرواني|Law|0103103',
  '0103103|مدخل إلى القانون',
  'CHE 205L|Lab; "Organic"',
];
const reversed = TABLE.map((cells) => [...cells].reverse());

const SAME_TABLE = {
  semicolons: toCsv(TABLE, ';'),
  'tabs in UTF-16': Buffer.from(
    `\uFEFF${toCsv(TABLE, '\t').replaceAll('\n', '\r\n')}`,
    'utf16le'
  ),
  'big-endian UTF-16': Buffer.from(`\uFEFF${toCsv(TABLE)}`, 'utf16le').swap16(),
  'bars and old Mac line ends': toCsv(TABLE, '|').replaceAll('\n', '\r'),
  'spaces after commas': toCsv(TABLE, ', '),
  'spaces before values in UTF-16': Buffer.from(
    `\uFEFF${toCsv(TABLE, '; ').replace('Law', '  Law ')}`,
    'utf16le'
  ),
  'a space after a quote': toCsv(TABLE).replace('Chemistry', '"$&" '),
  'values padded with NUL': toCsv(TABLE).replace('Chemistry', '$&\0\0'),
  'a BOM, a separator hint and title rows': `\uFEFFsep=,\nInstructors\n\n${toCsv(TABLE)}\n,,,,\n`,
  'columns in another order': toCsv(reversed),
  'two files joined': `${toCsv(TABLE.slice(0, 2))}\n${toCsv([reversed[0], reversed[2]])}`,
  'Arabic headers': toCsv([
    ['الجامعة', 'اسم المدرّس', 'القسم', 'رمز المساق', 'اسم المساق'],
    ...ROWS,
  ]),
  'other English headers': toCsv([
    ['INSTITUTION', 'Faculty', 'Dept.', 'Course', 'Title *'],
    ...ROWS,
  ]),
  'bilingual headers': toCsv([
    ['University', 'Instructor / المدرس', 'Department القسم', 'Code', 'Title'],
    ...ROWS,
  ]),
  'a guarded leading zero': toCsv(TABLE).replace('0103103', '="0103103"'),
  gzip: gzipSync(toCsv(TABLE)),
  XLSX: await toXlsx([['Spring 2027'], [], ...TABLE]),
};

for (const [form, bytes] of Object.entries(SAME_TABLE)) {
  test(`a table reads the same with ${form}`, async () => {
    assert.deepEqual(await read(bytes), EXPECTED);
  });
}

test('names may be in several columns, and "Title" may be a rank', async () => {
  assert.deepEqual(
    await read(
      'No.,Title,First name,Surname,Email\n1,Dr.,Lina,Haddar,l@example.test'
    ),
    ['Lina Haddar||']
  );
  assert.deepEqual(
    await read(
      'Code,Instructor 1,Instructor 2\nART 101,Lina Haddar,Omar Veltri'
    ),
    ['Lina Haddar||art101', 'Omar Veltri||art101', 'ART 101|']
  );
  assert.deepEqual(await read('Instructor\nHaddar, Lina'), ['Lina Haddar||']);
});

test('a column that only resembles a name or a course adds nothing', async () => {
  for (const file of [
    'Name,Surname\nLina,Haddar',
    'Name,Surname\nLina Haddar,Haddar',
    'Instructor (English),Instructor (Arabic)\nLina Haddar,لينا حدار',
    'Instructor,اسم المدرس\nLina Haddar,لينا حدار',
    'Instructor,Instructor (Rank)\nLina Haddar,Dean',
    'Instructor,Instructor Name\n1042,Lina Haddar',
    'No.,Instructor,Subject\n10,Lina Haddar,Law',
  ]) {
    assert.deepEqual(await read(file), ['Lina Haddar||'], file);
  }
});

test('a row may list several courses', async () => {
  const lina = 'Lina Haddar||art410,art510';
  for (const [file, first = '', second = first] of [
    ['course,instructor\n"ART 410, ART 510"'],
    ['course 1,course 2,instructor\nART 410,ART 510'],
    [
      'code 1,title 1,code 2,title 2,instructor\nART 410,Clay,ART 510,Ink',
      'Clay',
      'Ink',
    ],
    ['code,title,instructor\nART 410/510,Clay', 'Clay'],
    ['code,title,instructor\nART 410; ART 510,Clay; Ink', 'Clay', 'Ink'],
    ['courses,instructor\nART 410 Clay; ART 510 - Ink', 'Clay', 'Ink'],
  ]) {
    assert.deepEqual(
      await read(`${file},Lina Haddar`),
      [lina, `ART 410|${first}`, `ART 510|${second}`],
      file
    );
  }
});

test('an address is dropped from any cell', async () => {
  assert.deepEqual(
    await read(
      'instructor,department,code,title\nLina Haddar,l@example.test,ART 101,Clay &amp; Ink (l@example.test)'
    ),
    ['Lina Haddar||art101', 'ART 101|Clay & Ink']
  );
});

test('a comma between two long parts follows the custom of its file', async () => {
  const unclear = 'professor\nKestrel Veltri, Mira Lina';
  assert.deepEqual(await read(unclear), ['2:several_names']);
  assert.deepEqual(await read(`${unclear}\nHaddar, Lina\nVeltri, Omar`), [
    'Lina Haddar||',
    'Mira Lina Kestrel Veltri||',
    'Omar Veltri||',
  ]);
});

test('empty cells between tabs keep their columns', async () => {
  const file =
    '\uFEFFdepartment\tprofessor\tcode\ttitle\n\t"Lina Haddar"\t\t\n"Law"\t\t"LAW 101"\t';
  for (const encoding of ['utf8', 'utf16le']) {
    assert.deepEqual(await read(Buffer.from(file, encoding)), [
      'Lina Haddar||',
      'LAW 101|',
    ]);
  }
});

test('every sheet with a header is read, and numbers become codes', async () => {
  const sheets = [
    { sheet: 'Cover', data: [['Spring 2027']] },
    {
      sheet: 'Law',
      data: [
        ['Subject', 'Number', 'Instructor'],
        ['LAW', 101, 'Lina Haddar'],
      ],
    },
    { sheet: 'Art', data: [['Lecturer'], ['Omar Veltri']] },
  ];
  assert.deepEqual(await read(await writeExcelFile(sheets).toBuffer()), [
    'Lina Haddar||law101',
    'Omar Veltri||',
    'LAW 101|',
    '1:no_header',
  ]);
});

test('a cell merged over rows counts in each of them, on its own sheet', async () => {
  const tableOf = (instructor, subject) => [
    [],
    [null, 'Instructor', 'Code'],
    [null, instructor, `${subject} 101`],
    [null, null, `${subject} 102`],
    [null, null, `${subject} 103`],
  ];
  const workbook = await writeExcelFile([
    { sheet: 'Art', data: tableOf('Omar Veltri', 'ART') },
    {
      sheet: 'Law',
      data: tableOf({ value: 'Lina Haddar', rowSpan: 2 }, 'LAW'),
    },
  ]).toBuffer();
  assert.deepEqual((await read(workbook)).slice(0, 2), [
    'Lina Haddar||law101,law102',
    'Omar Veltri||art101',
  ]);
});

test('a skip gives the line on which its row starts', async () => {
  const file =
    'professor,code\r\n"Lina Haddar\r\nOmar Veltri",ART 101\r\n\r\nVeltri, Omar,ART 102\r\nMira Kestrel,Drawing';
  assert.deepEqual((await read(file)).slice(-2), [
    '5:extra_cells',
    '6:bad_code',
  ]);
});

test('OpenAlex reads the same as lines, gzipped, as a page and as pages', async () => {
  const lines = await fixture('openalex.jsonl');
  const results = lines
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const pages = [
    { meta: {}, results: results.slice(0, 1) },
    { meta: {}, results: results.slice(1) },
  ];
  for (const bytes of [
    lines,
    gzipSync(lines),
    JSON.stringify({ meta: {}, results }, null, 2),
    JSON.stringify(pages),
    pages.map((page) => JSON.stringify(page)).join('\n'),
  ]) {
    const found = await read(bytes);
    assert.deepEqual([found[0], found.length], ['Omar Veltri||', 4]);
  }
});
