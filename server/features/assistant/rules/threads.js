import { DAY } from '#domain/time.js';
import { requireCourse } from '#server/features/catalog/rules/requireCourse.js';
import { found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import {
  deleteThread,
  findThread,
  insertThread,
  listMessages,
  listMessagesOf,
  listThreads,
  updateThread,
} from '../queries/threads.js';
import { dated, presentMessage, presentThread } from './present.js';

const NEW_THREADS = { name: 'thread', max: 500, window: DAY };

const tagOf = async (db, courseId) =>
  courseId ? (await requireCourse(db, courseId)).id : null;

export const readThread = async ({ db }, userId, id) =>
  presentThread(found(await findThread(db, userId, id)));

export const pageThreads = async ({ db }, userId, query) =>
  toPage(
    await listThreads(db, { ...query, userId }),
    query.limit,
    ({ updatedAt, id }) => [updatedAt, id],
    presentThread
  );

export async function startThread(context, userId, { courseId }) {
  const { db, clock } = context;
  await spend(context, NEW_THREADS, userId);
  const id = newId();
  const now = clock.now();
  await insertThread(db, {
    id,
    userId,
    courseId: await tagOf(db, courseId),
    createdAt: now,
    updatedAt: now,
  });
  return readThread(context, userId, id);
}

export async function tagThread(context, userId, id, { courseId }) {
  if (courseId !== undefined) {
    await updateThread(context.db, userId, id, {
      courseId: await tagOf(context.db, courseId),
    });
  }
  return readThread(context, userId, id);
}

export const removeThread = async ({ db }, userId, id) =>
  found(await deleteThread(db, userId, id));

export async function pageMessages({ db }, userId, id, { cursor, limit }) {
  found(await findThread(db, userId, id));
  const rows = await listMessages(db, id, {
    before: cursor?.[0],
    limit: limit + 1,
  });
  return toPage(rows, limit, ({ position }) => [position], presentMessage);
}

export const exportThreads = async ({ db }, userId) =>
  (await listMessagesOf(db, userId)).map(dated);
