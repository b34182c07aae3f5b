import assert from 'node:assert/strict';
import { until } from './device.js';

/** What the users did, kept apart from both the app and the server. */
export const createModel = () => ({
  /** `{ device, conversationId, clientId, text, replyToId, isWithdrawn }`, in order. */
  sent: [],
  erased: new Set(),
  hidden: new Set(),
});

export const hiddenKey = (userId, messageId) => `${userId} ${messageId}`;

async function readDatabase(db, conversationIds) {
  const rowsOf = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .where('conversationId', 'in', conversationIds);
  return {
    messages: await rowsOf('messages').orderBy('seq').execute(),
    members: await rowsOf('members').execute(),
  };
}

function assertNothingLostOrDoubled(model, { messages }) {
  const seqs = new Map(messages.map((row) => [row.clientId, row.seq]));
  assert.equal(seqs.size, messages.length);
  const lastSeqs = new Map();

  for (const { device, conversationId, clientId, isWithdrawn } of model.sent) {
    const isRefused = device
      .outbox()
      .some((item) => item.clientId === clientId);
    const seq = seqs.get(clientId);
    seqs.delete(clientId);
    if (isWithdrawn) continue;
    assert.equal(seq === undefined, isRefused, 'stored unless refused');
    if (isRefused) continue;
    const key = `${device.name} ${conversationId}`;
    assert.ok(seq > (lastSeqs.get(key) ?? 0), 'in the order of sending');
    lastSeqs.set(key, seq);
  }
  assert.equal(seqs.size, 0, 'nothing that nobody sent');
}

/** A member's messages as `[id, text, quote]`, and their unread count, by recount. */
function expectedCopy(model, { messages }, member) {
  const { conversationId, userId, clearedSeq, readSeq } = member;
  const all = messages.filter((row) => row.conversationId === conversationId);
  const visible = all.filter(
    ({ id, seq }) =>
      seq > clearedSeq && !model.hidden.has(hiddenKey(userId, id))
  );
  const sourceOf = (row) =>
    row && !model.erased.has(row.id)
      ? model.sent.find(({ clientId }) => clientId === row.clientId)
      : {};
  return {
    messages: visible.map((row) => {
      const { text = '', replyToId } = sourceOf(row);
      const quoted = visible.find(({ id }) => id === replyToId);
      return [row.id, text, sourceOf(quoted).text ?? ''];
    }),
    unread: all.filter(
      ({ seq, senderId }) =>
        senderId !== userId && seq > Math.max(readSeq, clearedSeq)
    ).length,
  };
}

function assertDeviceAgrees(model, database, device) {
  const { conversations, threads, unreadTotal } = device.state();
  let total = 0;

  for (const member of database.members) {
    if (member.userId !== device.user.id) continue;
    const id = member.conversationId;
    const expected = expectedCopy(model, database, member);
    const held = device
      .messages(id)
      .map((message) => [
        message.id,
        message.text,
        message.replyTo?.text ?? '',
      ]);
    const isWhole = threads[id]?.hasOlder === false;
    const start = isWhole ? 0 : expected.messages.length - held.length;
    assert.deepEqual(held, expected.messages.slice(start));

    const { lastMessage: last, unreadCount = 0 } = conversations[id] ?? {};
    assert.deepEqual(
      last ? [last.id, last.text] : undefined,
      expected.messages.at(-1)?.slice(0, 2)
    );
    assert.equal(member.unreadCount, expected.unread);
    assert.equal(unreadCount, expected.unread);
    total += expected.unread;
  }
  assert.equal(unreadTotal, total);
}

/** Waits until the database and every device agree with the model, with no refresh. */
export async function assertConverges(server, model, devices, conversationIds) {
  let failure = 'a device did not settle';
  await until(
    async () => {
      if (!devices.every((device) => device.isSettled())) return false;
      const database = await readDatabase(server.context.db, conversationIds);
      try {
        assertNothingLostOrDoubled(model, database);
        devices.forEach((device) =>
          assertDeviceAgrees(model, database, device)
        );
        return true;
      } catch (error) {
        failure = error.stack;
        return false;
      }
    },
    () => failure
  );
}
