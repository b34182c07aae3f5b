import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '#server/demo/random.js';
import { useServer } from '../support/useServer.js';
import { createDevice } from './device.js';
import { assertConverges, createModel, hiddenKey } from './model.js';

const SEEDS = Number(process.env.CHAT_SEEDS ?? 4);
const ROUNDS = 6;
const STEPS_PER_ROUND = 40;

const server = await useServer({ env: { RATE_LIMITS: 'off' } });

// A kept-alive connection can die with the server; these requests are safe to repeat.
async function insist(request) {
  for (;;) {
    try {
      return await request();
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
    }
  }
}

// Each action has a weight, and gets a random device with one of its conversations.
const ACTIONS = [
  [30, send],
  [
    6,
    ({ device, id }) => (device.chat.open(id), load(device, 'loadThread', id)),
  ],
  [4, ({ device, id }) => device.chat.close(id)],
  [2, ({ device, id }) => load(device, 'loadOlder', id)],
  [5, hide],
  [5, erase],
  [1, clear],
  [
    1,
    ({ device, partner }) =>
      insist(() => device.user.ok.put(`/blocks/${partner.id}`)),
  ],
  [
    5,
    ({ device, partner }) =>
      insist(() => device.user.ok.delete(`/blocks/${partner.id}`)),
  ],
  [3, ({ device }) => device.cut()],
  [3, loseAcknowledgement],
  [4, ({ device }) => device.setOnline(!device.isOnline)],
  [2, ({ device }) => device.relaunch()],
  [1, () => server.restart()],
  [20, ({ random }) => sleep(random.int(0, 8))],
].flatMap(([weight, action]) => Array(weight).fill(action));

// Not awaited, so that it races with what follows. The screen would offer retry.
function load(device, method, id) {
  device.chat[method](id).catch(() => {});
}

function send({ model, random, device, id }) {
  const text = `message ${model.sent.length}`;
  const replyToId = random.chance(0.3)
    ? random.pick(device.messages(id))?.id
    : undefined;
  device.chat.send(id, text, replyToId);
  model.sent.push({ ...device.outbox().at(-1), device });
}

async function loseAcknowledgement(step) {
  step.device.deafen();
  send(step);
  await sleep(step.random.int(0, 10));
  step.device.cut();
}

async function hide({ model, random, device, id }) {
  const message = random.pick(device.messages(id));
  if (!message) return;
  await insist(() => device.chat.deleteMessage(message.id, 'me'));
  model.hidden.add(hiddenKey(device.user.id, message.id));
}

async function erase({ model, random, device, id }) {
  const message = random.pick(
    device.messages(id).filter(({ senderId }) => senderId === device.user.id)
  );
  if (!message) return;
  await insist(() => device.chat.deleteMessage(message.id, 'everyone'));
  model.erased.add(message.id);
}

// Deleting a conversation also withdraws its unsent messages.
function clear({ model, device, id }) {
  for (const { clientId, conversationId } of device.outbox()) {
    if (conversationId !== id) continue;
    model.sent.find((item) => item.clientId === clientId).isWithdrawn = true;
  }
  return insist(() => device.chat.deleteConversation(id));
}

async function gatherThree(seed) {
  const users = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const chats = await Promise.all(
    users.map(async (user, index) => {
      const other = users[(index + 1) % users.length];
      const { id } = await user.ok.post('/conversations', { userId: other.id });
      return { id, members: [user, other] };
    })
  );
  const devices = [...users, users[0]].map((user, name) => {
    const random = createRandom(seed * 10 + name).float;
    return Object.assign(createDevice(server, user, { random }), { name });
  });
  return { chats, devices };
}

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`random chat loses, doubles and reorders nothing (seed ${seed})`, async (t) => {
    const random = createRandom(seed);
    const model = createModel();
    const { chats, devices } = await gatherThree(seed);
    t.after(() => devices.forEach(({ chat }) => chat.stop()));

    for (let round = 0; round < ROUNDS; round++) {
      for (let step = 0; step < STEPS_PER_ROUND; step++) {
        const device = random.pick(devices);
        const { id, members } = random.pick(
          chats.filter((chat) => chat.members.includes(device.user))
        );
        const partner = members.find((user) => user !== device.user);
        await random.pick(ACTIONS)({ model, random, device, id, partner });
      }
      devices.forEach((device) => device.setOnline(true));
      const ids = chats.map(({ id }) => id);
      await assertConverges(server, model, devices, ids);
    }
  });
}
