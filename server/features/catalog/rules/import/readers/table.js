import { describeColumns, readHeader } from './columns.js';

const isBlank = (cell) => cell.trim() === '';

// A value keeps its quotation marks when a space follows them.
const unquote = (cell) =>
  (cell.endsWith('" ') ? cell.replace(/^"(.*)" $/s, '$1') : cell).trim();

// Spreadsheets guard leading zeros as ="0103" or '0103, and data tools write 110 as 110.0.
const unguard = (value) =>
  value.replace(/^="(.*)"$|^'(\d.*)$|^(\d+)\.0$/, '$1$2$3');

function joinName(value) {
  const given = `${value('firstName')} ${value('middleName')}`.trim();
  // A "Name" beside a "Surname" may already be whole.
  const isWhole = value('firstName').endsWith(` ${value('lastName')}`);
  return isWhole ? given : `${given} ${value('lastName')}`.trim();
}

/** Makes one list of "Course 1", "Course 2" and so on, and one of their titles. */
function joinCourses(value, cellsOf) {
  const codes = cellsOf('code').map((cell) => unguard(unquote(cell)));
  const titles = cellsOf('title').map(unquote);
  const arePaired = codes.length > 1 && titles.length === codes.length;
  return {
    code: codes.filter(Boolean).join(';'),
    title: arePaired
      ? titles.filter((_, at) => codes[at]).join(';')
      : value('title'),
  };
}

function toRosterRow(value, cellsOf) {
  return {
    university: value('university'),
    nameCells: [...cellsOf('professor'), ...cellsOf('coProfessor')],
    names: [joinName(value)],
    department: value('department'),
    subjectName: value('subjectName'),
    subject: unguard(value('subject')),
    number: unguard(value('number')),
    ...joinCourses(value, cellsOf),
  };
}

function toUniversity(value) {
  const list = (field) => value(field).split('|').filter(Boolean);
  return {
    id: value('slug'),
    name: value('name'),
    nameAr: value('nameAr'),
    aliases: list('aliases'),
    emirate: value('emirate'),
    city: value('city'),
    websiteDomain: value('websiteDomain'),
    emailDomains: list('emailDomains'),
    logoUrl: value('logoUrl'),
  };
}

/** Reads the rows below a header, from text or from a sheet, into `sink`. */
export function openTable(firstHeader, sink) {
  let header = firstHeader;
  const columns = describeColumns(header);

  // Joined files and printed reports repeat the header, perhaps in another order.
  function takeHeader(cells) {
    const opening = cells.find((cell) => !isBlank(cell)).trim();
    if (!columns.some((column) => column.header === opening)) return false;
    // The first one was also judged by the rows below it.
    if (cells.join() === header.cells.join()) return true;
    const next = readHeader(cells);
    if (!next || next.score < Math.min(2, header.score)) return false;
    header = next;
    return true;
  }

  function addRow(cells, place) {
    if (cells.every(isBlank) || takeHeader(cells)) return;
    if (!cells.slice(header.cells.length).every(isBlank)) {
      sink.skipRow(place, 'extra_cells');
      return;
    }
    const cellsOf = (field) =>
      (header.fields[field] ?? []).map((index) => cells[index] ?? '');
    const value = (field) =>
      header.fields[field] === undefined
        ? ''
        : unquote(cells[header.fields[field][0]] ?? '');
    if (header.kind === 'roster') {
      sink.addRow(place, toRosterRow(value, cellsOf));
    } else {
      sink.addUniversity(place, toUniversity(value));
    }
  }

  return { columns, addRow };
}
