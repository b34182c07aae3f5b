import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { startSession } from '#server/features/accounts/rules/sessions.js';
import { createClient } from '../support/client.js';
import { addTutor } from '../tutoring/support.js';
import { ACCESS } from './access.js';
import { pathOf } from './inputs.js';
import { useWorld } from './world.js';

// From Fastify itself, since OpenAPI leaves out hidden routes such as the socket.
const registered = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/api') && method !== 'HEAD')
      registered.add(`${method} ${url.slice(4)}`);
  })
);

const { server, owner, admin, inputFor } = await useWorld();
const users = {
  owner,
  admin,
  student: await server.signUp(),
  tutor: await addTutor(server),
  suspended: await server.signUp(),
};
await admin.ok.put(`/admin/suspensions/${users.suspended.id}`);

const IN = 'admitted';
const NOT_FOUND = 'not_found';
const REFUSALS =
  /^(signed_out|account_suspended|admins_only|tutor_not_verified|tier_required)$/;

const everyone = (outcome) => ({
  guest: 'signed_out',
  suspended: 'account_suspended',
  student: outcome,
  tutor: outcome,
  admin: outcome,
});

const EXPECTED = {
  subscriber: { ...everyone('tier_required'), owner: IN },
  tutor: { ...everyone('tutor_not_verified'), tutor: IN },
  anyone: { ...everyone(IN), guest: IN, suspended: IN },
  account: { ...everyone(IN), suspended: IN },
  student: everyone(IN),
  owner: { ...everyone(NOT_FOUND), owner: IN },
  admin: { ...everyone('admins_only'), admin: IN },
};

async function outcomeOf(route, who, access) {
  // A session for each call, since some routes end theirs.
  const token =
    users[who] && (await startSession(server.context, users[who].id));
  const input = inputFor(route);
  const { status, body } = await createClient(server, token).request(
    route.split(' ')[0],
    pathOf(route, input),
    input.body
  );
  if (status >= 500) return `failed with ${status}`;
  if (REFUSALS.test(body.code) || (access === 'owner' && status === 404))
    return body.code;
  return IN;
}

test('every route is in the access table, once', () => {
  assert.deepEqual(Object.values(ACCESS).flat().sort(), [...registered].sort());
});

for (const [access, expected] of Object.entries(EXPECTED)) {
  test(`routes for ${access} admit and refuse the right people`, async () => {
    const wrong = [];
    for (const route of ACCESS[access]) {
      for (const [who, outcome] of Object.entries(expected)) {
        const actual = await outcomeOf(route, who, access);
        if (actual !== outcome) wrong.push(`${route} as ${who}: ${actual}`);
      }
    }
    assert.deepEqual(wrong, []);
  });
}
