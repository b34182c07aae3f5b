import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spawnServer } from '../support/cli.js';
import { idsOf } from '../support/lists.js';
import { connect } from '../support/socket.js';
import { createStorage } from '../support/storage.js';
import { search } from './support.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL';

test('a new name and a request reach another process', { skip }, async (t) => {
  const storage = await createStorage();
  const servers = await Promise.all([1, 2].map(() => spawnServer(storage.env)));
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await storage.remove();
  });
  const [first, second] = servers;
  const viewer = await first.signUp();
  assert.deepEqual(idsOf(await search(viewer, 'volkonski')), []);
  const live = await connect(first, viewer);

  const newcomer = await second.signUp({ displayName: 'Ghassan Wolkonsky' });
  assert.deepEqual(idsOf(await search(viewer, 'wolkonsky')), [newcomer.id]);
  await newcomer.ok.put(`/connections/${viewer.id}`);
  assert.equal((await live.next('connection_changed')).otherId, newcomer.id);
  assert.deepEqual(idsOf(await search(viewer, 'volkonski')), [newcomer.id]);
  await live.close();
});
