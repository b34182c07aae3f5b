import { addCourse, addProfessor } from '../server/test/support/catalog.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

const field = (page) => page.getByRole('searchbox');
const link = (page, name) => page.getByRole('link', { name });

test('an Arabic query opens a professor stored in Latin letters, and is remembered', async ({
  server,
  open,
}) => {
  const { id } = await addProfessor(server, { name: 'Salem Rashid Darwani' });
  const page = await open('/explore', { user: await server.signUp() });
  await expect(shown(page, 'All professors')).toBeVisible();
  await expectAccessible(page);

  await field(page).pressSequentially('سالم درواني');
  await expect(shown(page, 'All professors')).toBeHidden();
  await expectAccessible(page);
  await link(page, /Salem Rashid Darwani/).click();
  await expect(page).toHaveURL(`/professors/${id}`);

  await page.goBack();
  await expect(field(page)).toHaveValue('سالم درواني');
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(shown(page, 'Recent searches')).toBeVisible();
  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await expect(shown(page, 'Recent searches')).toBeHidden();
});

test('a match in another tab is shown, and the query follows to that tab', async ({
  server,
  open,
}) => {
  const page = await open('/explore', { user: await server.signUp() });
  await field(page).fill('uaeu');
  await expect(shown(page, 'Best matches')).toBeVisible();
  await expect(link(page, /United Arab Emirates University/)).toBeVisible();

  await page.getByRole('tab', { name: 'Universities' }).click();
  await expect(page).toHaveURL('/explore/universities?q=uaeu');
  await link(page, /United Arab Emirates University/).click();
  await expect(page).toHaveURL('/universities/uaeu');
});

test('the emirate and university filters narrow a search, and can be lifted', async ({
  server,
  open,
}) => {
  const name = 'Ali Hamdoun';
  await addProfessor(server, { name, department: 'Physics' });
  await addProfessor(server, {
    name,
    department: 'Law',
    universityId: 'ajman-university',
  });
  const page = await open('/explore', { user: await server.signUp() });
  await field(page).fill('hamdoun');
  await expect(link(page, /Law/)).toBeVisible();

  await page.getByRole('button', { name: 'Emirate' }).click();
  await page.getByRole('radio', { name: 'Ajman' }).click();
  await expect(link(page, /Physics/)).toBeHidden();
  await expect(link(page, /Law/)).toBeVisible();

  await page.getByRole('button', { name: 'University', exact: true }).click();
  await page.getByRole('radio', { name: /Gulf Medical/ }).click();
  await page.getByRole('button', { name: 'Search without filters' }).click();
  await expect(link(page, /Ali Hamdoun/)).toHaveCount(2);
});

test('the search and its filters outlast a reload, on every tab', async ({
  server,
  open,
}) => {
  await addCourse(server, {
    code: 'LAW 301',
    title: 'Maritime Law',
    universityId: 'ajman-university',
  });
  await addCourse(server, { code: 'HIS 301', title: 'Maritime History' });
  const page = await open('/explore', { user: await server.signUp() });
  await field(page).fill('maritime');
  await expect(link(page, /Maritime History/)).toBeVisible();
  await page.getByRole('button', { name: 'Emirate' }).click();
  await page.getByRole('radio', { name: 'Ajman' }).click();
  await expect(page).toHaveURL('/explore/?q=maritime&emirate=Ajman');
  await page.getByRole('tab', { name: 'Courses' }).click();
  await expect(page).toHaveURL('/explore/courses?q=maritime&emirate=Ajman');

  await page.reload();
  await expect(field(page)).toHaveValue('maritime');
  await expect(link(page, /Maritime Law/)).toBeVisible();
  await expect(link(page, /Maritime History/)).toBeHidden();

  await field(page).clear();
  await expect(page).toHaveURL('/explore/courses?emirate=Ajman');
  await page.getByRole('tab', { name: 'Professors' }).click();
  await expect(page).toHaveURL('/explore/?emirate=Ajman');
  await expect(field(page)).toHaveValue('');
});

test("a university's list keeps its search over a reload", async ({
  server,
  open,
}) => {
  await addProfessor(server, { name: 'Yara Kestrani' });
  const list = '/universities/zayed-university/professors';
  const page = await open(list, { user: await server.signUp() });
  await field(page).fill('kestrani');
  await expect(page).toHaveURL(`${list}?q=kestrani`);

  await page.reload();
  await expect(field(page)).toHaveValue('kestrani');
  await expect(link(page, /Yara Kestrani/)).toBeVisible();
});

test('a missing professor is added from a search that found nobody', async ({
  server,
  open,
}) => {
  const page = await open('/explore', { user: await server.signUp() });
  await field(page).fill('Petra Wolkowsky');
  await link(page, 'Add this professor').click();
  await expect(page.getByLabel('Full name')).toHaveValue('Petra Wolkowsky');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Add professor' }).click();
  await expect(page).toHaveURL(/\/professors\/(?!new)\w+$/);

  await page.goBack();
  await expect(link(page, /Petra Wolkowsky/)).toBeVisible();
});

test('adding a professor who exists offers their page', async ({
  server,
  open,
}) => {
  const { id } = await addProfessor(server, { name: 'Omar Veltri' });
  const page = await open('/professors/new', { user: await server.signUp() });
  await page.getByLabel('Full name').fill('  omar VELTRI ');
  await expect(link(page, /Omar Veltri/)).toBeVisible();
  await page
    .getByRole('button', { name: 'None of these: add professor' })
    .click();
  await expect(page).toHaveURL(`/professors/${id}`);
  await expect(shown(page, 'This professor is already listed')).toBeVisible();
});

test('a course is found by its code, and a missing one is added', async ({
  server,
  open,
}) => {
  await addCourse(server, { code: 'GEO 210', title: 'Dunes and Wadis' });
  const page = await open('/explore/courses', { user: await server.signUp() });
  await field(page).fill('geo210');
  await expect(link(page, /GEO 210 · Zayed University/)).toBeVisible();

  await field(page).fill('geo 355');
  await page.getByRole('button', { name: 'Add this course' }).click();
  await page.getByLabel(/title/i).fill('Coastal Sabkhas');
  await page.getByRole('button', { name: 'Add course' }).click();
  await expect(page).toHaveURL(/\/courses\/\w+$/);
  await expect(shown(page, 'Coastal Sabkhas').first()).toBeVisible();
});
