import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#domain/time.js';
import { newId } from '#server/support/ids.js';

const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const GOODBYE_TIME = SECOND;

const corked = [];
const uncorkAll = () => corked.splice(0).forEach((stream) => stream.uncork());

/** One open socket of a signed-in user. */
export class Peer {
  id = newId();
  /** When it last sent anything, on the process's own clock. */
  heardAt = performance.now();
  isLeaving = false;
  /** Resolves once the frames that it has sent are handled. */
  working = null;

  constructor(socket, request, openedAt) {
    this.socket = socket;
    this.stream = request.raw.socket;
    this.userId = request.user.id;
    this.sessionId = request.user.sessionId;
    this.openedAt = openedAt;
  }

  /** The frames of one tick leave in one write. A reader that has stalled is dropped. */
  send(json) {
    const { socket, stream } = this;
    if (socket.readyState !== socket.OPEN) return;
    if (stream.writableCorked === 0) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
      stream.cork();
      if (corked.push(stream) === 1) process.nextTick(uncorkAll);
    }
    socket.send(json);
  }

  async close(code) {
    const { socket } = this;
    this.isLeaving = true;
    if (socket.readyState === socket.CLOSED) return;
    const closed = new Promise((resolve) => socket.once('close', resolve));
    socket.close(code);
    await Promise.race([closed, sleep(GOODBYE_TIME, null, { ref: false })]);
    socket.terminate();
  }
}
