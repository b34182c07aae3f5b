import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ImportRefusal, LIMITS, mostUnpacked } from '../problems.js';
import { findHeader, HEADER_SEARCH_ROWS } from './columns.js';
import { columnOf, fillMergedCells } from './mergedCells.js';
import { openTable } from './table.js';

// A slice this small cannot unpack to more than a few megabytes.
const SLICE_BYTES = 4096;

const FAR_CELL = /<c r="(?=[A-Z]{3}|[A-Z]+\d{7})([A-Z]+)(\d+)"[^<>/]*>/g;
// The library fills in every cell above and before the farthest one, at 8 bytes each.
const MAX_CELLS = (LIMITS.readerHeapMegabytes * 2 ** 20) / 8;

/** Spares the seconds that it takes to meet the memory limit, which still catches the rest. */
function hasFarCell(chunk) {
  const xml = Buffer.from(chunk).toString('latin1');
  for (const [, letters, row] of xml.matchAll(FAR_CELL))
    if ((columnOf(letters) + 1) * row > MAX_CELLS) return true;
  return false;
}

/** Unpacks without keeping anything, since the sizes that a zip declares can lie. */
function checkUnpackedSize(bytes) {
  const limit = mostUnpacked(bytes, LIMITS.workbookBytes);
  let size = 0;
  const zip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += hasFarCell(chunk) ? Infinity : chunk.length;
    };
    if (entry.originalSize > limit) size = Infinity;
    entry.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    const end = at + SLICE_BYTES;
    zip.push(bytes.subarray(at, end), end >= bytes.length);
    if (size > limit) throw new ImportRefusal('too_large');
  }
}

async function readSheets(bytes) {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readExcelFile(bytes, { parseNumber: String });
    fillMergedCells(bytes, sheets);
    return sheets;
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal('bad_workbook');
  }
}

const toText = (row) =>
  row.map((cell) =>
    cell instanceof Date ? `${cell.toJSON()}` : String(cell ?? '')
  );

/** Every sheet that has a header. Cover sheets and notes have none. */
export async function readWorkbook(bytes, sink) {
  const sheets = await readSheets(bytes);
  let columns = null;
  for (const { sheet, data } of sheets) {
    const header = findHeader(data.slice(0, HEADER_SEARCH_ROWS).map(toText));
    if (!header) {
      if (data.length > 0) sink.skipRow({ sheet, line: 1 }, 'no_header');
      continue;
    }
    const table = openTable(header, sink);
    columns ??= table.columns;
    for (let index = header.index + 1; index < data.length; index += 1) {
      table.addRow(toText(data[index]), { sheet, line: index + 1 });
    }
  }
  if (!columns) throw new ImportRefusal('no_header');
  return { format: 'xlsx', columns };
}
