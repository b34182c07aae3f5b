import { newId } from '#server/support/ids.js';
import { insertAuditEntry } from '../queries.js';

/** Records a moderator's action, in the transaction that carries it out. */
export async function audit(
  { db, clock },
  moderator,
  action,
  { type, id = null, ...details }
) {
  await insertAuditEntry(db, {
    id: newId(),
    moderatorId: moderator.id,
    action,
    targetType: type,
    targetId: id,
    details: JSON.stringify(details),
    createdAt: clock.now(),
  });
}
