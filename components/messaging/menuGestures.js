const HOLD_TIME = 350;

/** Props for a pressable whose menu opens by a long press, or a screen reader's action. */
export const menuGestures = (onMenu, label) => ({
  onLongPress: onMenu,
  delayLongPress: HOLD_TIME,
  accessibilityActions: [{ name: 'longpress', label }],
  onAccessibilityAction: onMenu,
  onContextMenu(event) {
    event.preventDefault();
    onMenu();
  },
});
