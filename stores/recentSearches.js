import { createAccountStore } from './accountStore';

const MAX_RECENT = 8;

/** Newest first. A search that ended on a page has that page's `href`. */
export const useRecentSearches = createAccountStore('recentSearches', () => ({
  searches: [],
}));

export function rememberSearch(search) {
  if (!search.text) return;
  useRecentSearches.setState(({ searches }) => ({
    searches: [
      search,
      ...searches.filter(({ text }) => text !== search.text),
    ].slice(0, MAX_RECENT),
  }));
}

export const clearRecentSearches = () =>
  useRecentSearches.setState({ searches: [] });
