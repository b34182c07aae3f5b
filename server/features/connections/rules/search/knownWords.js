import { setImmediate as nextTurn } from 'node:timers/promises';
import { NameIndex } from '#domain/search/nameIndex.js';
import { Vocabulary } from '#domain/search/vocabulary.js';
import { RESYNC } from '#server/support/bus.js';
import { listDistinctWords, listNameKeys } from '../../queries/nameKeys.js';
import { NAME_INDEXED } from './indexing.js';

const BATCH = 250;

/**
 * The distinct words of all names: what a typed word may mean. Who has which word
 * stays in the database, so a word that nobody has any more simply finds nobody.
 */
export class KnownWords {
  vocabulary = new Vocabulary();
  #index = new NameIndex({ vocabulary: this.vocabulary });
  #db;
  #loading = null;

  constructor({ db, bus }) {
    this.#db = db;
    bus.subscribe(NAME_INDEXED, async ({ userId }, rows) => {
      if (this.#loading) this.#add(rows ?? (await listNameKeys(db, userId)));
    });
    bus.subscribe(RESYNC, () => (this.#loading = null));
  }

  /** Reads the words at the first search, so that starting the server stays quick. */
  ready() {
    this.#loading ??= this.#load().catch((error) => {
      this.#loading = null;
      throw error;
    });
    return this.#loading;
  }

  /** Orders `people` by the rules of professor search, and drops poor matches. */
  rank(query, people, prefer) {
    for (const { id, name, universityId } of people) {
      this.#index.set(id, { names: [name], group: universityId });
    }
    try {
      return this.#index.search(query, { prefer, limit: people.length });
    } finally {
      for (const { id } of people) this.#index.delete(id);
    }
  }

  async #load() {
    let rows = [{ word: '' }];
    while (rows.length > 0) {
      rows = await listDistinctWords(this.#db, rows.at(-1).word, BATCH);
      this.#add(rows);
      await nextTurn();
    }
  }

  #add(rows) {
    for (const { word } of rows) if (word) this.vocabulary.add(word);
  }
}
