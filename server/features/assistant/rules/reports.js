import { DAY } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { audit } from '#server/features/moderation/rules/audit.js';
import { found } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import {
  closeReport,
  findOwnAnswer,
  insertReport,
  listOpenReports,
} from '../queries/reports.js';
import { dated } from './present.js';

const REPORTS = { name: 'answerReport', max: 20, window: DAY };

export const reportAnswer = (context, userId, messageId, { reason }) =>
  transaction(context, async (tx) => {
    found(await findOwnAnswer(tx.db, userId, messageId));
    await spend(tx, REPORTS, userId);
    await insertReport(tx.db, { messageId, reason, createdAt: tx.clock.now() });
  });

export const pageReports = async ({ db }, query) =>
  toPage(
    await listOpenReports(db, query),
    query.limit,
    ({ createdAt, id }) => [createdAt, id],
    dated
  );

export const reviewReport = (context, moderator, id) =>
  transaction(context, async (tx) => {
    found(await closeReport(tx.db, id, tx.clock.now()));
    await audit(tx, moderator, 'answer.reviewed', { type: 'answer', id });
  });
