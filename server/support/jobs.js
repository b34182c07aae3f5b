/** Runs each `{ every, run }` on its own timer, never two runs of one at once. */
export function startJobs(context, jobs) {
  const running = new Map();
  const timers = jobs.map((job) =>
    setInterval(async () => {
      if (running.has(job)) return;
      const run = Promise.resolve()
        .then(() => job.run(context))
        .catch((err) => context.log.error({ err }, 'A periodic job failed'));
      running.set(job, run);
      await run;
      running.delete(job);
    }, job.every).unref()
  );

  return async function stopJobs() {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
