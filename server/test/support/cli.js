import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { createClient, signUp } from './client.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Starts `upr` with only these settings. `finished` gives `{ code, stdout, stderr }`. */
export function spawnCli(args, env, { prefix = [] } = {}) {
  const [command, ...rest] = [...prefix, process.execPath, CLI, ...args];
  const child = spawn(command, rest, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name]
      .setEncoding('utf8')
      .on('data', (text) => (output[name] += text));
  }
  const finished = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, finished };
}

export const runCli = (args, env) => spawnCli(args, env).finished;

/** `upr serve` as a process of its own, once it answers. */
export async function spawnServer(env, { command = 'serve', ...options } = {}) {
  const { child, output, finished } = spawnCli(
    [command],
    { PORT: '0', ...env },
    options
  );
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /ready at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    finished.then(({ stderr }) => reject(new Error(stderr)));
  });

  const server = {
    url,
    pid: child.pid,
    output,
    signUp: (profile) => signUp(server, profile),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
  server.guest = createClient(server);
  return server;
}
