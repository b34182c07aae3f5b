/** One pending call at most, on a clock that is passed in. */
export function createTimer(clock) {
  let handle = null;

  function cancel() {
    if (handle !== null) clock.clearTimeout(handle);
    handle = null;
  }

  return {
    cancel,
    isSet: () => handle !== null,
    set(delay, call) {
      cancel();
      handle = clock.setTimeout(() => {
        handle = null;
        call();
      }, delay);
    },
  };
}
