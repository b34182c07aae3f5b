import { LRUCache } from 'lru-cache';
import { currentRevision } from '../queries/entries.js';

export const createCountCache = () => new LRUCache({ max: 500 });

/** Keeps the result of counting many rows until the catalogue next changes. */
export async function countOnce({ db, catalogCounts }, subject, count) {
  const key = JSON.stringify([await currentRevision(db), subject]);
  const counted = catalogCounts.get(key) ?? (await count());
  catalogCounts.set(key, counted);
  return counted;
}
