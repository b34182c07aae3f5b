import { isDeadlock } from './failures.js';

const ATTEMPTS = 5;

/**
 * Runs `work(tx)`, where `tx` is the context with `db` bound to a transaction.
 * Its events and `afterCommit` tasks wait for the commit. `work` runs again
 * after a deadlock, and joins the transaction that `context` is already in.
 */
export async function transaction(context, work) {
  if (context.db.isTransaction) return work(context);

  for (let attempt = 1; ; attempt++) {
    const tasks = [];
    const afterCommit = (task) => void tasks.push(task);
    const bus = {
      publish: (...event) => afterCommit(() => context.bus.publish(...event)),
    };
    let result;
    try {
      result = await context.db
        .transaction()
        .execute((db) => work({ ...context, db, bus, afterCommit }));
    } catch (error) {
      if (attempt < ATTEMPTS && isDeadlock(error)) continue;
      throw error;
    }
    await runTasks(context, tasks);
    return result;
  }
}

// The change is stored, so a failed task must not make it look refused.
async function runTasks(context, tasks) {
  for (const task of tasks) {
    try {
      await task(context);
    } catch (err) {
      context.log.error({ err }, 'A task after a commit failed');
    }
  }
}
