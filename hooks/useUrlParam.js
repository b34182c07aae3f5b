import { router, useLocalSearchParams } from 'expo-router';

/** `[value, set]` for the URL's parameter `name`. Setting null takes it out of the URL. */
export function useUrlParam(name) {
  const set = (value) => router.setParams({ [name]: value ?? undefined });
  return [useLocalSearchParams()[name], set];
}
