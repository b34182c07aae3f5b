import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/server.js';

async function statusOfGuess(server, forwardedFor) {
  const { status } = await fetch(`${server.url}/api/auth/signin`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
    },
    body: JSON.stringify({ email: 'sara@example.test', password: 'wrong' }),
  });
  return status;
}

const NEIGHBOUR_GETS = { '': 429, 0: 429, 1: 401, loopback: 401 };

for (const [TRUST_PROXY, status] of Object.entries(NEIGHBOUR_GETS)) {
  test(`with TRUST_PROXY=${TRUST_PROXY}, a guesser’s neighbour behind the proxy gets ${status}`, async (t) => {
    const server = await startServer({ env: { TRUST_PROXY } });
    t.after(() => server.close());
    for (let guess = 0; guess < 10; guess++)
      await statusOfGuess(server, '192.0.2.1');

    // What comes before the proxy's own entry was written by the client.
    assert.equal(await statusOfGuess(server, '192.0.2.9, 192.0.2.1'), 429);
    assert.equal(await statusOfGuess(server, '192.0.2.2'), status);
  });
}
