import { expect } from './index.js';

const hasFocus = (control) =>
  control.evaluate(
    (element) => element === element.ownerDocument.activeElement
  );

export async function tabTo(page, control) {
  await control.waitFor();
  for (let left = 60; left > 0 && !(await hasFocus(control)); left -= 1)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

export async function pressOn(page, control, ...keys) {
  await tabTo(page, control);
  for (const key of keys.length > 0 ? keys : ['Enter'])
    await page.keyboard.press(key);
}

export async function typeIn(page, field, text) {
  await tabTo(page, field);
  await page.keyboard.type(text);
}

/** The name of the control that has the focus without showing it, if any. */
function unseenFocus() {
  const { document, getComputedStyle, innerWidth } = globalThis;
  const control = document.activeElement;
  if (control === document.body) return null;
  const { left, right } = control.getBoundingClientRect();
  const isSeen =
    !control.closest('[aria-hidden=true]') &&
    control.checkVisibility({ opacityProperty: true }) &&
    right > 0 &&
    left < innerWidth &&
    getComputedStyle(control).outlineStyle !== 'none';
  return isSeen ? null : (control.ariaLabel ?? control.textContent);
}

/** Presses Tab so many times. Each control that it visits must show its focus. */
export async function tabThrough(page, presses, key = 'Tab') {
  for (let pressed = 0; pressed < presses; pressed += 1) {
    await page.keyboard.press(key);
    await page.evaluate(() => new Promise(globalThis.requestAnimationFrame));
    await expect.poll(() => page.evaluate(unseenFocus)).toBeNull();
  }
}
