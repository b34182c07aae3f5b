import { CLOSE_CODES } from '#domain/messaging.js';
import { SECOND } from '#domain/time.js';
import { describeError } from '#server/plugins/errors.js';
import { tooOften } from '#server/support/limits.js';
import { handleFrame, isWrite, parseFrame } from './frames.js';

const BURST = 600;
const FRAMES_PER_SECOND = 30;
const MAX_WAITING = 200;

/** A token bucket that may go into debt: gives the balance after one more frame. */
function createAllowance() {
  let balance = BURST;
  let countedAt = performance.now();
  return (now) => {
    const earned = ((now - countedAt) / SECOND) * FRAMES_PER_SECOND;
    countedAt = now;
    balance = Math.min(BURST, balance + earned) - 1;
    return balance;
  };
}

/** Handles one socket's frames in order, until it closes. */
export function attend(context, peer) {
  const { socket } = peer;
  const { chat, config, viewers, log } = context;
  const spendFrame = createAllowance();
  const waiting = [];

  async function answer(frame) {
    try {
      await handleFrame(context, peer, frame);
    } catch (error) {
      const { body } = describeError(error, log, '/api/ws');
      const { clientId } = frame;
      await chat.reply(peer, { type: 'error', ...body, clientId });
    }
  }

  async function work() {
    while (waiting.length > 0) {
      const other = waiting.findIndex((frame) => !isWrite(frame));
      const run = waiting.splice(0, other < 0 ? Infinity : Math.max(other, 1));
      await Promise.all(run.map(answer));
      if (socket.isPaused && waiting.length < MAX_WAITING) socket.resume();
    }
    peer.working = null;
  }

  socket.on('message', (data) => {
    if (peer.isLeaving) return;
    peer.heardAt = performance.now();
    const balance = config.rateLimits ? spendFrame(peer.heardAt) : BURST;
    if (balance < -BURST) return peer.close(CLOSE_CODES.tooMany);

    const frame = parseFrame(data);
    const { clientId } = frame;
    waiting.push(balance < 0 ? { clientId, error: tooOften(SECOND) } : frame);
    if (waiting.length >= MAX_WAITING) socket.pause();
    peer.working ??= work();
  });

  socket.on('pong', () => (peer.heardAt = performance.now()));

  socket.on('close', async () => {
    await peer.working;
    chat.peers.remove(peer);
    viewers.set(peer, null);
  });

  chat.peers.add(peer);
  // Its session may have ended during the handshake.
  chat.peers.recheck(peer);
  chat.presence.touch(peer.userId);
}
