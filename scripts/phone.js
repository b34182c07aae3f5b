import { spawn } from 'node:child_process';
import { EXPO_CLI, installIfStale, QUIET_EXPO, ROOT } from './support/run.js';

installIfStale();

const start = (args, env, input) =>
  spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: [input, 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });

const command = process.argv.includes('--demo') ? 'demo' : 'serve';
const PORT = process.env.PORT || '3000';

// The app calls this port on the machine that Expo serves it from.
const children = [
  start(
    ['server/cli.js', command],
    { PORT, HOST: process.env.HOST || '0.0.0.0' },
    'ignore'
  ),
  start(
    [EXPO_CLI, 'start'],
    { ...QUIET_EXPO, EXPO_PUBLIC_API_PORT: PORT },
    'inherit'
  ),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
