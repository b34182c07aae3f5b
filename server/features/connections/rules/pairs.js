import { lockUser } from '#server/features/accounts/queries/users.js';
import { ApiError, found, notFound } from '#server/support/errors.js';
import { findPerson } from '../queries/people.js';
import { findRelation } from '../queries/relations.js';

export function requireOther(userId, otherId) {
  if (userId === otherId) {
    throw new ApiError(400, 'own_account', 'That is your own account.');
  }
}

/** Makes changes between two users take turns. One order avoids a deadlock. */
export async function lockPair({ db }, ...userIds) {
  for (const id of userIds.sort()) await lockUser(db, id);
}

/**
 * A person and the viewer's relation to them. Someone who blocked the viewer gives the
 * same 404 as a deleted or suspended account.
 */
export async function requirePerson({ db }, viewerId, id) {
  const person = found(await findPerson(db, id));
  const { state, hasBlocked, isBlocked } = await findRelation(db, viewerId, id);
  if (!hasBlocked && (isBlocked || person.suspendedAt !== null))
    throw notFound();
  return { ...person, state, blocked: hasBlocked };
}

/** The same, for something that the viewer's own block also rules out. */
export async function requireReachable(context, viewerId, id) {
  requireOther(viewerId, id);
  const person = await requirePerson(context, viewerId, id);
  if (person.blocked) {
    throw new ApiError(403, 'unblock_first', 'Unblock this person first.');
  }
  return person;
}
