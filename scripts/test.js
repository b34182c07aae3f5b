import { runNode } from './support/run.js';

runNode(['scripts/testServer.js']);
runNode(['node_modules/jest/bin/jest.js']);
