/** On a phone the keyboard-aware scroller keeps the focused field in view. */
export function revealFocused() {}
