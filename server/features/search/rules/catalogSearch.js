import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { currentRevision } from '#server/features/catalog/queries/entries.js';
import {
  changedCourses,
  changedProfessors,
  changedUniversities,
} from '../queries/changes.js';
import { CatalogIndex } from './catalogIndex.js';

// A few milliseconds of work, after which other requests get their turn.
const BATCH = 250;
const CACHED_HITS = 30_000;

/**
 * An index that follows the catalogue's revision. Each search first checks that number, so
 * it sees every committed change, whichever process made it.
 */
export class CatalogSearch {
  #db;
  #index = new CatalogIndex();
  #revision = -1;
  #reading = null;
  // The first letters of a query are the dearest to answer, and the most often typed.
  #recent = new LRUCache({
    maxSize: CACHED_HITS,
    sizeCalculation: (hits) => hits.length + 5,
  });

  constructor(db) {
    this.#db = db;
  }

  async find(query) {
    await this.catchUp();
    const { q, type, emirate, universityId, prefer, limit } = query;
    const key = [type, emirate, universityId, prefer, limit, q].join('\n');
    return this.#remembering(key, () => this.#index.find(query));
  }

  /** Professors of one university who may be `name`, as `{ id, closeness }`. */
  async similarProfessors(query) {
    await this.catchUp();
    return this.#index.similarProfessors(query);
  }

  /** For each of these professors, the ids of colleagues who are likely the same person. */
  async twinsOf(professors) {
    await this.catchUp();
    return professors.map((professor) =>
      this.#remembering(`${professor.id} ${professor.name}`, () =>
        this.#index.twinsOf(professor)
      )
    );
  }

  #remembering(key, find) {
    const hits = this.#recent.get(key) ?? find();
    this.#recent.set(key, hits);
    return hits;
  }

  async catchUp() {
    const latest = await currentRevision(this.#db);
    while (this.#revision < latest) {
      this.#reading ??= this.#readUntil(latest).finally(() => {
        this.#reading = null;
      });
      await this.#reading;
    }
  }

  async #readUntil(until) {
    const index = this.#index;
    await this.#read(changedUniversities, until, (row) =>
      index.setUniversity(row)
    );
    await this.#read(changedProfessors, until, (row) =>
      index.setProfessor(row)
    );
    await this.#read(changedCourses, until, (row) => index.setCourse(row));
    this.#recent.clear();
    this.#revision = until;
  }

  async #read(changed, until, apply) {
    const range = { since: this.#revision, until, limit: BATCH };
    let rows = await changed(this.#db, range);
    rows.forEach(apply);
    while (rows.length === BATCH) {
      await nextTurn();
      rows = await changed(this.#db, { ...range, last: rows.at(-1) });
      rows.forEach(apply);
    }
  }
}
