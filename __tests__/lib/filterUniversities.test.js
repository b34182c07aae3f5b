import { filterUniversities } from '@/lib/catalog/filterUniversities';
import ar from '@/locales/ar.json';

const universities = [
  { name: 'Oasis University', city: 'Al Ain', emirate: 'Abu Dhabi' },
  { name: 'Harbour College', city: 'Kalba', emirate: 'Sharjah' },
];

test.each([
  ['al ain', ['Oasis University']],
  ['abu dhabi', ['Oasis University']],
  ['الشارقه', ['Harbour College']],
  ['oasis sharjah', []],
])('a university is found by its place: %s', (typed, names) => {
  const found = filterUniversities(
    universities,
    typed,
    (name) => ar.emirates[name]
  );
  expect(found.map(({ name }) => name)).toEqual(names);
});
