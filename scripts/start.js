import { installIfStale, runNode } from './support/run.js';

installIfStale();
runNode(['scripts/buildWeb.js']);
// In this process, so that a signal reaches the server itself.
await import('../server/cli.js');
