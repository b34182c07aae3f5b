import { useUrlParam } from './useUrlParam';

/**
 * `[choice, choose]` for one of `choices`, kept in the URL as `name` so that it
 * outlasts a reload. The first is the default, and stands in for an unknown value.
 */
export function useUrlChoice(name, choices) {
  const [given, set] = useUrlParam(name);
  const [usual] = choices;
  const choose = (choice) => set(choice === usual ? null : choice);
  return [choices.includes(given) ? given : usual, choose];
}
