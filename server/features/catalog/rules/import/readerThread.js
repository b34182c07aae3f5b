import { parentPort, workerData } from 'node:worker_threads';
import { createCollector } from './collector.js';
import { ImportRefusal } from './problems.js';
import { readFile } from './readers/index.js';

const PARCEL_ITEMS = 100;

// The receiver unpacks one small parcel at a time, so it never pauses for long.
function toParcels(items) {
  const parcels = [];
  for (let at = 0; at < items.length; at += PARCEL_ITEMS) {
    parcels.push(JSON.stringify(items.slice(at, at + PARCEL_ITEMS)));
  }
  return { count: items.length, parcels };
}

async function read({ bytes, ...options }) {
  const collector = createCollector(options);
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { format, columns } = await readFile(file, collector);
  const { rows, skipped, universities, rosters } = collector.finish();
  return {
    format,
    columns,
    rows,
    linkCount: rosters.reduce((sum, roster) => sum + roster.countLinks(), 0),
    universities,
    skipped: toParcels(skipped),
    courses: toParcels(rosters.flatMap((roster) => roster.courses())),
    names: toParcels(rosters.flatMap((roster) => roster.names())),
  };
}

try {
  parentPort.postMessage({ contents: await read(workerData) });
} catch (error) {
  if (!(error instanceof ImportRefusal)) throw error;
  parentPort.postMessage({ reason: error.reason, details: error.details });
}
