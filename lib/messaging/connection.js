import { HEARTBEAT_INTERVAL } from '../../domain/messaging.js';
import { SECOND } from '../../domain/time.js';
import { createTimer } from './timer.js';

export const ANSWER_TIMEOUT = 10 * SECOND;
const FIRST_DELAY = SECOND;
const LONGEST_DELAY = 30 * SECOND;

/** Doubles with each failure. The jitter spreads a campus out after a restart. */
export const reconnectDelay = (failures, random) =>
  Math.min(LONGEST_DELAY, FIRST_DELAY * 2 ** failures) * (0.25 + 0.75 * random);

/** Keeps one socket open while enabled, and notices when it has died silently. */
export function createConnection({ openSocket, clock, random }, listeners) {
  const retry = createTimer(clock);
  const pulse = createTimer(clock);
  const watchdog = createTimer(clock);
  let socket = null;
  let isOpen = false;
  let isEnabled = false;
  let isForeground = true;
  let failures = 0;

  function send(frame) {
    if (isOpen) socket.send(JSON.stringify(frame));
    return isOpen;
  }

  function beat() {
    if (!isForeground || !send({ type: 'heartbeat' })) return pulse.cancel();
    if (!watchdog.isSet()) watchdog.set(ANSWER_TIMEOUT, drop);
    pulse.set(HEARTBEAT_INTERVAL, beat);
  }

  function connect() {
    retry.cancel();
    if (socket || !isEnabled) return;
    const opened = (socket = openSocket());
    const whileCurrent = (handle) => (event) => {
      if (socket === opened) handle(event);
    };
    watchdog.set(ANSWER_TIMEOUT, drop);
    opened.onopen = whileCurrent(() => {
      isOpen = true;
      watchdog.cancel();
      beat();
      listeners.onOpen();
    });
    opened.onmessage = whileCurrent(({ data }) => {
      watchdog.cancel();
      listeners.onFrame(JSON.parse(data));
    });
    opened.onclose = whileCurrent(({ code }) => drop(code));
    opened.onerror = whileCurrent(() => drop());
  }

  /** Gives up on the present socket, and tries again later. */
  function drop(code) {
    if (!socket) return;
    const [dropped, wasOpen] = [socket, isOpen];
    socket = null;
    isOpen = false;
    pulse.cancel();
    watchdog.cancel();
    dropped.close();
    if (isEnabled) retry.set(reconnectDelay(failures++, random()), connect);
    listeners.onClose({ code, wasOpen });
  }

  return {
    send,
    drop,
    connect,
    /** An open socket alone proves little, so the caller says when all is well. */
    resetBackoff: () => void (failures = 0),

    setEnabled(enabled) {
      isEnabled = enabled;
      connect();
      if (!enabled) drop();
    },

    setForeground(foreground) {
      isForeground = foreground;
      beat();
      if (foreground) connect();
    },
  };
}
