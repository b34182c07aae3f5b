import { CsvError, parse } from 'csv-parse/sync';
import { ImportRefusal, LIMITS } from '../problems.js';
import { findHeader, HEADER_SEARCH_ROWS } from './columns.js';
import { openTable } from './table.js';

// Tab comes first: in a file of one column, a comma belongs to the name.
const SEPARATORS = ['\t', ',', ';', '|', '؛'];
// Bytes that were no UTF-8, or a NUL that is more than padding after a value.
const UNREADABLE = /\uFFFD|\0[\p{L}\p{N}]/u;
const LINE_BREAKS = /\r\n?|\n/g;
const [QUOTE, LINE_FEED, RETURN] = Buffer.from('"\n\r');
// A spreadsheet may save its million empty rows too.
const MAX_LINES = 3 * LIMITS.rows;

/** Calls `visit(cells, line)` for each record, keeping none of them. */
function eachRecord(bytes, { separator, ...options }, visit) {
  let line = 1;
  try {
    parse(bytes, {
      bom: true,
      // The parser's own trimming garbles UTF-16, yet a space may come before a quote.
      delimiter: [`${separator} `, separator],
      record_delimiter: ['\r\n', '\n', '\r'],
      max_record_size: LIMITS.rowBytes,
      relax_column_count: true,
      relax_quotes: true,
      on_record(cells) {
        const text = cells.join(' ');
        if (UNREADABLE.test(text)) {
          throw new ImportRefusal('not_text', { line });
        }
        visit(cells, line);
        line += 1 + (text.match(LINE_BREAKS)?.length ?? 0);
        return null;
      },
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportRefusal('bad_quotes', { line });
  }
}

// Read as one cell, "Instructor,المدرس" would pass for one bilingual header.
const isBetter = (one, other) =>
  (one.score - other.score || one.cells.length - other.cells.length) > 0;

/** The separator is the one under which most headers are understood. */
function findLayout(bytes) {
  let best = null;
  let refusal = new ImportRefusal('empty');
  for (const separator of SEPARATORS) {
    const rows = [];
    try {
      eachRecord(bytes, { separator, to: HEADER_SEARCH_ROWS }, (cells) =>
        rows.push(cells)
      );
    } catch (error) {
      if (error.reason !== 'bad_quotes') throw error;
    }
    const header = findHeader(rows);
    if (header && (!best || isBetter(header, best.header)))
      best = { separator, header };
    const opening = rows.flat().join('').trim();
    if (opening === '') continue;
    const isJson = /^(?:\[\s*)*\{/.test(opening);
    refusal = new ImportRefusal(isJson ? 'json_not_utf8' : 'no_header');
  }
  if (!best) throw refusal;
  return best;
}

// The parser's own limit counts no separators, so a line of nothing else would pass it.
function checkLineLengths(bytes) {
  const { rowBytes } = LIMITS;
  for (let end = rowBytes; end <= bytes.length; end += rowBytes) {
    const stretch = bytes.subarray(end - rowBytes, end);
    if (!stretch.includes('\n') && !stretch.includes('\r'))
      throw new ImportRefusal('too_large');
  }
}

// Counting takes a hundredth of the time that parsing up to the same limit would.
function checkLineCount(bytes) {
  let [feeds, returns, isQuoted] = [0, 0, false];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte === LINE_FEED && !isQuoted) feeds += 1;
    else if (byte === RETURN && !isQuoted) returns += 1;
  }
  if (Math.max(feeds, returns) > MAX_LINES)
    throw new ImportRefusal('too_large');
}

/** CSV, TSV and their relatives. */
export function readDelimited(bytes, sink) {
  checkLineLengths(bytes);
  checkLineCount(bytes);
  const { separator, header } = findLayout(bytes);
  const table = openTable(header, sink);
  let index = 0;
  eachRecord(bytes, { separator }, (cells, line) => {
    if (index > MAX_LINES) throw new ImportRefusal('too_large');
    if (index++ > header.index) table.addRow(cells, { line });
  });
  return { format: 'csv', columns: table.columns };
}
