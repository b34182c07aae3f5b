import * as SystemUI from 'expo-system-ui';
import { Appearance, I18nManager } from 'react-native';

/** Brings the parts that the system draws in line with the app's settings. */
export function applyAppearance({ theme, colors, direction }) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  SystemUI.setBackgroundColorAsync(colors.background);
  // The app's own views turn at once; this reaches the rest at the next launch.
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}
