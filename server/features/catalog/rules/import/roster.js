import { readDepartment } from './cells.js';
import { ImportRefusal, LIMITS } from './problems.js';

// Of two spellings of one name, accents and inner capitals show the more careful.
const countDetail = (name) => name.replace(/[a-z ]/g, '').length;

// In key order, a batch touches few pages of each index.
const inKeyOrder = (map) => [...map.keys()].sort().map((key) => map.get(key));

/**
 * One university's part of a file, gathered by course and by name, so that what
 * is decided about a name never depends on the order of its rows.
 */
export function createRoster(universityId) {
  const courses = new Map();
  const names = new Map();

  function addCourse(place, { key, code, title }) {
    const known = courses.get(key);
    if (known) known.title ||= title;
    else courses.set(key, { universityId, key, code, title, place });
  }

  /** A mention is the rows, each `[place, course]`, of one name under one department. */
  function addMention(place, { name, key }, row, courseKeys) {
    const { department, departmentKey } = readDepartment(row.department);
    const subject = readDepartment(row.subjectName).department;
    const rows =
      courseKeys.length > 0
        ? courseKeys.map((courseKey) => [place, courseKey])
        : [[place]];
    const mention = { department, departmentKey, subject, rows };

    const group = names.get(key);
    if (!group) {
      names.set(key, { universityId, key, name, mentions: [mention] });
      return;
    }
    if (name !== group.name && countDetail(name) > countDetail(group.name)) {
      group.name = name;
    }
    const known = group.mentions.find(
      (one) => one.departmentKey === departmentKey
    );
    if (known) {
      known.subject ??= subject;
      known.rows.push(...rows);
    } else if (group.mentions.push(mention) > LIMITS.departmentsPerName) {
      throw new ImportRefusal('wrong_columns', { value: name });
    }
  }

  function countLinks() {
    let count = 0;
    for (const { mentions } of names.values()) {
      for (const { rows } of mentions) {
        count += new Set(rows.map(([, key]) => key).filter(Boolean)).size;
      }
    }
    return count;
  }

  return {
    addCourse,
    addMention,
    countLinks,
    courses: () => inKeyOrder(courses),
    names: () => inKeyOrder(names),
  };
}
