/** Scrolls the focused control into view, with the margin that the page gives it for its error. */
export function revealFocused() {
  document.activeElement?.scrollIntoView({ block: 'nearest' });
}
