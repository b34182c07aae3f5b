// A service worker that keeps the app's one HTML page for opening offline. The
// bundle and font need no help: their hashed names stay in the HTTP cache.
const PAGE = '/';
const openCache = () => caches.open('page');

async function loadPage(request) {
  const cache = await openCache();
  try {
    const response = await fetch(request);
    const isPage = response.headers.get('content-type')?.includes('text/html');
    if (response.ok && isPage) await cache.put(PAGE, response.clone());
    return response;
  } catch {
    return (await cache.match(PAGE)) ?? Response.error();
  }
}

self.addEventListener('install', (event) => {
  // Else every call of the API would wait for this worker to wake and pass it on.
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' });
  event.waitUntil(openCache().then((cache) => cache.add(PAGE)));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(loadPage(request));
});
