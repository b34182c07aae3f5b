import { DAY, toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { readMessageFor } from '#server/features/messaging/rules/messages.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { ApiError, found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import { findPerson } from '../queries/people.js';
import { deleteReport, insertReport, listReports } from '../queries/reports.js';
import { requireOther } from './pairs.js';

const REPORTS = { name: 'user-report', max: 20, window: DAY };

/** A block in either direction is no shield against a report. */
export const reportUser = (context, reporterId, report) =>
  transaction(context, async (tx) => {
    requireOther(reporterId, report.userId);
    found(await findPerson(tx.db, report.userId));
    await spend(tx, REPORTS, reporterId);
    await insertReport(tx.db, {
      ...report,
      id: newId(),
      reporterId,
      createdAt: tx.clock.now(),
    });
  });

/** Copies that one message, so that its sender cannot delete the evidence. */
export async function reportMessage(context, reporterId, messageId, reason) {
  const message = await readMessageFor(context, reporterId, messageId);
  if (message.deletedForAll || !message.text) {
    throw new ApiError(409, 'nothing_to_report', 'This message has no text.');
  }
  await reportUser(context, reporterId, {
    userId: message.senderId,
    reason,
    messageId,
    messageText: message.text,
    messageSentAt: message.createdAt,
  });
}

const presentReport = (row) => ({
  ...row,
  id: row.reportId,
  user: row,
  bio: row.messageText === null ? row.bio : null,
  messageSentAt: toIso(row.messageSentAt),
  createdAt: toIso(row.createdAt),
});

export async function readReports({ db }, query) {
  const rows = await listReports(db, query);
  const keysOf = (row) => [row.createdAt, row.reportId];
  return toPage(rows, query.limit, keysOf, presentReport);
}

export const dismissReport = (context, moderator, reportId) =>
  transaction(context, async (tx) => {
    const { userId } = found(await deleteReport(tx.db, reportId));
    await audit(tx, moderator, 'user.dismiss', { type: 'user', id: userId });
  });
