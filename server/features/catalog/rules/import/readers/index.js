import { gunzipSync } from 'node:zlib';
import { ImportRefusal, LIMITS, mostUnpacked } from '../problems.js';
import { readDelimited } from './delimited.js';
import { readJson } from './json.js';

const startsWith = (bytes, hex) =>
  bytes.toString('hex', 0, hex.length / 2) === hex;

function gunzip(bytes) {
  const maxOutputLength = mostUnpacked(bytes, LIMITS.fileBytes);
  try {
    return gunzipSync(bytes, { maxOutputLength });
  } catch (error) {
    const isTooLarge = error.code === 'ERR_BUFFER_TOO_LARGE';
    throw new ImportRefusal(isTooLarge ? 'too_large' : 'bad_gzip');
  }
}

/**
 * Recognises a file by its content and hands each row to `sink`. Gives the
 * format's name, and for a table the columns that were understood.
 */
export async function readFile(file, sink) {
  const bytes = startsWith(file, '1f8b') ? gunzip(file) : file;
  // The second signature is that of old and of password-protected workbooks.
  if (startsWith(bytes, '504b0304') || startsWith(bytes, 'd0cf11e0')) {
    const { readWorkbook } = await import('./workbook.js');
    return readWorkbook(bytes, sink);
  }
  // The parser knows only the byte order that Windows writes.
  if (startsWith(bytes, 'feff') && bytes.length % 2 === 0)
    return readDelimited(Buffer.from(bytes).swap16(), sink);
  const isJson = /^\s*(?:\[\s*)*\{/.test(bytes.toString('utf8', 0, 1024));
  return isJson ? readJson(bytes, sink) : readDelimited(bytes, sink);
}
