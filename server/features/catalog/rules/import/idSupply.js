import { randomBytes, randomInt } from 'node:crypto';

const IDS_PER_RANGE = 1000;
const ID_BYTES = 10;
const PREFIXES = 0x10000;

function* drawIds(ranges) {
  const width = Math.floor(PREFIXES / ranges);
  for (let range = 0; ; range = (range + 1) % ranges) {
    const bytes = randomBytes(IDS_PER_RANGE * ID_BYTES);
    for (let at = 0; at < bytes.length; at += ID_BYTES) {
      bytes.writeUInt16BE(range * width + randomInt(width), at);
      yield bytes.toString('hex', at, at + ID_BYTES);
    }
  }
}

/**
 * Gives a function that hands out random ids. A large import takes them from one
 * range after another, so a commit rewrites a few pages of each index, not one a row.
 */
export function createIdSupply(expected) {
  const ids = drawIds(Math.max(1, Math.floor(expected / IDS_PER_RANGE)));
  return () => ids.next().value;
}
