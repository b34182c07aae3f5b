import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { useSettings } from '@/stores/settings';

export function useColors() {
  const system = useColorScheme();
  const theme = useSettings((settings) => settings.theme);
  return PALETTES[theme === 'system' ? system : theme] ?? PALETTES.light;
}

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
