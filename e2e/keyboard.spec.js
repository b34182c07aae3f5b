import { addProfessor } from '../server/test/support/catalog.js';
import { PASSWORD } from '../server/test/support/client.js';
import { addClass, CIVIL_TEXT } from '../server/test/support/reviews.js';
import { chatWith, composer, exactly, pair, sayAs } from './support/chat.js';
import { button, field } from './support/controls.js';
import { expect, shown, test } from './support/index.js';
import { pressOn, tabThrough, tabTo, typeIn } from './support/keyboard.js';
import {
  PROFESSOR_CRITERIA,
  reviewText,
  star,
  UNIVERSITY_CRITERIA,
} from './support/reviewForm.js';

const tab = (page, name) => page.getByRole('tab', { name });
const link = (page, name) => page.getByRole('link', { name });

test('a student signs in, finds a professor and reviews them', async ({
  server,
  open,
}) => {
  const { professor } = await addClass(server, { name: 'Widad Qasimi' });
  const email = 'keys@example.com';
  await server.signUp({ email });
  const page = await open('/sign-in');

  await typeIn(page, field(page, 'Email'), email);
  await typeIn(page, field(page, 'Password'), PASSWORD);
  await page.keyboard.press('Enter');
  await typeIn(page, page.getByRole('searchbox'), 'widad');
  await expect(link(page, /By department/)).toBeHidden();
  await pressOn(page, link(page, /Widad Qasimi/));
  await pressOn(page, link(page, /^Rate$/));
  for (const criterion of PROFESSOR_CRITERIA) {
    await pressOn(page, star(page, criterion, 1), 'End', 'ArrowLeft');
    await expect(star(page, criterion, 4)).toBeChecked();
  }
  await pressOn(page, page.getByRole('radio', { name: 'Yes' }), 'Space');
  await typeIn(page, reviewText(page), CIVIL_TEXT);
  await pressOn(page, button(page, 'Publish'));

  await expect(page).toHaveURL(
    new RegExp(`/professors/${professor.id}(\\?|$)`)
  );
  await expect(shown(page, CIVIL_TEXT)).toBeVisible();
});

test('a review is written starting from its first missing answer', async ({
  server,
  open,
}) => {
  const page = await open('/universities/aus/review', {
    user: await server.signUp(),
  });

  await pressOn(page, button(page, 'Publish'));
  await expect(star(page, UNIVERSITY_CRITERIA[0], 1)).toBeFocused();
  for (const criterion of UNIVERSITY_CRITERIA) {
    await expect(star(page, criterion, 1)).toBeFocused();
    await page.keyboard.press('ArrowRight');
    await expect(star(page, criterion, 2)).toBeChecked();
    await page.keyboard.press('Tab');
  }
  await typeIn(
    page,
    reviewText(page),
    'A calm campus with a library that stays open late.'
  );
  await pressOn(page, button(page, 'Publish'));

  await expect(page).toHaveURL('/universities/aus');
  await expect(shown(page, /stays open late/)).toBeVisible();
});

test('in Arabic the left arrow gives more stars', async ({ server, open }) => {
  const page = await open('/universities/aus/review', {
    user: await server.signUp(),
    language: 'ar',
  });
  const stars = page.getByRole('radio');

  await pressOn(page, stars.first(), 'ArrowLeft', 'ArrowLeft');
  await expect(stars.nth(2)).toBeChecked();
});

test('a message is sent and deleted, and then its conversation', async ({
  server,
  open,
}) => {
  const { amal, badr, id } = await pair(server);
  await sayAs(server, badr, id, 'see https://example.com', 'second');
  const page = await open('/messages', { user: amal });
  const menus = button(page, 'Message options');

  await pressOn(page, chatWith(page, 'Badr Nouri'));
  await typeIn(page, composer(page), 'Wrong chat');
  await page.keyboard.press('Enter');
  await expect(menus).toHaveCount(3);
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();

  // The messages are one stop, at the newest, and the arrows go through them.
  await page.keyboard.press('Shift+Tab');
  await expect(menus.last()).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(menus.nth(1)).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await pressOn(page, button(page, 'Delete for everyone'));
  await expect(exactly(page, 'Message deleted')).toBeVisible();

  await pressOn(page, button(page, 'Conversation options'));
  await pressOn(page, button(page, 'Delete conversation'));
  await pressOn(page, button(page, 'Delete'));
  await expect(shown(page, 'No conversations yet')).toBeVisible();
});

test('arrows move between tabs, and going back returns the focus', async ({
  server,
  open,
}) => {
  const page = await open('/explore', { user: await server.signUp() });
  const university = link(page, /reviews/).first();

  await pressOn(page, tab(page, 'Professors'), 'ArrowRight', 'Enter');
  await expect(page).toHaveURL('/explore/universities');
  await pressOn(page, university);
  await expect(page).toHaveURL(/\/universities\/.+/);
  await pressOn(page, button(page, 'Back'));
  await expect(page).toHaveURL('/explore/universities');
  await expect(university).toBeFocused();
});

test('the focus always shows, and never lands on a screen left behind', async ({
  server,
  open,
}) => {
  const page = await open('/explore', { user: await server.signUp() });

  await pressOn(page, tab(page, 'Professors'), 'End', 'Space');
  await expect(page).toHaveURL('/explore/courses');
  // The tab slides in.
  await expect(button(page, 'Emirate')).toBeInViewport({ ratio: 1 });
  await tabThrough(page, 25);
  await pressOn(page, tab(page, 'Explore'), 'End', 'Enter');
  await expect(page).toHaveURL('/profile');
  await tabThrough(page, 25);
  await pressOn(page, link(page, 'Settings'));
  await expect(page).toHaveURL('/me/settings');
  await tabThrough(page, 25, 'Shift+Tab');
});

test('a sheet keeps the focus, closes on Escape and gives the focus back', async ({
  server,
  open,
}) => {
  const page = await open('/explore', { user: await server.signUp() });
  const filter = button(page, 'Emirate');
  const sheet = page.getByRole('dialog');

  await pressOn(page, filter);
  await expect(sheet.getByRole('radio').last()).toBeInViewport();
  for (let presses = 0; presses < 12; presses += 1) {
    await tabThrough(page, 1);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await pressOn(page, sheet.getByRole('radio').first(), 'ArrowDown');
  await expect(sheet.getByRole('radio').nth(1)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(filter).toBeFocused();
});

test('Tab follows a list of recycled rows down and up, or jumps past it', async ({
  server,
  open,
}) => {
  const numbers = Array.from({ length: 60 }, (_, index) => 10 + index);
  for (const number of numbers)
    await addProfessor(server, { name: `Aaliya ${number}` });
  const page = await open('/explore', { user: await server.signUp() });
  const rows = link(page, 'Aaliya');
  const drawn = async () =>
    (await rows.allTextContents())
      .map((text) => /Aaliya (\d\d)/.exec(text)[1])
      .join();

  // Rows are loaded, drawn and put in order as the list scrolls.
  async function move(from, to) {
    await expect.poll(drawn).toContain([from, to].sort().join());
    await tabThrough(page, 1, to > from ? 'Tab' : 'Shift+Tab');
    await expect(link(page, `Aaliya ${to}`)).toBeFocused();
  }

  await tabTo(page, link(page, 'Aaliya 10'));
  for (const number of numbers.slice(1)) await move(number - 1, number);
  expect(await rows.count()).toBeLessThan(40);
  for (const number of numbers.slice(1).reverse())
    await move(number, number - 1);

  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Jump past the list')).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(tab(page, 'Explore')).toBeFocused();
});

test('a row is a link that opens in place, or in a new tab', async ({
  server,
  open,
}) => {
  const page = await open('/explore/universities', {
    user: await server.signUp(),
  });
  const row = link(page, /reviews/).first();
  const href = await row.getAttribute('href');

  const opening = page.context().waitForEvent('page');
  await row.click({ modifiers: ['ControlOrMeta'] });
  await expect(await opening).toHaveURL(href);
  await expect(page).toHaveURL('/explore/universities');

  const launchedAt = () => page.evaluate(() => performance.timeOrigin);
  const launch = await launchedAt();
  await row.click();
  await expect(page).toHaveURL(href);
  expect(await launchedAt()).toBe(launch);
});

test('a button that opens a page is a link', async ({ server, open }) => {
  const page = await open('/universities/aus', { user: await server.signUp() });

  await expect(link(page, /^Rate$/)).toHaveAttribute(
    'href',
    '/universities/aus/review'
  );
});
