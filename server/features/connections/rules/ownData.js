import { toIso } from '#domain/time.js';
import { listAllBlocked } from '../queries/blocks.js';
import { listAllConnections } from '../queries/connections.js';
import { listReportsBy } from '../queries/reports.js';

const dated = (rows, column) =>
  rows.map((row) => ({ ...row, [column]: toIso(row[column]) }));

/** What the user did themselves: never who blocked or reported them. */
export const exportRelations = async ({ db }, { userId }) => ({
  connections: dated(await listAllConnections(db, userId), 'since'),
  blocks: dated(await listAllBlocked(db, userId), 'since'),
  userReports: dated(await listReportsBy(db, userId), 'createdAt'),
});
