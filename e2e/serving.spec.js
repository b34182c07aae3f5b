import { rm, writeFile } from 'node:fs/promises';
import { expect, test } from './support/index.js';

test('a bundle that is built under the running server is served', async ({
  server,
}) => {
  const path = '/_expo/static/js/web/later.js';
  await writeFile(`dist${path}`, 'start();');
  const body = await (await fetch(server.url + path)).text();
  await rm(`dist${path}`);
  expect(body).toBe('start();');
});

test('the app’s URLs get its page, and a missing file or route gets 404', async ({
  server,
}) => {
  for (const path of ['/', '/explore/?q=a.b', '/professors/1', '/.sources']) {
    const response = await fetch(server.url + path);
    expect(response.headers.get('cache-control'), path).toBe('no-cache');
    expect(await response.text(), path).toContain('id="root"');
  }
  for (const path of ['/api/nothing', '/_expo/gone.js', '/assets/'])
    expect((await fetch(server.url + path)).status, path).toBe(404);
});
