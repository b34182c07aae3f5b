import { router, useLocalSearchParams } from 'expo-router';

/**
 * `[choice, choose]` for one of `choices`, kept in the URL as `name` so that it
 * outlasts a reload. The first is the default, and stands in for an unknown value.
 */
export function useUrlChoice(name, choices) {
  const given = useLocalSearchParams()[name];
  const [usual] = choices;
  const choose = (choice) =>
    router.setParams({ [name]: choice === usual ? undefined : choice });
  return [choices.includes(given) ? given : usual, choose];
}
