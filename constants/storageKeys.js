export const STORAGE_KEYS = {
  token: 'upr.token',
  queryCache: 'upr.queries',
  /** Every saved store's key starts with this. */
  stores: 'upr.store.',
  settings: 'upr.store.settings',
  session: 'upr.store.session',
  leftSessions: 'upr.store.leftSessions',
  /** Stores that end with the session. */
  sessionData: 'upr.store.account.session.',
  /** Stores that wait for the same account after its session expires. */
  keptData: 'upr.store.account.kept.',
};
