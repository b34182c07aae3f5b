import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { startPostgres } from './support/postgres.js';
import { installIfStale, ROOT } from './support/run.js';

// Usage: testServer.js [--postgres] [part of a test's path]...
const onPostgres = process.argv.includes('--postgres');
const filters = process.argv
  .slice(2)
  .filter((argument) => argument !== '--postgres');

installIfStale();
const files = readdirSync(path.join(ROOT, 'server/test'), { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .filter(
    (file) =>
      filters.length === 0 || filters.some((part) => file.includes(part))
  )
  .map((file) => path.join('server/test', file));

const given = process.env.TEST_DATABASE_URL;
const postgres = onPostgres && !given ? await startPostgres() : null;
const TEST_DATABASE_URL = onPostgres ? (given ?? postgres.url) : '';
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-reporter=spec', '--test-timeout=600000', ...files],
  {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL },
  }
);
await postgres?.stop();
process.exitCode = status ?? 1;
