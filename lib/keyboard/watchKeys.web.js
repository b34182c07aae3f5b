import { leaveOneStopPerGroup, moveInGroup } from './groups';
import { leaveHiddenScreen, skipHiddenScreens, wrapInDialog } from './tabbing';

function onKeyDown(event) {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  if (event.key !== 'Tab') return moveInGroup(event);
  leaveOneStopPerGroup(document);
  skipHiddenScreens(document);
  wrapInDialog(event);
}

/**
 * Gives the page the keys of the ARIA patterns. It goes by roles, so that it also
 * covers what the navigators draw, and costs nothing until a key is pressed.
 */
export function watchKeys() {
  document.addEventListener('keydown', onKeyDown, true);
  document.addEventListener('focusin', leaveHiddenScreen);
  return () => {
    document.removeEventListener('keydown', onKeyDown, true);
    document.removeEventListener('focusin', leaveHiddenScreen);
  };
}
