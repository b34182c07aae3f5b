import { button } from './support/controls.js';
import { expect, shown, test } from './support/index.js';
import { reviewText, star, UNIVERSITY_CRITERIA } from './support/reviewForm.js';

const hasFocus = (control) =>
  control.evaluate(
    (element) => element === element.ownerDocument.activeElement
  );

async function tabTo(page, control) {
  await control.waitFor();
  for (let left = 60; left > 0 && !(await hasFocus(control)); left -= 1)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function pressOn(page, control, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

test('tabs and links open by keyboard', async ({ server, open }) => {
  const page = await open('/explore', { user: await server.signUp() });

  await pressOn(page, page.getByRole('tab', { name: 'Universities' }));
  await expect(page).toHaveURL('/explore/universities');
  await pressOn(page, page.getByRole('link', { name: /reviews/ }).first());
  await expect(page).toHaveURL(/\/universities\/.+/);
  await pressOn(page, button(page, 'Back'));
  await expect(page).toHaveURL('/explore/universities');
});

test('a sheet keeps the focus, closes on Escape and gives the focus back', async ({
  server,
  open,
}) => {
  const page = await open('/explore', { user: await server.signUp() });
  const filter = button(page, 'Emirate');
  const sheet = page.getByRole('dialog');

  await pressOn(page, filter);
  await expect(sheet).toBeVisible();
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(filter).toBeFocused();
});

test('a review is written by keyboard, starting from its first missing answer', async ({
  server,
  open,
}) => {
  const page = await open('/universities/aus/review', {
    user: await server.signUp(),
  });

  await pressOn(page, button(page, 'Publish'));
  await expect(star(page, UNIVERSITY_CRITERIA[0], 1)).toBeFocused();
  for (const criterion of UNIVERSITY_CRITERIA)
    await pressOn(page, star(page, criterion, 4), 'Space');
  await tabTo(page, reviewText(page));
  await page.keyboard.type(
    'A calm campus with a library that stays open late.'
  );
  await pressOn(page, button(page, 'Publish'));

  await expect(page).toHaveURL('/universities/aus');
  await expect(shown(page, /stays open late/)).toBeVisible();
});
