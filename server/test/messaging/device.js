import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';
import { createStore } from 'zustand/vanilla';
import { HEARTBEAT_INTERVAL } from '#domain/messaging.js';
import { SECOND } from '#domain/time.js';
import { createChatClient } from '../../../lib/messaging/client.js';
import { ANSWER_TIMEOUT } from '../../../lib/messaging/connection.js';
import { buildTimeline } from '../../../lib/messaging/timeline.js';
import { socketUrl } from '../support/socket.js';

const REAL_DELAYS = [ANSWER_TIMEOUT, HEARTBEAT_INTERVAL];
const SPEED = 100;

export async function until(condition, describe = () => String(condition)) {
  const deadline = Date.now() + 30 * SECOND;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never true: ${describe()}`);
    await sleep(5);
  }
}

function apiOf(user) {
  async function call(method, path, params = {}, body) {
    const query = new URLSearchParams(JSON.parse(JSON.stringify(params)));
    const answer = await user.request(method, `${path}?${query}`, body);
    if (answer.status < 300) return answer.body;
    throw Object.assign(new Error(answer.body.code), { status: answer.status });
  }
  return {
    get: (path, params) => call('GET', path, params),
    post: (path, body) => call('POST', path, {}, body),
    put: (path) => call('PUT', path),
    delete: (path, config) => call('DELETE', path, config?.params),
  };
}

const onDisk = (state) => createStore(() => JSON.parse(JSON.stringify(state)));

/** The app's own chat client on a pretend phone, with its waits cut short. */
export function createDevice(
  server,
  user,
  { random = Math.random, skew = 0 } = {}
) {
  const device = { user, isOnline: true };
  let socket;

  function launch(saved, outbox) {
    device.stores = {
      live: createStore(() => ({})),
      saved: onDisk(saved),
      outbox: onDisk(outbox),
    };
    device.chat = createChatClient({
      api: apiOf(user),
      stores: device.stores,
      random,
      onEvent() {},
      openSocket: () =>
        (socket = new WebSocket(socketUrl(server), ['bearer', user.token])),
      clock: {
        now: () => server.clock.now() + skew,
        setTimeout: (call, delay) =>
          setTimeout(call, REAL_DELAYS.includes(delay) ? delay : delay / SPEED),
        clearTimeout,
      },
    });
    device.chat.setOnline(device.isOnline);
  }

  launch({}, { items: [] });

  return Object.assign(device, {
    state: () => device.stores.live.getState(),
    outbox: () => device.stores.outbox.getState().items,
    messages: (id) => device.state().threads[id]?.messages ?? [],

    /** What the conversation screen would draw. */
    rows: (id) =>
      buildTimeline({
        messages: device.messages(id),
        pending: device.outbox().filter((item) => item.conversationId === id),
        userId: user.id,
      }),

    setOnline(online) {
      device.isOnline = online;
      device.chat.setOnline(online);
    },

    /** Killed with no warning: only what was already on disk is left. */
    relaunch() {
      const { saved, outbox } = device.stores;
      device.chat.stop();
      launch(saved.getState(), outbox.getState());
    },

    /** From now on this socket's frames go out, and none come in. */
    deafen: () => socket.removeAllListeners('message'),
    cut: () => socket.terminate(),

    isSettled: () =>
      device.state().isCaughtUp &&
      device.outbox().every(({ refusal }) => refusal),
  });
}
