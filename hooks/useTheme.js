import { StyleSheet } from 'react-native';
import { useAppearance } from './useAppearance';

export const useColors = () => useAppearance().colors;

/** Turns `(colors) => styles` into a hook. Each sheet is built once a scheme. */
export function createStyles(describe) {
  const sheets = {};
  const sheetFor = (colors) =>
    (sheets[colors.scheme] ??= StyleSheet.create(describe(colors)));
  return function useStyles() {
    'use no memo'; // The compiler would hoist this hook out of its closure.
    return sheetFor(useColors());
  };
}

const eachColorAs =
  (property) =>
  ({ scheme: _scheme, ...colors }) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        name,
        { [property]: color },
      ])
    );

/** A ready style for each palette name, which costs less to draw than one made in place. */
export const useInks = createStyles(eachColorAs('color'));
export const useGrounds = createStyles(eachColorAs('backgroundColor'));
