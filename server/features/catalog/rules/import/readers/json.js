import { ImportRefusal, LIMITS } from '../problems.js';
import { banner } from './banner.js';
import { openAlex } from './openAlex.js';

const SOURCES = [banner, openAlex];

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal('json_not_utf8');
  }
}

// JSON.parse cannot be interrupted, so the thread's memory limit would come too late.
function checkSize(text) {
  let at = -1;
  for (let count = 0; count < LIMITS.jsonValues; count++) {
    at = text.indexOf(',', at + 1);
    if (at < 0) return;
  }
  throw new ImportRefusal('too_large');
}

function parse(text, line) {
  checkSize(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportRefusal('bad_json', { line });
  }
}

/** The records of a page (Banner's `data`, OpenAlex's `results`) or a list of pages. */
function unwrap(value) {
  const isList = Array.isArray(value);
  const list = isList ? value : (value?.data ?? value?.results);
  if (!Array.isArray(list)) return [value];
  return list.flatMap((item) => item?.data ?? item?.results ?? [item]);
}

/** JSON Lines records are placed by line, and those of a page by their number. */
function* eachRecord(text) {
  const isLines = /^\s*\{.*\}[ \t]*[\r\n]+\s*\{/.test(text);
  const documents = isLines ? text.split(/\r\n?|\n/) : [text];
  let count = 0;
  for (const [index, document] of documents.entries()) {
    if (document.trim() === '') continue;
    const line = index + 1;
    const value = parse(document, line);
    for (const record of unwrap(value)) {
      count += 1;
      yield { record, place: record === value ? { line } : { record: count } };
    }
  }
}

export function readJson(bytes, sink) {
  let source;
  let isEmpty = true;
  for (const { record, place } of eachRecord(decode(bytes))) {
    isEmpty = false;
    const match = SOURCES.find(({ recognises }) => recognises(record ?? {}));
    if (match) match.read(record, place, sink);
    else sink.skipRow(place, 'nothing_to_import');
    source ??= match;
  }
  if (!source) throw new ImportRefusal(isEmpty ? 'empty' : 'unknown_json');
  return { format: source.format, columns: [] };
}
