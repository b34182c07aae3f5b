import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { mergeMessages } from '../../../lib/messaging/threads.js';
import { buildTimeline } from '../../../lib/messaging/timeline.js';

const bySeq = (a, b) => a.seq - b.seq;
const anyMessages = fc.uniqueArray(
  fc.record({ seq: fc.nat(20), deletedForAll: fc.boolean() }),
  { selector: ({ seq }) => seq }
);

test('a merge holds each message once, in order, and undoes no deletion', () => {
  fc.assert(
    fc.property(anyMessages, anyMessages, (held, incoming) => {
      const merged = mergeMessages(held.sort(bySeq), incoming);
      const deleted = held.filter(({ deletedForAll }) => deletedForAll);
      const expected = [...deleted, ...incoming, ...held].filter(
        (message, index, all) =>
          all.findIndex(({ seq }) => seq === message.seq) === index
      );
      assert.deepEqual(merged, expected.sort(bySeq));
    }),
    { seed: 1 }
  );
});

test('an older page moves the day divider to the first message of that day', () => {
  const messages = ['05T23:58', '06T00:01', '06T00:02'].map((time, seq) => ({
    seq,
    senderId: 'partner',
    createdAt: `2026-01-${time}`,
  }));
  const dividers = (shown) =>
    buildTimeline({ messages: shown, pending: [], userId: 'me' }).map(
      ({ startsDay }) => startsDay
    );

  assert.deepEqual(dividers(messages.slice(2)), [true]);
  assert.deepEqual(dividers(messages), [true, true, false]);
});
