import { LISTED_STATUSES } from '#domain/catalog.js';
import { foldCompact } from '#domain/search/fold.js';
import { NameIndex } from '#domain/search/nameIndex.js';
import { withoutStragglers } from '#domain/search/ranking.js';
import { splitWords, withoutFillers } from '#domain/search/words.js';

const SIMILAR = 5;
const LIKELY_TWIN = 0.9;

// In a mixed list, Khalifa University comes before the many professors named Khalifa.
// One that merely has Mohamed in its long name does not.
const leadOf = (type, { coverage }) =>
  type === 'university' && coverage >= 0.5 ? 0.04 : 0;

const linesOf = (text) => text?.split('\n') ?? [];

function acronymOf(name) {
  const words = withoutFillers(splitWords(name));
  return words.length > 2 ? words.map((word) => word[0]).join('') : null;
}

/** The catalogue's names in memory: what each kind of entry can be found by. */
export class CatalogIndex {
  #emirates = new Map();
  #indexes = {
    professor: new NameIndex({ kind: 'person' }),
    university: new NameIndex({ kind: 'thing' }),
    course: new NameIndex({ kind: 'thing' }),
  };

  setUniversity({ id, name, nameAr, aliases, emirate, city }) {
    const { professor, university, course } = this.#indexes;
    const names = [name, nameAr, ...aliases.split('|')].filter(Boolean);
    this.#emirates.set(id, emirate);
    professor.describeGroup(id, names);
    course.describeGroup(id, names);
    university.describeGroup(id, [emirate, city]);
    university.set(id, {
      names: [...names, acronymOf(name)].filter(Boolean),
      group: id,
    });
  }

  setProfessor({ id, name, aliases, department, universityId, status }) {
    const { professor } = this.#indexes;
    if (!LISTED_STATUSES.includes(status)) return professor.delete(id);
    professor.set(id, {
      names: [...new Set([name, ...linesOf(aliases)])],
      context: department ? [department] : [],
      group: universityId,
    });
  }

  setCourse({ id, code, formerCodes, title, universityId, mergedInto }) {
    const { course } = this.#indexes;
    if (mergedInto) return course.delete(id);
    // "CS-UH 1001" is also typed "csuh1001".
    const codes = new Set(
      [code, ...linesOf(formerCodes)]
        .flatMap((each) => [each, foldCompact(each)])
        .map((form) => splitWords(form).join(' '))
    );
    course.set(id, {
      names: [...codes].map((form) => `${form} ${title}`),
      group: universityId,
    });
  }

  /** The best `limit` matches as `{ type, id, score, closeness }`. */
  find({ q, type, emirate, universityId, prefer, limit }) {
    const accept = (_id, group) =>
      (!universityId || group === universityId) &&
      (!emirate || this.#emirates.get(group) === emirate);
    const types = type ? [type] : Object.keys(this.#indexes);
    const hits = [];
    for (const each of types) {
      const whole = hits.filter(({ isPartial }) => !isPartial);
      const rival = Math.max(0, ...whole.map(({ closeness }) => closeness));
      const options = { accept, prefer, limit, rival };
      for (const hit of this.#indexes[each].search(q, options)) {
        hits.push({ ...hit, type: each, score: hit.score + leadOf(each, hit) });
      }
    }
    return withoutStragglers(hits).slice(0, limit);
  }

  similarProfessors({ name, universityId }) {
    const accept = (_id, group) => group === universityId;
    return this.#indexes.professor.search(name, { accept, limit: SIMILAR });
  }

  twinsOf({ id, name, universityId }) {
    return this.#indexes.professor
      .findTwins(name, {
        group: universityId,
        accept: (other) => other !== id,
        limit: SIMILAR,
      })
      .filter(({ closeness }) => closeness >= LIKELY_TWIN)
      .map((hit) => hit.id);
  }
}
