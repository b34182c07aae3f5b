import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '#server/demo/random.js';
import { spawnServer } from '../support/cli.js';
import { connect } from '../support/socket.js';
import { useStorage } from '../support/storage.js';
import { underLoad } from './site.js';

test('twenty kills under mixed writes lose nothing acknowledged', async (t) => {
  const { env } = await useStorage(t);
  const random = createRandom(9);
  await underLoad(env, async (site) => {
    for (let kill = 0; kill < 20; kill++) {
      await site.load.progress(random.int(10, 60));
      await site.server.stop('SIGKILL');
      await site.start();
    }
  });
});

test('SIGTERM under mixed writes ends cleanly and loses nothing', async (t) => {
  const { env } = await useStorage(t);
  await underLoad(env, async (site) => {
    const { code, stderr } = await site.server.stop('SIGTERM');
    await site.start();
    assert.equal(code, 0);
    assert.doesNotMatch(
      stderr,
      /"level":[4-6]0/,
      'no warning or error is logged'
    );
  });
});

test('SIGTERM lets a request under way finish, and tells sockets to go', async (t) => {
  const server = await spawnServer((await useStorage(t)).env);
  const student = await server.signUp();
  const live = await connect(server, student);
  const headers = {
    authorization: `Bearer ${student.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/api/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  assert.equal(await live.closed, 1001);
  await sleep(100);
  const [response] = await once(slow.end('{"major":"Law"}'), 'response');
  assert.equal((await json(response)).major, 'Law');
  assert.equal((await stopped).code, 0);
});
