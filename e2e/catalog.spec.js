import { fixturePath, upload } from '../server/test/catalog/importing.js';
import { answerDialog, button } from './support/controls.js';
import { expect, expectAccessible, shown, test } from './support/index.js';

async function chooseFile(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

async function addRoster(server, university, ...rows) {
  const admin = await server.signUpAdmin();
  await upload(
    admin.ok,
    ['professor,department,code,title', ...rows].join('\n'),
    { university }
  );
  const { items } = await admin.ok.get(
    `/professors?universityId=${university}`
  );
  return { admin, professors: items };
}

test('a moderator previews a file, chooses its university and imports it', async ({
  server,
  open,
}) => {
  const admin = await server.signUpAdmin();
  const listed = async () =>
    (await admin.ok.get('/professors?universityId=aurak')).items;
  const page = await open('/admin/import', { user: admin });

  await chooseFile(page, 'Choose a file', fixturePath('banner9.json'));
  await expect(
    shown(page, 'The file does not name its university')
  ).toBeVisible();
  await page.getByRole('button', { name: /^University/ }).click();
  await page.getByPlaceholder(/search/i).fill('aurak');
  await shown(page, 'American University of Ras Al Khaimah').click();

  await expect(shown(page, 'Salem Rashid Obaid Darwani')).toBeVisible();
  await expectAccessible(page);
  expect(await listed()).toEqual([]);
  await button(page, 'Import').click();
  await expect(shown(page, 'Imported.')).toBeVisible();
  expect(await listed()).toHaveLength(3);
});

test('a student narrows professors by department, and adds a missing course', async ({
  server,
  open,
}) => {
  await addRoster(server, 'buid', 'Lina Haddar,Law,,', 'Omar Veltri,Physics,,');
  const page = await open('/universities/buid/professors', {
    user: await server.signUp(),
  });
  await expect(shown(page, 'Omar Veltri')).toBeVisible();
  await page.getByRole('radio', { name: /Law/ }).click();
  await expect(shown(page, 'Omar Veltri')).toBeHidden();
  await expect(shown(page, 'Lina Haddar')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/universities/buid/courses');
  await button(page, 'Add a course').last().click();
  await page.getByLabel('Course code').fill('law 101');
  await page.getByLabel('Course title').fill('Contracts');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/courses\/\w+$/);
});

test('a student’s correction reaches a moderator, who edits the entry', async ({
  server,
  open,
}) => {
  const { admin, professors } = await addRoster(
    server,
    'aue',
    'Tariq Benmor,Law,,'
  );
  const [{ id }] = professors;
  const student = await open(`/suggest-correction?type=professor&id=${id}`, {
    user: await server.signUp(),
  });
  await student.getByLabel('What is wrong').fill('His name is Benmoor.');
  await expectAccessible(student);
  await button(student, 'Send').click();
  await expect(student).toHaveURL(`/professors/${id}`);

  const page = await open('/admin/catalog?show=correction', { user: admin });
  await expect(shown(page, 'His name is Benmoor.')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'Tariq Benmor').click();
  await page.getByLabel('Name', { exact: true }).fill('Tariq Benmoor');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Tariq Benmoor')).toBeVisible();
  await button(page, 'Mark as handled').click();
  await expect(shown(page, 'No corrections to check')).toBeVisible();
});

test('a moderator merges a duplicate, then withdraws the page', async ({
  server,
  open,
}) => {
  const { admin } = await addRoster(
    server,
    'aud',
    'Nadia Qorrani,,,',
    'Nadia F. Qorrani,Art,,'
  );
  const page = await open('/admin/catalog?show=duplicate', { user: admin });

  await button(page, 'Merge').click();
  await page.getByRole('dialog').getByText('Nadia F. Qorrani').click();
  await answerDialog(page, 'Merge');
  await expect(shown(page, 'No likely duplicates')).toBeVisible();

  await page.getByPlaceholder('Find an entry to edit').fill('qorrani');
  await page.getByRole('link', { name: /Nadia F. Qorrani/ }).click();
  await expect(shown(page, 'Nadia Qorrani')).toBeVisible();
  await page.getByRole('radio', { name: 'Withdrawn' }).click();
  await answerDialog(page, 'Withdraw');
  await expect(page.getByRole('radio', { name: 'Withdrawn' })).toBeChecked();
  expect((await admin.ok.get('/professors?universityId=aud')).items).toEqual(
    []
  );
});

test('a new university appears in the coverage', async ({ server, open }) => {
  const page = await open('/admin/catalog/edit?type=university', {
    user: await server.signUpAdmin(),
  });
  await page.getByLabel('Name in English').fill('Aardvark College');
  await page.getByLabel('Slug').fill('aardvark');
  await page.getByRole('button', { name: /^Emirate/ }).click();
  await shown(page, 'Fujairah').click();
  await page.getByLabel('City').fill('Dibba');
  await page.getByLabel('Domains of student emails').fill('not a domain');
  await button(page, 'Save').click();
  await expect(shown(page, 'This value is not valid.')).toBeVisible();
  await page.getByLabel('Domains of student emails').fill('aardvark.test');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/id=aardvark/);

  await page.goto('/admin/coverage');
  await expect(shown(page, 'Aardvark College')).toBeVisible();
  await expectAccessible(page);
});
