import { totalmem } from 'node:os';
import { LRUCache } from 'lru-cache';
import { readPageState } from '../queries/pageState.js';
import { ANYONE } from './reading.js';

// A sixteenth of the machine or container, and never over 256 MB.
const MEMORY = Math.min(totalmem(), process.constrainedMemory() || Infinity);
const MAX_BYTES = Math.floor(Math.min(MEMORY / 16, 256 * 2 ** 20));
const BYTES_PER_ENTRY = 400;

export const createPageCache = () =>
  new LRUCache({
    maxSize: MAX_BYTES,
    // A small buffer keeps the whole of its pool alive.
    sizeCalculation: ({ body }) => body.buffer.byteLength + BYTES_PER_ENTRY,
  });

/**
 * A page's JSON, from `read(context, viewer, id, query)` or from the cache.
 * The cache holds only the page that viewers with no trace on it share, and
 * serves it only under the versions that the database gives for this request.
 * `follows` names the catalogue's counter that outdates this kind of page.
 */
export async function readThroughCache(
  context,
  { kind, follows, read, serialize },
  user,
  id,
  query
) {
  const { db, pageCache } = context;
  // Read before the page: a page newer than its versions is merely rebuilt.
  const [{ version, isPersonal, [follows]: revision }] = await readPageState(
    db,
    {
      targetId: id,
      viewerId: user.id,
    }
  );
  if (isPersonal) return serialize(await read(context, user, id, query));

  const key = `${kind} ${id} ${query.sort} ${query.limit} ${query.courseId ?? ''}`;
  const cached = pageCache.get(key);
  if (cached?.revision === revision && cached.version === version)
    return cached.body;

  const page = await read(context, ANYONE, id, query);
  // A merged id shows the survivor, whose versions and traces are its own.
  if (page.id !== id)
    return serialize(await read(context, user, page.id, query));
  const body = Buffer.from(serialize(page));
  pageCache.set(key, { revision, version, body });
  return body;
}
