const listeners = new Set();

/** Calls `handle(frame)` for each frame of a type. Returns the unsubscriber. */
export function onServerEvent(type, handle) {
  const listener = (frame) => frame.type === type && handle(frame);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const emitServerEvent = (frame) =>
  listeners.forEach((listener) => listener(frame));
