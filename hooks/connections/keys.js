/** Whatever shows people with their `state`, which is changed in place. */
export const PEOPLE_KEY = ['people'];
/** My own lists and counts, which are read again after a change. */
export const CONNECTIONS_KEY = ['connections'];
export const BLOCKS_KEY = [...CONNECTIONS_KEY, 'blocked'];

export const personKey = (id) => [...PEOPLE_KEY, 'profile', id];
