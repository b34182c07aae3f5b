import { STORAGE_KEYS } from '../../constants/storageKeys.js';

async function deviceStorage({ user, theme = 'system', language = 'en' }) {
  const saved = (state) => JSON.stringify({ state, version: 0 });
  const items = { [STORAGE_KEYS.settings]: saved({ theme, language }) };
  if (user) {
    const me = await user.ok.get('/me');
    items[STORAGE_KEYS.token] = user.token;
    items[STORAGE_KEYS.session] = saved({
      user: me,
      sessionId: user.sessionId,
      ownerId: me.id,
    });
  }
  return Object.entries(items).map(([name, value]) => ({ name, value }));
}

/** A browser context whose app is already set up, and signed in if given a `user`. */
export async function addDevice(
  browser,
  server,
  { user, theme, language, ...options } = {}
) {
  const localStorage = await deviceStorage({ user, theme, language });
  return browser.newContext({
    baseURL: server.url,
    storageState: {
      cookies: [],
      origins: [{ origin: server.url, localStorage }],
    },
    ...options,
  });
}
