import { fold } from '@/domain/search/fold';
import { capitalsOf } from '@/lib/initials';

/** Those with every typed word in a name, an alias or the city; abbreviations first. */
export function filterUniversities(universities, typed) {
  const query = fold(typed);
  if (!query) return universities;
  const words = query.split(' ');

  const isAbbreviated = ({ name, aliases = [] }) =>
    [capitalsOf(name), ...aliases].some((short) => fold(short) === query);
  const hasEveryWord = ({ name, nameAr, city, aliases = [] }) => {
    const text = fold([name, nameAr, city, ...aliases].join(' '));
    return words.every((word) => text.includes(word));
  };

  return [
    ...new Set([
      ...universities.filter(isAbbreviated),
      ...universities.filter(hasEveryWord),
    ]),
  ];
}
