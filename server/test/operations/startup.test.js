import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { SETTING_NAMES } from '#server/config.js';
import { freePort } from '../../../scripts/support/postgres.js';
import { runCli, spawnServer } from '../support/cli.js';
import { useStorage } from '../support/storage.js';

function assertOneLine({ code, stderr }, cause) {
  assert.equal(code, 1);
  assert.match(stderr, /^upr: [^\n]+\n$/);
  assert.match(stderr, cause);
}

test('a wrong setting gets one line that names it', async (t) => {
  const { env } = await useStorage(t);
  const wrong = {
    PORT: '99999',
    DATABASE_URL: 'mysql://db',
    TRUST_PROXY: 'my proxy',
    SMTP_URL: 'mail.example.test',
    CONTACT_EMAIL: 'help',
    AI_URL: 'http://127.0.0.1:8080',
    BILLING: 'free',
    RATE_LIMITS: 'no',
    DATA_DIR: '/dev/null/data',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assertOneLine(
      await runCli(['serve'], { ...env, [name]: value }),
      new RegExp(`^upr: ${name} (must|cannot)`)
    );
  }
});

test('a taken port gets one line', async (t) => {
  const { env } = await useStorage(t);
  const first = await spawnServer(env);
  const second = await runCli(['serve'], {
    ...env,
    PORT: new URL(first.url).port,
  });
  await first.stop();
  assertOneLine(second, /Port \d+ is already in use/);
});

test('an unreachable database gets one line, without its password', async (t) => {
  const { env } = await useStorage(t);
  const DATABASE_URL = `postgres://upr:hunter2@127.0.0.1:${await freePort()}/upr`;
  const result = await runCli(['serve'], { ...env, DATABASE_URL });
  assertOneLine(
    result,
    /Cannot open the database at DATABASE_URL: connect ECONNREFUSED/
  );
  assert.doesNotMatch(result.stderr, /hunter2/);
});

test('processes that start together on a new database all come up', async (t) => {
  const { env } = await useStorage(t);
  const servers = await Promise.all([1, 2, 3, 4].map(() => spawnServer(env)));
  for (const server of servers) {
    assert.equal(
      (await server.guest.ok.get('/universities?limit=200')).items.length,
      108
    );
    assert.equal((await server.stop()).code, 0);
  }
});

test('the server also runs in memory', async (t) => {
  const { env } = await useStorage(t);
  const server = await spawnServer({ ...env, DATABASE_URL: ':memory:' });
  const student = await server.signUp();
  assert.equal((await student.ok.get('/me')).id, student.id);
  await server.stop();
});

test('the help and .env.example name every setting, and the help every command', async () => {
  const { stdout } = await runCli(['--help']);
  const example = await readFile(
    new URL('../../../.env.example', import.meta.url),
    'utf8'
  );
  for (const name of SETTING_NAMES) {
    assert.ok(
      stdout.includes(`  ${name} `) && example.includes(`${name}=`),
      name
    );
  }
  for (const command of [
    'serve',
    'demo',
    'import',
    'admin',
    'reset-password',
    'grant',
    'backup',
    'restore',
  ]) {
    assert.match(stdout, new RegExp(`^  ${command} `, 'm'));
  }
});
