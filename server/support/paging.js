import * as z from 'zod';
import { refuse } from '#domain/fields.js';
import { isStorable } from '#domain/text.js';

/** The parts of a cursor: `textKey` for ids and sort keys, else `numberKey`. */
export const textKey = z.string().refine(isStorable);
export const numberKey = z.int();

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The `limit` and `cursor` of a list whose order is given by `keys`. */
export const pageQuery = (...keys) =>
  z.object({
    limit: z.coerce.number().int().min(1).max(200).default(20),
    cursor: z
      .string()
      .transform((cursor, payload) => {
        if (cursor === '') return undefined;
        const { data } = z.tuple(keys).safeParse(decodeCursor(cursor));
        if (!data) refuse(payload, 'invalid');
        return data;
      })
      .optional(),
  });

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Makes a page from up to `limit + 1` rows; the extra one shows there is more. */
export function toPage(rows, limit, keysOf, present = (row) => row) {
  const shown = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(keysOf(shown.at(-1)))).toString('base64url')
      : null;
  return { items: shown.map((row) => present(row)), nextCursor };
}
