import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline as chain } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

// A table is gzipped JSON Lines, each line an array of rows.
const fileOf = (folder, table) => path.join(folder, `${table}.jsonl.gz`);

/** Writes the batches to disk, and gives the number of rows. */
export async function writeTable(folder, table, batches) {
  let count = 0;
  async function* lines() {
    for await (const rows of batches) {
      count += rows.length;
      yield `${JSON.stringify(rows)}\n`;
    }
  }
  await pipeline(
    lines,
    createGzip({ level: 1 }),
    createWriteStream(fileOf(folder, table), { flush: true })
  );
  return count;
}

export async function* readTable(folder, table) {
  // A failure of either stream reaches the loop below.
  const text = chain(
    createReadStream(fileOf(folder, table)),
    createGunzip(),
    () => {}
  ).setEncoding('utf8');
  let rest = '';
  for await (const chunk of text) {
    const lines = chunk.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}
