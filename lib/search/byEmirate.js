import { EMIRATES } from '@/domain/emirates';

/** Rows for one list: each emirate's heading, then its universities by shown name. */
export function byEmirate(universities, nameOf, language) {
  const { compare } = new Intl.Collator(language);
  return EMIRATES.flatMap((emirate) => {
    const members = universities
      .filter((university) => university.emirate === emirate)
      .sort((a, b) => compare(nameOf(a), nameOf(b)));
    return members.length > 0
      ? [
          { id: `in ${emirate}`, heading: emirate, count: members.length },
          ...members,
        ]
      : [];
  });
}
