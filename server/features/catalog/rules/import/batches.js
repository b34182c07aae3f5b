import { setTimeout as sleep } from 'node:timers/promises';
import { currentRevision } from '../../queries/entries.js';
import { changeCatalog } from '../change.js';

// Half of the 50 ms for which another writer may be kept waiting.
const TARGET_LOCK_MS = 25;
// Few sizes mean few statements for the database to prepare.
const SIZES = [50, 100, 200, 400, 700, 1000];

/** One step at a time, since a slow commit may only be a pause of the disk. */
function nextSize(size, lockMs) {
  const at = SIZES.indexOf(size);
  if (lockMs > TARGET_LOCK_MS) return SIZES[at - 1] ?? size;
  const larger = SIZES[at + 1] ?? size;
  return (lockMs * larger) / size < TARGET_LOCK_MS ? larger : size;
}

/** Takes items of one university, as many as `size()` says at that moment. */
function* inBatches(items, size) {
  let batch = [];
  for (const item of items) {
    const isFull = batch.length >= size();
    if (
      batch.length > 0 &&
      (isFull || item.universityId !== batch[0].universityId)
    ) {
      yield batch;
      batch = [];
    }
    batch.push(item);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Plans a batch without the write lock, and takes the lock only if there is
 * something to write. If another writer came between, it plans again inside.
 */
async function settle(context, step, batch, { dryRun, progress }) {
  const seen = await currentRevision(context.db);
  const isAlone = seen === progress.revision;
  let plan = await step.plan(context.db, batch, { isAlone });
  if (dryRun || !step.hasChanges(plan)) return { plan, lockMs: 0 };

  let lockedAt;
  const written = await changeCatalog(context, async ({ db }, revision) => {
    lockedAt = performance.now();
    if (revision !== seen + 1)
      plan = await step.plan(db, batch, { isAlone: false });
    await step.write(db, plan, revision);
    return revision;
  });
  if (written === progress.revision + 1) progress.revision = written;
  return { plan, lockMs: performance.now() - lockedAt };
}

/**
 * Commits `items` in short transactions, each complete in itself. A step is
 * `{ plan(db, batch), hasChanges(plan), write(db, plan, revision), record(plan) }`.
 * `progress.revision` keeps up with the catalogue's for as long as nobody else changes it,
 * and until then a plan is told that it `isAlone`.
 */
export async function runInBatches(
  context,
  step,
  items,
  { onBatch, ...options }
) {
  let size = SIZES[1];
  for (const batch of inBatches(items, () => size)) {
    const { plan, lockMs } = await settle(context, step, batch, options);
    step.record(plan);
    onBatch(batch.length, lockMs);

    if (batch.length === size) size = nextSize(size, lockMs);
    // Lets requests in this process run, and other processes take the lock.
    await sleep(1);
  }
}
