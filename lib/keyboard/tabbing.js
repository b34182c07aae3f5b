const CONTROL = 'a[href], button, input, textarea, video, [tabindex]';
const HIDDEN = '[aria-hidden=true]';

const stopsIn = (part) =>
  [...part.querySelectorAll(CONTROL)].filter(
    (control) => control.tabIndex >= 0 && !control.disabled
  );

/** Tabs that are not on show stay in the page, hidden only from screen readers. */
export function skipHiddenScreens(page) {
  const screens = [...page.querySelectorAll(HIDDEN)].filter((hidden) =>
    hidden.querySelector(CONTROL)
  );
  const setInert = (isInert) =>
    screens.forEach((screen) => screen.toggleAttribute('inert', isInert));
  setInert(true);
  setTimeout(setInert, 0, false);
}

/** A Tab from the browser's own bar reaches the page with no key event before it. */
export function leaveHiddenScreen({ target }) {
  if (!target.closest(HIDDEN) || !target.matches(':focus-visible')) return;
  stopsIn(target.ownerDocument)
    .find((control) => !control.closest(HIDDEN))
    ?.focus();
}

/** The modal's own trap would stop on the backdrop, where no focus shows. */
export function wrapInDialog(event) {
  const dialog = event.target.closest('[role=dialog]');
  if (!dialog) return;
  const stops = stopsIn(dialog);
  if (event.shiftKey) stops.reverse();
  if (event.target !== stops.at(-1)) return;
  event.preventDefault();
  stops[0].focus();
}
