import { addProfessor } from '../server/test/support/catalog.js';
import { button, field, link } from './support/controls.js';
import { expect, test } from './support/index.js';

// Playwright's own `goBack` would wait for a navigation that the page cancels.
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send(
    'Page.getNavigationHistory'
  );
  await browser.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1].id,
  });
}

async function changeMajor(server, open) {
  const page = await open('/profile', { user: await server.signUp() });
  await link(page, 'Edit profile').click();
  await field(page, 'Major').fill('Marine Biology');
  return page;
}

test('the browser’s Back asks before typed text is lost', async ({
  server,
  open,
}) => {
  const page = await changeMajor(server, open);

  await pressBrowserBack(page);
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/me/edit');
  await expect(field(page, 'Major')).toHaveValue('Marine Biology');

  await pressBrowserBack(page);
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/profile');
  await expect(link(page, 'Edit profile')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a reload asks too', async ({ server, open }) => {
  const page = await changeMajor(server, open);
  const questions = [];
  page.on('dialog', (dialog) => {
    questions.push(dialog.type());
    dialog.accept();
  });

  await page.reload();
  expect(questions).toEqual(['beforeunload']);
});

test('coming back to a changed form asks nothing', async ({ server, open }) => {
  await addProfessor(server, { name: 'Omar Veltri' });
  const page = await open('/professors/new', { user: await server.signUp() });
  await field(page, 'Full name').fill('Omar Veltri');

  for (const goBack of [
    () => button(page, 'Back').click(),
    () => pressBrowserBack(page),
  ]) {
    await page.getByRole('link', { name: /Omar Veltri/ }).click();
    await expect(link(page, 'Rate')).toBeVisible();
    await goBack();
    await expect(page).toHaveURL('/professors/new');
    await expect(field(page, 'Full name')).toHaveValue('Omar Veltri');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
