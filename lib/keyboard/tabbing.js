const CONTROL = 'a[href], button, input, textarea, video, [tabindex]';

/** Tabs that are not on show stay in the page, hidden only from screen readers. */
export function skipHiddenScreens(page) {
  const screens = [...page.querySelectorAll('[aria-hidden=true]')].filter(
    (hidden) => hidden.querySelector(CONTROL)
  );
  const setInert = (isInert) =>
    screens.forEach((screen) => screen.toggleAttribute('inert', isInert));
  setInert(true);
  setTimeout(setInert, 0, false);
}

/** The modal's own trap would stop on the backdrop, where no focus shows. */
export function wrapInDialog(event) {
  const dialog = event.target.closest('[role=dialog]');
  if (!dialog) return;
  const stops = [...dialog.querySelectorAll(CONTROL)].filter(
    (control) => control.tabIndex >= 0 && !control.disabled
  );
  if (event.shiftKey) stops.reverse();
  if (event.target !== stops.at(-1)) return;
  event.preventDefault();
  stops[0].focus();
}
