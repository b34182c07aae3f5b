import { reloadAppAsync } from 'expo';
import * as SystemUI from 'expo-system-ui';
import { Appearance, I18nManager } from 'react-native';
import { savedStateWritten } from '@/lib/storage/savedState';

let launchDirection;

// The native tabs and pager read their direction once, at launch. Only a switch
// by the user reloads, so a host that ignores `forceRTL` cannot cause a loop.
function turnNativeViews(direction) {
  const isRTL = direction === 'rtl';
  I18nManager.allowRTL(isRTL);
  I18nManager.forceRTL(isRTL);
  launchDirection ??= direction;
  if (direction !== launchDirection && isRTL !== I18nManager.isRTL) {
    savedStateWritten().then(() => reloadAppAsync());
  }
}

/** Brings the parts that the system draws in line with the app's settings. */
export function applyAppearance({ theme, colors, direction }) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  SystemUI.setBackgroundColorAsync(colors.background);
  turnNativeViews(direction);
}
