import { courseKey, departmentKey, professorKey } from '#domain/catalog.js';
import { fold } from '#domain/search/fold.js';

// Each gives an entry's columns with the keys that are derived from them.

export const professorColumns = ({ name, department = null }) => ({
  name,
  nameKey: professorKey(name),
  department,
  departmentKey: departmentKey(department),
});

/** A course whose title nobody has given shows its code instead. */
export const courseColumns = ({ code, title }) => ({
  code,
  codeKey: courseKey(code),
  title: title || code,
});

export const splitList = (joined) => joined.split('|').filter(Boolean);

const joinList = (items = []) => [...new Set(items)].join('|');

export const universityColumns = (university) => ({
  name: university.name,
  nameAr: university.nameAr || null,
  sortKey: fold(university.name),
  aliases: joinList(university.aliases),
  emirate: university.emirate,
  city: university.city,
  websiteDomain: university.websiteDomain || null,
  emailDomains: joinList(university.emailDomains),
  logoUrl: university.logoUrl || null,
});

/** What a professor or a course shows of its university, in a list and on its own page. */
export const UNIVERSITY_NAMES = [
  'universities.name as universityName',
  'universities.nameAr as universityNameAr',
];
export const UNIVERSITY_DETAILS = ['emirate', 'city', 'logoUrl'];
