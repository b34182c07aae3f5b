import { fold } from '@/domain/search/fold';
import { capitalsOf } from '@/lib/initials';

/** Those with every typed word in a name, an alias or the place; abbreviations first. */
export function filterUniversities(universities, typed, nameEmirate) {
  const query = fold(typed);
  if (!query) return universities;
  const words = query.split(' ');

  const isAbbreviated = ({ name, aliases = [] }) =>
    [capitalsOf(name), ...aliases].some((short) => fold(short) === query);
  const hasEveryWord = ({ name, nameAr, city, emirate, aliases = [] }) => {
    const place = [city, emirate, nameEmirate(emirate)];
    const text = fold([name, nameAr, ...place, ...aliases].join(' '));
    return words.every((word) => text.includes(word));
  };

  return [
    ...new Set([
      ...universities.filter(isAbbreviated),
      ...universities.filter(hasEveryWord),
    ]),
  ];
}
