// The key that each role answers, where only buttons and anchors do so by themselves.
const KEYS = { link: 'Enter', checkbox: ' ', radio: ' ', switch: ' ' };

const wantsNewTab = ({ ctrlKey, metaKey, shiftKey }) =>
  ctrlKey || metaKey || shiftKey;

// The library ignores such a press, and then warns that its release had no start.
function leaveToBrowser(event) {
  if (event.ctrlKey || event.button !== 0) event.stopPropagation();
}

/** The props by which a pressable acts. Whatever has an `href` is an anchor, for the browser's own menu. */
export function pressing({
  href,
  role: givenRole,
  disabled,
  onPress,
  onPressIn,
}) {
  const anchor = href || undefined;
  const role = anchor ? 'link' : givenRole;
  if (disabled) return { role };

  function press(event) {
    if (anchor && wantsNewTab(event)) return;
    onPress(event);
    // Else this anchor, or one around the pressable, would load the app anew.
    event.preventDefault();
  }

  function pressOnKey(event) {
    if (event.key === KEYS[role]) press(event);
  }

  return {
    role,
    href: anchor,
    onPress: press,
    onMouseUp: leaveToBrowser,
    onKeyDown: anchor ? undefined : pressOnKey,
    // The library's own `onPressIn` waits 50 ms, which a quick tap does not last.
    onPointerDown: onPressIn,
  };
}
