import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { EXPO_CLI, installIfStale, QUIET_EXPO, ROOT } from './support/run.js';

installIfStale();

// Read here too, or the defaults below would hide its PORT and HOST.
const settings = path.join(ROOT, '.env');
if (existsSync(settings)) process.loadEnvFile(settings);

const start = (args, defaults, input) =>
  spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: [input, 'inherit', 'inherit'],
    env: { ...defaults, ...process.env },
  });

const options = process.argv.slice(2);
const command = options.includes('--demo') ? 'demo' : 'serve';
const expoOptions = options.filter((option) => option !== '--demo');
const PORT = process.env.PORT || '3000';

// The app calls this port on the machine that Expo serves it from.
const children = [
  start(['server/cli.js', command], { PORT, HOST: '0.0.0.0' }, 'ignore'),
  start(
    [EXPO_CLI, 'start', ...expoOptions],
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
