import { router, useLocalSearchParams } from 'expo-router';

/** Sets the URL's parameter `name`. Null takes it out of the URL. */
export const setUrlParam = (name) => (value) =>
  router.setParams({ [name]: value ?? undefined });

/** `[value, set]` for the URL's parameter `name`. */
export const useUrlParam = (name) => [
  useLocalSearchParams()[name],
  setUrlParam(name),
];
