import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';

// A text field is left out, since focusing it would open a touch keyboard.
const KEYBOARD_FOCUS = ':focus-visible:not(input, textarea)';

/** Puts the keyboard's focus back where it was when its screen is returned to. */
export function FocusKeeper() {
  const isOnTop = useIsFocused();
  const control = useRef(null);

  useLayoutEffect(() => {
    const { activeElement } = document;
    if (isOnTop) control.current?.focus({ preventScroll: true });
    else
      control.current = activeElement?.matches(KEYBOARD_FOCUS)
        ? activeElement
        : null;
  }, [isOnTop]);

  return null;
}
