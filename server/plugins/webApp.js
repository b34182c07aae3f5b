import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '#server/support/errors.js';
import { setPageHeaders } from './securityHeaders.js';

const WEB_BUILD = fileURLToPath(new URL('../../dist', import.meta.url));
// Metro puts a hash of the content in these files' names.
const HASHED = /[-.][0-9a-f]{32}[.@]/;
const API_OR_FILE = /^\/(api|assets|_expo)(\/|\?|$)/;

export const hasWebBuild = () => existsSync(path.join(WEB_BUILD, 'index.html'));

/** Serves the web build, and its page for every URL that the app routes itself. */
export async function serveWebApp(pages) {
  const built = hasWebBuild();
  await setPageHeaders(pages);
  if (built) {
    await pages.register(fastifyStatic, {
      root: WEB_BUILD,
      dotfiles: 'ignore',
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const immutable = HASHED.test(path.basename(file));
        reply.header(
          'cache-control',
          immutable ? 'public, max-age=31536000, immutable' : 'no-cache'
        );
      },
    });
  }

  pages.setNotFoundHandler((request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) &&
      !API_OR_FILE.test(request.url);
    if (!built || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
