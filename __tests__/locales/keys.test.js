import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ar from '@/locales/ar.json';
import en from '@/locales/en.json';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`)
  );
const keysOf = (strings) => flatten(strings).map(([key]) => key);
const stemsOf = (keys) =>
  [...new Set(keys.map((key) => key.replace(PLURAL, '')))].sort();
const variablesOf = (text = '') =>
  [...new Set(text.match(/{{(?!count\b)\w+/g))].sort();

test('English and Arabic have the same keys', () => {
  expect(stemsOf(keysOf(ar))).toEqual(stemsOf(keysOf(en)));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Arabic', ar, ['zero', 'one', 'two', 'few', 'many', 'other']],
])('%s has every plural form', (_name, strings, forms) => {
  const keys = keysOf(strings);
  const needed = stemsOf(
    keysOf(en).filter((key) => key.endsWith('_other'))
  ).flatMap((stem) => forms.map((form) => `${stem}_${form}`));
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});

test('a translation keeps the variables of its English', () => {
  const arabic = new Map(flatten(ar));
  // Arabic spells out "one" and "two", so those forms need no number.
  const differing = flatten(en).filter(
    ([key, text]) =>
      !key.endsWith('_one') &&
      String(variablesOf(text)) !== String(variablesOf(arabic.get(key)))
  );
  expect(differing).toEqual([]);
});

test('every key that the code spells out exists', () => {
  const known = keysOf(en).flatMap((key) => [key, key.replace(PLURAL, '')]);
  const used = ['app', 'components', 'hooks', 'lib']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) =>
        path.join(folder, file)
      )
    )
    .filter((file) => file.endsWith('.js'))
    .flatMap(
      (file) =>
        readFileSync(file, 'utf8').match(/(?<=\bt\(\s*')[\w.]+(?=')/g) ?? []
    );
  // A key may name a whole group, as a legal page's sections do.
  const isKnown = (key) =>
    known.some((other) => `${other}.`.startsWith(`${key}.`));
  expect(used.filter((key) => !isKnown(key))).toEqual([]);
});
