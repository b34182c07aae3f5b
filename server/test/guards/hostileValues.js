import * as fc from 'fast-check';

// Every value is JSON text, since JSON.stringify cannot write all of them.

const STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'ok \udfff ok',
  '%',
  '\\',
  "'; drop table users; --",
  '__proto__',
  'constructor',
  '../../etc',
  '\u0301\u200f',
  'ﷺ'.repeat(78),
  '0000-00-00',
  '9999-12-31',
  '9999-12-31T23:59:59-23:59',
  'x'.repeat(3000),
  'ab '.repeat(40_000),
];
const OTHERS = [
  'null',
  'true',
  '0',
  '-1',
  '1.5',
  '2147483648',
  '9007199254740991',
  '1e999',
  '[]',
  '{}',
  '[null]',
  '["a\\u0000"]',
  '{"__proto__":{"role":"admin"}}',
  '{"toString":1,"length":1e9}',
];
const HUGE = [
  '['.repeat(50_000) + ']'.repeat(50_000),
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  `[${'"a",'.repeat(25_000)}"a"]`,
  `"${'x'.repeat(200_000)}"`,
];

const anyUnits = fc.string({
  unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)),
  maxLength: 60,
});
const anyJson = fc
  .oneof(
    anyUnits,
    fc.string({ unit: 'grapheme' }),
    fc.jsonValue({ maxDepth: 3 })
  )
  .map((value) => JSON.stringify(value));

/** The known troublemakers, and a few values that depend on `seed`. */
export const hostileJson = (seed) => [
  ...STRINGS.map((value) => JSON.stringify(value)),
  ...OTHERS,
  ...HUGE,
  ...fc.sample(anyJson, { seed, numRuns: 6 }),
];

const toUrlText = (value) => encodeURIComponent(value.toWellFormed());

export const hostileUrlTexts = (seed) => [
  ...[
    ...STRINGS.slice(0, -1),
    ...OTHERS,
    ...fc.sample(anyUnits, { seed, numRuns: 4 }),
  ].map(toUrlText),
  '%ff%fe',
  '%ed%a0%80',
  'a&q=b&limit=1&limit=2&cursor=a&cursor=b',
];

/** Every short list of odd keys, so that some have the shape that a route expects. */
export function hostileCursors(seed) {
  const shapes = [1, 2, 3].flatMap((length) =>
    Array.from({ length: 2 ** length }, (_, bits) =>
      Array.from({ length }, (_, place) => (bits >> place) & 1)
    )
  );
  const fillings = [
    [2 ** 53 - 1, 'z'],
    [-(2 ** 53 - 1), ''],
    [1, 'a\0'],
    [0.5, '\ud800'],
  ];
  return [
    ...shapes.flatMap((shape) =>
      fillings.map((keys) => JSON.stringify(shape.map((kind) => keys[kind])))
    ),
    ...fc.sample(anyJson, { seed, numRuns: 4 }),
  ].map((json) => Buffer.from(json).toString('base64url'));
}
