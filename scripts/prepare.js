import path from 'node:path';
import { installIfStale, ROOT, runNode } from './support/run.js';

// npm runs this when it packs us, for a tarball or an install from git, and
// also after an install in a clone. Only a package needs the web build now.
const isOwnInstall =
  ['install', 'ci'].includes(process.env.npm_command) &&
  path.resolve(process.env.npm_config_local_prefix ?? '') ===
    path.resolve(ROOT);

if (!isOwnInstall) {
  installIfStale();
  runNode(['scripts/buildWeb.js']);
}
