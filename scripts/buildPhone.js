import { EXPO_CLI, QUIET_EXPO, runNode } from './support/run.js';

// The Hermes compiler has no build for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch === 'arm64'
    ? ['--no-bytecode']
    : [];

runNode(
  [
    EXPO_CLI,
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    '.expo/phone',
    ...bytecode,
  ],
  QUIET_EXPO
);
