import { startOfGulfDay, toIso } from '#domain/time.js';
import {
  openCursor,
  sealCursor,
} from '#server/features/reviews/rules/cursors.js';
import {
  presentReview,
  presentTarget,
} from '#server/features/reviews/rules/present.js';
import { toPage } from '#server/support/paging.js';
import { countQueued, listOpenReports, listQueued } from '../queries.js';

/** One review's reports, under each text that they were about. Reporters stay unnamed. */
function groupByText(reports) {
  const editions = new Map();
  for (const { edition, text, reason } of reports) {
    if (!editions.has(edition)) editions.set(edition, { text, reasons: [] });
    editions.get(edition).reasons.push(reason);
  }
  return [...editions.values()];
}

function presentCase(context, row, reports) {
  return {
    id: row.id,
    status: row.status,
    edition: row.edition,
    target: presentTarget(row),
    review: row.standing === 'deleted' ? null : presentReview(context, row),
    reportCount: reports.length,
    reported: groupByText(reports),
    // A prompt report's exact time would date the review.
    reportedOn: toIso(startOfGulfDay(row.queuedAt)),
    // Only a bar set through this very review: any other would link the two.
    barred: row.barId !== null,
  };
}

export async function readQueue(context, { cursor, limit }) {
  const { db } = context;
  const rows = await listQueued(db, {
    cursor: openCursor(context, 'queue', cursor),
    limit,
  });
  const reports =
    rows.length > 0
      ? await listOpenReports(
          db,
          rows.map(({ id }) => id)
        )
      : [];
  const page = toPage(
    rows,
    limit,
    ({ status, queuedAt, id }) =>
      sealCursor(context, 'queue', [status, queuedAt, id]),
    (row) =>
      presentCase(
        context,
        row,
        reports.filter(({ reviewId }) => reviewId === row.id)
      )
  );
  return { ...page, total: await countQueued(db) };
}
