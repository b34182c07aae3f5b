import { currentRevision } from '../../queries/entries.js';
import { listAllUniversities } from '../../queries/universities.js';
import { addMissingUniversities } from '../universities.js';
import { runInBatches } from './batches.js';
import { createIdSupply } from './idSupply.js';
import { describePlace } from './problems.js';
import { readContents } from './readContents.js';
import { courseStep } from './steps/courses.js';
import { linkStep } from './steps/links.js';
import { professorStep } from './steps/professors.js';

function* unpack({ parcels }) {
  for (const parcel of parcels) yield* JSON.parse(parcel);
}

/** What the steps of one import share. */
function startRun(contents, { fileName, dryRun }) {
  const none = () => ({ added: 0, matched: 0 });
  const report = {
    fileName,
    dryRun,
    format: contents.format,
    columns: contents.columns,
    rows: contents.rows,
    universities: none(),
    professors: none(),
    courses: none(),
    links: none(),
    filledIn: 0,
    examples: [],
    skipped: [...unpack(contents.skipped)],
  };
  return {
    report,
    courseIds: new Map(),
    links: [],
    nextCourseId: createIdSupply(contents.courses.count),
    nextProfessorId: createIdSupply(contents.names.count),
    sourceOf: (place) => `${fileName}, ${describePlace(place)}`,
    count(kind, added, matched) {
      report[kind].added += added;
      report[kind].matched += matched;
    },
  };
}

const byPlace = (a, b) =>
  (a.sheet ?? '').localeCompare(b.sheet ?? '') ||
  (a.line ?? a.record) - (b.line ?? b.record);

/**
 * Imports one file and reports what it did, or throws an `ImportRefusal` before
 * writing anything. Running it again adds only what is still missing.
 * `onProgress` gets the share that is done, and how long the last batch held the lock.
 */
export async function importFile(context, bytes, options) {
  const { fileName, university, dryRun = false, onProgress } = options;
  const knownUniversities = await listAllUniversities(context.db);
  const contents = await readContents(bytes, { knownUniversities, university });
  const run = startRun(contents, { fileName, dryRun });

  const { universities, courses, names } = contents;
  const added = await addMissingUniversities(context, universities, { dryRun });
  run.count('universities', added, universities.length - added);

  const total = courses.count + names.count + contents.linkCount;
  let done = 0;
  const onBatch = (count, lockMs) =>
    onProgress?.((done += count) / total, lockMs);
  const progress = { revision: await currentRevision(context.db) };
  const commit = (step, items) =>
    runInBatches(context, step(run), items, { dryRun, progress, onBatch });
  await commit(courseStep, unpack(courses));
  await commit(professorStep, unpack(names));
  await commit(linkStep, run.links);

  run.report.skipped.sort(byPlace);
  return run.report;
}
