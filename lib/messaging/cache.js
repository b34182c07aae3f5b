import { pick } from './records.js';
import { trimThread } from './threads.js';

const KEPT = { conversations: 100, threads: 20, messages: 50 };
// Android cannot read back a storage entry of over 2 MB.
const MAX_SAVED_LENGTH = 600_000;

function latestIds({ conversations }, ids, count) {
  const activeAt = (id) => Date.parse(conversations[id]?.lastMessageAt) || 0;
  return ids
    .filter(activeAt)
    .sort((a, b) => activeAt(b) - activeAt(a))
    .slice(0, count);
}

/** The last messages of the latest threads. `share` keeps less than usual. */
export function latestThreads(state, share = 1) {
  const { threads } = state;
  const length = Math.ceil(KEPT.messages * share);
  const ids = latestIds(state, Object.keys(threads), KEPT.threads * share);
  return Object.fromEntries(
    ids.map((id) => [id, trimThread(threads[id], length)])
  );
}

/** What is kept on the device, to read offline and to start from. */
export function toSaved(state, keep, share = 1) {
  const { conversations, presence, isListed, unreadTotal } = state;
  const threads = latestThreads(state, share);
  const ids = new Set([
    ...latestIds(state, Object.keys(conversations), KEPT.conversations * share),
    ...Object.keys(threads),
    ...keep,
  ]);
  const partnerIds = new Set(
    [...ids].map((id) => conversations[id]?.partner?.id)
  );
  const saved = {
    conversations: pick(conversations, (id) => ids.has(id)),
    presence: pick(presence, (id) => partnerIds.has(id)),
    threads,
    isListed,
    unreadTotal,
  };
  const fits = JSON.stringify(saved).length <= MAX_SAVED_LENGTH;
  return fits || share < 0.1 ? saved : toSaved(state, keep, share / 2);
}
