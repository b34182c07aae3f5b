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

function describeFocus() {
  const { document, getComputedStyle, innerWidth } = globalThis;
  const control = document.activeElement;
  if (control === document.body) return null;
  const { left, right } = control.getBoundingClientRect();
  return {
    name: control.ariaLabel ?? control.textContent,
    isSeen:
      !control.closest('[aria-hidden=true]') &&
      control.checkVisibility({ opacityProperty: true }) &&
      right > 0 &&
      left < innerWidth &&
      getComputedStyle(control).outlineStyle !== 'none',
  };
}

/** The names of the controls that Tab visits, each of which must show its focus. */
export async function tabThrough(page, presses, key = 'Tab') {
  const names = [];
  while (names.length < presses) {
    await page.keyboard.press(key);
    await page.evaluate(() => new Promise(globalThis.requestAnimationFrame));
    const focus = await page.evaluate(describeFocus);
    if (focus) expect(focus).toMatchObject({ name: focus.name, isSeen: true });
    names.push(focus?.name);
  }
  return names;
}
