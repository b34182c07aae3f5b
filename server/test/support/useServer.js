import { after } from 'node:test';
import { startServer } from './server.js';

/** A server for a whole test file: `const server = await useServer()`. */
export async function useServer(options) {
  const server = await startServer(options);
  after(() => server.close());
  return server;
}
