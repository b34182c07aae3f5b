/** Runs with real time until it is frozen, and can be moved forward. */
export function createClock() {
  let frozenAt = null;
  let offset = 0;
  const now = () => (frozenAt ?? Date.now()) + offset;
  return {
    now,
    /** Stops the clock at `time` (milliseconds or ISO 8601), or where it is. */
    freeze(time = now()) {
      frozenAt = new Date(time).getTime();
      offset = 0;
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}
