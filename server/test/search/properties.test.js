import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fold } from '#domain/search/fold.js';
import { NameIndex } from '#domain/search/nameIndex.js';

const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2027, numRuns: 150 });

const anyText = fc.string({ unit: 'binary', maxLength: 60 });
const word = fc.stringMatching(/^[fghkvwz][aiou][klnrst][aiou][knrsz][aiou]$/);
const name = fc.uniqueArray(word, { minLength: 2, maxLength: 4 });
const names = fc.uniqueArray(name, {
  minLength: 1,
  maxLength: 30,
  selector: (words) => [...words].sort().join(),
});

function indexOf(list) {
  const index = new NameIndex();
  list.forEach((words, id) => index.set(id, { names: [words.join(' ')] }));
  return index;
}

const idsFor = (index, query, options) =>
  index.search(query, options).map(({ id }) => id);

test('folding twice changes nothing more', () => {
  check(anyText, (text) => assert.equal(fold(fold(text)), fold(text)));
});

test('any text can be stored and searched for, and finds itself', () => {
  check(anyText, (text) => {
    const index = indexOf([[text]]);
    assert.deepEqual(idsFor(index, text), fold(text) ? [0] : []);
  });
});

test('a name comes first in any case and word order, after a title', () => {
  check(names, (list) => {
    const query = `Dr. ${[...list[0]].reverse().join(', ').toUpperCase()}`;
    assert.equal(idsFor(indexOf(list), query)[0], 0);
  });
});

test('every keystroke of a name finds it', () => {
  check(name, (words) => {
    const index = indexOf([words]);
    const text = words.join(' ');
    for (let length = 1; length <= text.length; length += 1) {
      assert.deepEqual(idsFor(index, text.slice(0, length)), [0]);
    }
  });
});

test('one slip of the finger still finds a word', () => {
  check(word, fc.nat(4), fc.constantFrom(...'bqxe'), (text, at, letter) => {
    const index = indexOf([[text]]);
    const [head, tail] = [text.slice(0, at), text.slice(at + 2)];
    const [a, b] = text.slice(at);
    for (const middle of [b, letter + b, letter + a + b, b + a]) {
      assert.deepEqual(idsFor(index, head + middle + tail), [0]);
    }
  });
});

test('a short list is the start of a longer one', () => {
  check(fc.array(name, { size: 'large' }), fc.nat(9), (list, extra) => {
    const index = indexOf(list.map((words) => ['fatima', ...words]));
    const limit = extra + 1;
    assert.deepEqual(
      idsFor(index, 'fat', { limit }),
      idsFor(index, 'fat', { limit: 1000 }).slice(0, limit)
    );
  });
});

test('an index that was edited answers like one built afresh', () => {
  const edit = fc.tuple(fc.nat(5), fc.option(name));
  check(fc.array(edit, { minLength: 1 }), (edits) => {
    const edited = new NameIndex();
    const latest = [];
    for (const [id, words] of edits) {
      if (words) edited.set(id, { names: [words.join(' ')] });
      else edited.delete(id);
      if (words) latest[id] = words;
      else delete latest[id];
      edited.search(words?.[0] ?? '');
    }
    const fresh = indexOf(latest);
    for (const query of latest.flat()) {
      assert.deepEqual(edited.search(query), fresh.search(query));
    }
  });
});
