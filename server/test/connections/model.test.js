import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { signUpMany } from '../support/client.js';
import { idsOf } from '../support/lists.js';
import { useServer } from '../support/useServer.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const users = await signUpMany(server, 3);
const pairs = users.flatMap((a) =>
  users.filter((b) => b !== a).map((b) => [a, b])
);

/** The rules at their simplest: who wants a connection, and who has blocked. */
function createModel() {
  const wants = new Set();
  const blocks = new Set();
  const part = (a, b) => [a + b, b + a].forEach((key) => wants.delete(key));
  return {
    'PUT /connections'(a, b) {
      if (blocks.has(a + b)) return 403;
      if (blocks.has(b + a)) return 404;
      wants.add(a + b);
      return 200;
    },
    'DELETE /connections': part,
    'PUT /blocks'(a, b) {
      blocks.add(a + b);
      part(a, b);
    },
    'DELETE /blocks': (a, b) => void blocks.delete(a + b),
    stateOf: (a, b) =>
      ['none', 'requested', 'incoming', 'connected'][
        wants.has(a + b) + 2 * wants.has(b + a)
      ],
  };
}

const step = fc.tuple(
  fc.constantFrom(
    ...Array(5).fill('PUT /connections'),
    'DELETE /connections',
    'PUT /blocks',
    'DELETE /blocks'
  ),
  fc.nat(pairs.length - 1)
);

function send([route, place]) {
  const [[a, b], [method, path]] = [pairs[place], route.split(' ')];
  return a.request(method, `${path}/${b.id}`);
}

async function reset() {
  for (const place of pairs.keys()) {
    await send(['DELETE /blocks', place]);
    await send(['DELETE /connections', place]);
  }
}

/** Maps both ids of each listed pair to its state, and checks the counts. */
async function listedStates() {
  const states = new Map();
  for (const user of users) {
    const counts = await user.ok.get('/connections/counts');
    for (const [state, count] of Object.entries(counts)) {
      const ids = idsOf(await user.ok.get(`/connections?state=${state}`));
      assert.equal(ids.length, count);
      for (const id of ids) states.set(user.id + id, state);
    }
  }
  return (a, b) => states.get(a.id + b.id) ?? 'none';
}

const holds = (property) =>
  fc.assert(
    fc
      .asyncProperty(fc.array(step, { minLength: 5, maxLength: 25 }), property)
      .beforeEach(reset),
    { seed: 2027, numRuns: 15 }
  );

test('any order of steps gives the answers and lists of a simple model', () =>
  holds(async (steps) => {
    const model = createModel();
    for (const [route, place] of steps) {
      const [a, b] = pairs[place];
      const { status } = await send([route, place]);
      assert.equal(status, model[route](a.id, b.id) ?? 204);
    }
    const stateOf = await listedStates();
    for (const [a, b] of pairs)
      assert.equal(stateOf(a, b), model.stateOf(a.id, b.id));
  }));

test('steps taken all at once leave both sides of each pair in agreement', () =>
  holds(async (steps) => {
    const answers = await Promise.all(steps.map(send));
    assert.ok(
      answers.every(({ status }) => [200, 204, 403, 404].includes(status))
    );
    const stateOf = await listedStates();
    const opposite = { requested: 'incoming', incoming: 'requested' };
    for (const [a, b] of pairs) {
      const state = stateOf(a, b);
      assert.equal(stateOf(b, a), opposite[state] ?? state);
      if (idsOf(await a.ok.get('/blocks')).includes(b.id))
        assert.equal(state, 'none');
    }
  }));
