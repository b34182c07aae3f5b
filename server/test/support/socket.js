import { once } from 'node:events';
import WebSocket from 'ws';
import { SECOND } from '#domain/time.js';
import { newId } from '#server/support/ids.js';

const PATIENCE = 20 * SECOND;

export const socketUrl = (server) =>
  `${server.url.replace('http', 'ws')}/api/ws`;

/**
 * A user's open socket. `frames` holds all that it has received, and `closed`
 * resolves to the close code. Whatever waits rejects if the socket closes first.
 */
export async function connect(server, { token }) {
  const socket = new WebSocket(socketUrl(server), {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames = [];
  const untaken = [];
  const waiters = new Set();

  socket.on('message', (data) => {
    const frame = JSON.parse(data);
    frames.push(frame);
    const waiter = [...waiters].find(({ matches }) => matches(frame));
    if (waiter) waiter.settle(null, frame);
    else untaken.push(frame);
  });
  const closed = new Promise((resolve) => socket.once('close', resolve));
  closed.then((code) =>
    waiters.forEach(({ settle }) => settle(new Error(`Closed with ${code}`)))
  );
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());

  function take(matches) {
    const index = untaken.findIndex(matches);
    if (index >= 0) return Promise.resolve(untaken.splice(index, 1)[0]);
    if (socket.readyState === socket.CLOSED) {
      return Promise.reject(new Error('Closed already'));
    }
    return new Promise((resolve, reject) => {
      const late = new Error('The frame never came');
      const timer = setTimeout(() => waiter.settle(late), PATIENCE);
      const waiter = {
        matches,
        settle(error, frame) {
          clearTimeout(timer);
          waiters.delete(waiter);
          if (error) reject(error);
          else resolve(frame);
        },
      };
      waiters.add(waiter);
    });
  }

  const send = (frame) => socket.send(JSON.stringify(frame));

  /** The first frame of this type that passes `test` and was not taken before. */
  const next = (type, test = () => true) =>
    take((frame) => frame.type === type && test(frame));

  /** Sends a message, and gives its acknowledgement or its error frame. */
  function attempt(conversationId, text, { clientId = newId(), ...rest } = {}) {
    send({ type: 'send', conversationId, text, clientId, ...rest });
    return take(
      (frame) => (frame.clientId ?? frame.message?.clientId) === clientId
    );
  }

  return {
    socket,
    frames,
    closed,
    send,
    next,
    attempt,
    all: (type) => frames.filter((frame) => frame.type === type),

    /** Sends a message, and gives it once it is acknowledged. */
    async say(...details) {
      const answer = await attempt(...details);
      if (answer.type === 'error') throw new Error(answer.code);
      return answer.message;
    },

    /** Resolves once the server has handled all that this socket sent. */
    async roundTrip() {
      send({ type: 'heartbeat' });
      await next('heartbeat');
    },

    close() {
      socket.close();
      return closed;
    },
  };
}
