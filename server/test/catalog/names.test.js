import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { professorKey } from '#domain/catalog.js';
import { cleanName } from '#domain/personName.js';
import { readNameCell } from '#server/features/catalog/rules/import/cells.js';
import { readCourse } from '#server/features/catalog/rules/import/courseCells.js';

const peopleIn = (cell) =>
  readNameCell(cell).map(({ name, reason }) => name ?? reason);

function assertEach(read, cases) {
  const got = Object.keys(cases).map((written) => [written, read(written)]);
  assert.deepEqual(Object.fromEntries(got), cases);
}

test('titles, degrees, notes and addresses are no part of a name', () => {
  for (const written of [
    'Dr. Lina Haddar',
    'Dr.Lina Haddar',
    'DR LINA HADDAR',
    'Assoc. Prof. Dr. Lina Haddar',
    'Eng. Lina Haddar',
    'Dr.-Ing. Lina Haddar',
    'Ms Lina Haddar',
    'Lina Haddar ,PhD',
    'Lina Haddar Ph.D.',
    'Lina Haddar, MBA, CPA',
    'Lina Haddar, M.D.',
    'Lina Haddar, Associate Professor',
    'Lina Haddar,',
    'Haddar, Dr. Lina',
    'Dr. Haddar, Lina, PhD',
    'Haddar,Lina (P)',
    'Lina Haddar (Lab)',
    'Lina Haddar(Lab)',
    'Lina Haddar (Lab) (50%)',
    'Lina Haddar <lina@example.test>',
    ' lina\u00A0 HADDAR\u200F',
    'Lina Haddar, M.Sc.',
    'Lina Haddar, Ph.D',
    'Lina Haddar - PhD',
    'Lina Haddar - Assistant Professor',
    '"Lina Haddar"',
  ]) {
    assert.equal(cleanName(written), 'Lina Haddar', written);
  }
  for (const title of [
    'د.',
    'د',
    'د/',
    'أ.د.',
    'أ.د/',
    'الدكتورة',
    'الأستاذ المساعد',
    'الأستاذ الدكتور',
    'م.',
  ]) {
    assert.deepEqual(peopleIn(`${title} لينا حدار`), ['لينا حدار'], title);
  }
});

test('what only looks like a title or a degree stays', () => {
  assertEach(cleanName, {
    'Md. Tariq Benmoor': 'Md. Tariq Benmoor',
    'Drew Benmoor': 'Drew Benmoor',
    'Eng Tan': 'Eng Tan',
    'MS Benmoor': 'MS Benmoor',
    'Ma, Li': 'Li Ma',
    'Senior, Mira': 'Mira Senior',
    'Mba, Omar': 'Omar Mba',
    'Al Kharbouti, M.A.': 'M.A. Al Kharbouti',
    'Salem (Moh’d Faraj) Darwani': 'Salem (Moh’d Faraj) Darwani',
    'Veltri, Omar, Jr.': 'Omar Veltri Jr.',
    'Veltri Jr., Omar': 'Omar Veltri Jr.',
  });
});

test('capitals are mended only where they were lost', () => {
  assertEach(cleanName, {
    'HUDA AL-TARIFI': 'Huda Al-Tarifi',
    "RANA SA'ADEH": "Rana Sa'adeh",
    "mira o'kestrel": "Mira O'Kestrel",
    'PIET MCOOSTER': 'Piet McOoster',
    'Piet van der Oosterlaak': 'Piet van der Oosterlaak',
    'HC AlDarwani': 'HC AlDarwani',
    'Huda AL TARIFI': 'Huda Al Tarifi',
    'SALEM M.S DARWANI III': 'Salem M.S Darwani III',
  });
});

test('a cell may hold several people, or nobody', () => {
  assertEach(peopleIn, {
    'Lina Haddar (P) / Veltri, Omar': ['Lina Haddar', 'Omar Veltri'],
    'Haddar, Lina Z./Veltri, Omar': ['Lina Z. Haddar', 'Omar Veltri'],
    'Haddar, Lina Z. / Veltri, Omar': ['Lina Z. Haddar', 'Omar Veltri'],
    'Lina Haddar;TBA\r\nOmar Veltri & Mira Kestrel': [
      'Lina Haddar',
      'placeholder',
      'Omar Veltri',
      'Mira Kestrel',
    ],
    'Lina Haddar (P), Omar Veltri': ['Lina Haddar', 'Omar Veltri'],
    'Dr. Lina Haddar, Dr. Omar Veltri': ['Lina Haddar', 'Omar Veltri'],
    'Lina Haddar (Lecture/Lab)': ['Lina Haddar'],
    'A/Prof. Lina Haddar': ['Lina Haddar'],
    'Al Kharbouti, Mohammed Abdulrahman': ['Mohammed Abdulrahman Al Kharbouti'],
    'Lina Haddar, Omar Veltri': ['several_names'],
    'Lina Haddar&Omar Veltri': ['Lina Haddar', 'Omar Veltri'],
    'د. لينا حدار و د. عمر فلتري': ['لينا حدار', 'عمر فلتري'],
    'Mira O&#39;Kestrel': ["Mira O'Kestrel"],
    'Dr. Lina Haddar Dr. Omar Veltri': ['several_names'],
    'Lina Haddar - Omar Veltri': ['several_names'],
    'Page 2 of 7': ['not_a_name'],
  });
  for (const cell of [
    'TBA',
    'T.B.A.',
    'Staff',
    'N/A',
    '-',
    'ABCD135 - Adjunct1',
    'To Be Announced',
    'Guest Lecturer',
    'Grand Total',
    'Business Administration',
    'أستاذ مشارك',
    'غير محدد',
    'عضو هيئة تدريس',
  ]) {
    assert.deepEqual(peopleIn(cell), ['placeholder'], cell);
  }
});

test('a code may be whole, in two columns, or beside its title', () => {
  for (const [row, code, title = ''] of [
    [{ code: 'cs-uh 1001' }, 'CS-UH 1001'],
    [{ code: 'MTH 110-01' }, 'MTH 110'],
    [{ code: 'MTH–110 (2)' }, 'MTH-110'],
    [{ code: '0103-103' }, '0103-103'],
    [{ code: '001234', subject: 'MTH', number: '110' }, 'MTH 110'],
    [{ code: 'CS F342' }, 'CS F342'],
    [{ subject: 'CS', number: 'F342' }, 'CS F342'],
    [{ subject: 'CS-UH', number: '1001' }, 'CS-UH 1001'],
    [{ subject: '0103', number: '103' }, '0103103'],
    [{ subject: 'MTH', code: '١١٠' }, 'MTH 110'],
    [{ subject: 'MTH', number: 'MTH110' }, 'MTH110'],
    [{ subject: 'Law', code: '0103103' }, '0103103'],
    [{ subject: 'Mathematics', code: 'MTH 110' }, 'MTH 110'],
    [{ code: 'MTH 110 - Calculus I' }, 'MTH 110', 'Calculus I'],
    [{ code: 'MTH 110', title: 'Assistant Professor' }, 'MTH 110'],
  ]) {
    const course = readCourse(row);
    assert.deepEqual([course.code, course.title], [code, title]);
  }
  for (const row of [
    { code: 'Physics 1' },
    { code: '1.03E+05' },
    { subject: 'Mathematics', number: '110' },
  ]) {
    assert.equal(readCourse(row).reason, 'bad_code', JSON.stringify(row));
  }
});

test('however a name is dressed, its key is the same', () => {
  const word = fc.constantFrom(
    'Huda',
    'Salem',
    'Hélène',
    "Sa'adeh",
    'Al-Tarifi',
    'Obaid',
    'أسامة'
  );
  const dressed = fc.record({
    given: fc.array(word, { minLength: 1, maxLength: 3 }),
    surname: word,
    title: fc.constantFrom('', 'Dr. ', 'Prof ', 'د. '),
    suffix: fc.constantFrom('', ' (P)', ' ,PhD'),
    isSurnameFirst: fc.boolean(),
    recase: fc.constantFrom('toUpperCase', 'toLowerCase', 'normalize'),
  });
  fc.assert(
    fc.property(
      dressed,
      ({ given, surname, title, suffix, isSurnameFirst, recase }) => {
        const plain = [...given, surname].join(' ');
        const name = isSurnameFirst ? `${surname}, ${given.join('  ')}` : plain;
        const cleaned = cleanName((title + name + suffix)[recase]());
        assert.equal(professorKey(cleaned), professorKey(plain));
        assert.equal(cleanName(cleaned), cleaned);
      }
    ),
    { seed: 2027, numRuns: 300 }
  );
});

test('an attached و parts two names, but not a name that starts with it', () => {
  assertEach(peopleIn, {
    'سامي الكتاني ومحمد الحداري': ['سامي الكتاني', 'محمد الحداري'],
    'هدى الطريفي وعبدالله القراني': ['هدى الطريفي', 'عبدالله القراني'],
    'هدى الطريفي وإيمان القراني': ['هدى الطريفي', 'إيمان القراني'],
    'هدى الطريفي والدكتور رامي القراني': ['هدى الطريفي', 'رامي القراني'],
    'أ. هدى الطريفي وأ. رامي القراني': ['هدى الطريفي', 'رامي القراني'],
    'سامي أحمد وائل الحداري': ['سامي أحمد وائل الحداري'],
    'سامي أحمد وليد الحداري': ['سامي أحمد وليد الحداري'],
    'سامي أحمد وعلي': ['سامي أحمد وعلي'],
  });
});
