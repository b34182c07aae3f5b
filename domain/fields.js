import * as z from 'zod';
import { isStorable, textLength } from './text.js';

/** Refuses a value inside `.check()`, with a code that the app translates. */
export function refuse(payload, code, params) {
  payload.issues.push({
    code: 'custom',
    input: payload.value,
    params: { code, ...params },
  });
}

/** A check that a string can be stored and has `min` to `max` code points. */
export const lengthBetween = (min, max) => (payload) => {
  const { value } = payload;
  const length = value.length > max * 2 ? Infinity : textLength(value);
  if (length > max) refuse(payload, 'too_long', { max });
  else if (length === 0 && min > 0) refuse(payload, 'required');
  else if (length < min) refuse(payload, 'too_short', { min });
  else if (!isStorable(value)) refuse(payload, 'bad_characters');
};

// Direction marks and zero-width spaces alone show nothing.
const trim = (value) => (/^[\s\p{Cf}]*$/u.test(value) ? '' : value.trim());

/** Trimmed text. Every string that a client sends is built on this or `id`. */
export const text = (min, max) =>
  z.string().overwrite(trim).check(lengthBetween(min, max));

/** Text on one line, such as a name: runs of white space become one space. */
export const line = (min, max) =>
  z
    .string()
    .overwrite((value) => trim(value.replace(/\s+/g, ' ')))
    .check(lengthBetween(min, max));

/** Lets a field be left out, or emptied with null or ''. */
export const clearable = (schema) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && !trim(value) ? null : value),
      schema.nullable()
    )
    .optional();

export const id = z.string().check((payload) => {
  if (payload.value === '') refuse(payload, 'required');
  else if (!/^[\w-]{1,64}$/.test(payload.value)) refuse(payload, 'invalid');
});
