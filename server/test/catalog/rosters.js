import writeExcelFile from 'write-excel-file/node';

const HEADER = [
  'university',
  'professor',
  'department',
  'course_code',
  'course_title',
];
const UNIVERSITIES = [
  'uaeu',
  'zayed-university',
  'hct',
  'aus',
  'aud',
  'uowd',
  'buid',
  'aurak',
];
const DEPARTMENTS = [
  'Physics',
  'Law',
  'Mathematics',
  'Chemistry',
  'History',
  'Nursing',
  'Design',
];
const SYLLABLES = 'ba da fi ha ka li ma nu ra sa ti wa ya zo ko me'.split(' ');

/** A different word for each number. */
function wordFor(number) {
  const word = [...number.toString(16).padStart(3, '0')]
    .map((digit) => SYLLABLES[parseInt(digit, 16)])
    .reverse()
    .join('');
  return word[0].toUpperCase() + word.slice(1);
}

/** A header and `rows` sections, each a different link, of so many professors. */
export function inventRoster({ rows, professors }) {
  const sections = Array.from({ length: rows }, (_, row) => {
    const person = row % professors;
    const course =
      1000 + (((person >> 3) * 7 + Math.floor(row / professors)) % 2500);
    return [
      UNIVERSITIES[person % UNIVERSITIES.length],
      `${wordFor(person % 997)} Al ${wordFor(person)}`,
      DEPARTMENTS[person % DEPARTMENTS.length],
      `GEN ${course}`,
      `Topics in ${wordFor(course)}`,
    ];
  });
  return [HEADER, ...sections];
}

export const toCsv = (rows, separator = ',') =>
  rows
    .map((cells) =>
      cells
        .map((cell) =>
          /[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell
        )
        .join(separator)
    )
    .join('\n');

export const toXlsx = (rows) => writeExcelFile(rows).toBuffer();
