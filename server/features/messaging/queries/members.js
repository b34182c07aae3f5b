import { sql } from 'kysely';
import { inJson, lockingRows, precompileInsert } from '#server/db/batchSql.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import {
  connected,
  hasBlocked,
} from '#server/features/connections/queries/relations.js';
import { shareLesson } from '#server/features/tutoring/queries/lessons.js';

const STATE = [
  'revision',
  'lastSeq',
  'previewSeq',
  'readSeq',
  'clearedSeq',
  'partnerReadSeq',
  'sentCount',
  'unreadCount',
  'muted',
  'activeAt',
];
const KEYED_STATE = ['conversationId', 'userId', 'partnerId', ...STATE];

const me = sql.ref('members.userId');
const them = sql.ref('members.partnerId');

/** Strangers are two who neither both wrote, nor connected, nor shared a lesson. */
const areStrangers = sql`case
  when members."sentCount" > 0 and members."sentCount" < members."lastSeq" then 0
  when ${connected(me, them)} or ${shareLesson(me, them)} then 0
  else 1 end`;

const selectMembers = (db) =>
  db
    .selectFrom('members')
    .leftJoin('users as partner', 'partner.id', 'members.partnerId')
    .select([
      ...KEYED_STATE.map((column) => `members.${column}`),
      'partner.displayName as partnerName',
      'partner.avatarUrl as partnerAvatarUrl',
      'partner.lastSeenAt as partnerSeenAt',
      'partner.showOnline as partnerShowsOnline',
      'partner.suspendedAt as partnerSuspendedAt',
      hasBlocked(me, them).as('hasBlocked'),
      hasBlocked(them, me).as('isBlocked'),
      areStrangers.as('areStrangers'),
    ]);

const selectWithPreview = (db) =>
  selectMembers(db)
    .leftJoin('messages as preview', (join) =>
      join
        .onRef('preview.conversationId', '=', 'members.conversationId')
        .onRef('preview.seq', '=', 'members.previewSeq')
    )
    .select([
      'preview.id as previewId',
      'preview.senderId as previewSenderId',
      'preview.text as previewText',
      'preview.bookingId as previewBookingId',
      'preview.deletedForAll as previewDeleted',
      'preview.createdAt as previewCreatedAt',
    ]);

const selectMember = precompile((db, { conversationId, userId }) =>
  selectWithPreview(db)
    .where('members.conversationId', '=', conversationId)
    .where('members.userId', '=', userId)
);

export const findMember = async (db, conversationId, userId) =>
  (await selectMember(db, { conversationId, userId }))[0];

const selectByConversations = precompile((db, { ids }) =>
  selectWithPreview(db).where(inJson(db, 'members.conversationId', ids))
);

export const findMembers = (db, conversationIds) =>
  selectByConversations(db, { ids: JSON.stringify(conversationIds) });

const selectAndLock = precompile((db, { ids }) =>
  lockingRows(
    db,
    selectMembers(db)
      .select([
        'partner.messagePolicy as partnerPolicy',
        'partner.readReceipts as partnerSendsReceipts',
        'partner.notifications as partnerWantsPushes',
      ])
      .where(inJson(db, 'members.conversationId', ids))
      .orderBy('members.conversationId')
      .orderBy('members.userId'),
    'members'
  )
);

/** Every change to a conversation starts here, so changes to one take turns. */
export const lockMembers = (db, conversationIds) =>
  selectAndLock(db, { ids: JSON.stringify(conversationIds) });

/** Writes back rows that `lockMembers` gave. */
export const saveMembers = precompileInsert('members', KEYED_STATE, (query) =>
  query.onConflict((conflict) =>
    conflict
      .columns(['conversationId', 'userId'])
      .doUpdateSet(
        Object.fromEntries(
          STATE.map((name) => [name, sql.ref(`excluded.${name}`)])
        )
      )
  )
);

export const listMembers = precompilePage(
  ['members.activeAt', 'members.conversationId'],
  'desc',
  (db, { userId }) =>
    selectWithPreview(db)
      .where('members.userId', '=', userId)
      .where('members.activeAt', 'is not', null)
);

const selectUnreadTotals = precompile((db, { ids }) =>
  db
    .selectFrom('members')
    .select(['userId', db.fn.sum('unreadCount').as('total')])
    .where(inJson(db, 'userId', ids))
    .where('unreadCount', '>', sql.lit(0))
    .groupBy('userId')
);

/** A map of user id to unread messages, without the users who have none. */
export async function sumUnread(db, userIds) {
  const rows = await selectUnreadTotals(db, { ids: JSON.stringify(userIds) });
  return new Map(rows.map(({ userId, total }) => [userId, total]));
}
