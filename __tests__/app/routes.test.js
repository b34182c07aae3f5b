import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.replaceAll(path.sep, '/'));

const routes = filesUnder('app')
  .filter((file) => !file.endsWith('_layout.js'))
  .map((file) => `/${file}`.replace(/\/\([^)]+\)|(\/index)?\.js$/g, '') || '/');

// The router's order: fixed names, then parameters, then the catch-all.
const rank = (route) => Number(/\[/.test(route)) + Number(/\[\./.test(route));
const patternOf = (route) =>
  new RegExp(
    `^${route.replace(/\[\.{3}\w+]/, '.+').replace(/\[\w+]/g, '[^/]+')}$`
  );
const routeOf = (url) =>
  [...routes]
    .sort((a, b) => rank(a) - rank(b))
    .find((route) => patternOf(route).test(url));

// A test names a URL to open it, or to assert that it has arrived there.
const urlsIn = (file) =>
  Array.from(
    readFileSync(`__tests__/app/${file}`, 'utf8').matchAll(
      /['`](\/[\w/-]*)['?]/g
    ),
    ([, url]) => url
  );

test('every route is drawn by some test', () => {
  const drawn = filesUnder('__tests__/app')
    .filter((file) => file !== 'routes.test.js')
    .flatMap(urlsIn)
    .map(routeOf);
  expect(routes.length).toBeGreaterThan(0);
  expect(routes.filter((route) => !drawn.includes(route))).toEqual([]);
});
