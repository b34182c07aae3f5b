/** Names the browser's tab; a phone has nothing to name. */
export function usePageTitle() {}
