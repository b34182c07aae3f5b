/** A phone has no address bar, and no reload to outlast. */
export function useKeptInUrl() {}
