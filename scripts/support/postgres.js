import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';

function programPath(name) {
  const versions = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).sort((a, b) => b - a)
    : [];
  return (
    versions
      .map((version) => path.join(DEBIAN, version, 'bin', name))
      .find(existsSync) ?? name
  );
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await promisify(probe.close.bind(probe))();
  return port;
}

/** A throwaway PostgreSQL server on loopback, from the installed programs. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'upr-postgres-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (name, ...args) =>
    promisify(execFile)(programPath(name), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
    });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c shared_buffers=512MB -c fsync=${durable}`;
  const start = () =>
    run(
      'pg_ctl',
      '-o',
      settings,
      '-l',
      path.join(folder, 'log'),
      '-w',
      'start'
    );
  const halt = (mode) => run('pg_ctl', '-m', mode, '-w', 'stop');

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync'
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async stop() {
      await halt('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
