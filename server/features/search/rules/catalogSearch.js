import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { currentRevision } from '#server/features/catalog/queries/entries.js';
import {
  changedCourses,
  changedProfessors,
  changedUniversities,
} from '../queries.js';
import { CatalogIndex } from './catalogIndex.js';

// A few milliseconds of work, after which other requests get their turn.
const BATCH = 250;
const CACHED_HITS = 30_000;
const PATIENCE_MS = 50;

/**
 * An index that follows the catalogue's revision. Each search first checks that number, so
 * it sees every committed change, whichever process made it.
 */
export class CatalogSearch {
  #db;
  #index = new CatalogIndex();
  #revision = -1;
  #reading = null;
  #hasBacklog = false;
  // The first letters of a query are the dearest to answer, and the most often typed.
  #recent = new LRUCache({
    maxSize: CACHED_HITS,
    sizeCalculation: (hits) => hits.length + 5,
  });

  constructor(db) {
    this.#db = db;
  }

  async find(query) {
    const latest = await currentRevision(this.#db);
    if (this.#revision < latest) await this.#followUnlessImporting(latest);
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
    await this.#follow(await currentRevision(this.#db));
  }

  /**
   * A large import outruns the index by seconds. While it still writes, any answer
   * is partial, so a search does not wait. Once it has ended, a search does.
   */
  async #followUnlessImporting(latest) {
    const followed = this.#follow(latest).then(() => true);
    while (!(await Promise.race([followed, sleep(PATIENCE_MS)]))) {
      const isBehind = this.#hasBacklog && this.#revision >= 0;
      if (isBehind && (await currentRevision(this.#db)) > latest) return;
    }
  }

  async #follow(latest) {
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
    this.#hasBacklog = false;
  }

  async #read(changed, until, apply) {
    const range = { since: this.#revision, until, limit: BATCH };
    let rows = await changed(this.#db, range);
    rows.forEach(apply);
    while (rows.length === BATCH) {
      this.#hasBacklog = true;
      await nextTurn();
      rows = await changed(this.#db, { ...range, last: rows.at(-1) });
      rows.forEach(apply);
    }
  }
}
