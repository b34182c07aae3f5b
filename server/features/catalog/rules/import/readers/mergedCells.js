import path from 'node:path/posix';
import { unzipSync } from 'fflate';
import { LIMITS } from '../problems.js';

// The workbook library gives a merged cell's value only in its first row, and
// does not say which cells are merged.

const SHEET = /<(?:\w+:)?sheet [^<>]*?:id="([^"]+)"/g;
const RELATION = /<Relationship [^<>]*>/g;
const MERGE = /mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"/g;

const unzipXml = (bytes) =>
  unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      /^xl\/.*\.(?:xml|rels)$/.test(name) &&
      originalSize <= LIMITS.workbookBytes,
  });

/** A part's text, from the first `marker` on. */
function readPart(files, name, marker = '<') {
  const part = files[name] ?? new Uint8Array();
  const buffer = Buffer.from(part.buffer, part.byteOffset, part.length);
  const start = buffer.indexOf(marker);
  return start < 0 ? '' : buffer.toString('utf8', start);
}

/** The part that holds each sheet, in the workbook's order. */
function listSheetParts(files) {
  const relations =
    readPart(files, 'xl/_rels/workbook.xml.rels').match(RELATION) ?? [];
  const targets = new Map(
    relations.map((tag) => [
      / Id="([^"]*)"/.exec(tag)?.[1],
      /Target="([^"]*)"/.exec(tag)?.[1],
    ])
  );
  return [...readPart(files, 'xl/workbook.xml').matchAll(SHEET)].map(([, id]) =>
    path.resolve('/xl', targets.get(id) ?? '').slice(1)
  );
}

export const columnOf = (letters) =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) -
  1;

/** Copies the value of each cell that spans rows into all of them. */
export function fillMergedCells(bytes, sheets) {
  const files = unzipXml(bytes);
  const parts = listSheetParts(files);
  sheets.forEach(({ data }, index) => {
    const merges = readPart(files, parts[index], 'mergeCell ref');
    for (const [, letters, first, last] of merges.matchAll(MERGE)) {
      const column = columnOf(letters);
      const value = data[first - 1]?.[column] ?? null;
      if (value === null) continue;
      for (
        let row = Number(first);
        row < last && data[row]?.[column] === null;
        row++
      )
        data[row][column] = value;
    }
  });
}
