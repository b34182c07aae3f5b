import { gulfDate } from '../domain/studyPlans.js';
import { addCourse } from '../server/test/support/catalog.js';
import { sendAnswer, startModel } from '../server/test/support/model.js';
import {
  expect,
  expectAccessible,
  shown,
  test as base,
} from './support/index.js';

const test = base.extend({
  model: [
    // Playwright reads a fixture's needs from this pattern.
    async ({ browserName: _ }, provide) => {
      const model = await startModel();
      await provide(model);
      model.close();
    },
    { scope: 'worker' },
  ],
  serverOptions: [
    ({ model }, provide) =>
      provide({ env: { AI_URL: model.url, BILLING: 'local' } }),
    { scope: 'worker' },
  ],
});

// Gulf midnight would renew an allowance in the middle of a test.
test.beforeAll(({ server }) => server.clock.freeze());

async function ask(page, text) {
  await page.getByLabel('Your question').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('the eleventh message of a free user opens the Paywall, and no model call is made', async ({
  server,
  model,
  open,
}) => {
  const user = await server.signUp();
  const { id } = await user.ok.post('/ai/threads', {});
  for (let sent = 0; sent < 10; sent++)
    await user.ok.post(`/ai/threads/${id}/messages`, {
      text: `Question ${sent}`,
    });
  const calls = model.calls.length;

  const page = await open(`/threads/${id}`, { user });
  await expect(shown(page, 'About: Question 9')).toBeInViewport();
  await expect(shown(page, '0 messages left today')).toBeVisible();
  await ask(page, 'One more?');
  await expect(page).toHaveURL(/\/paywall/);
  await expect(shown(page, 'You have used today’s messages')).toBeVisible();
  expect(model.calls).toHaveLength(calls);

  await page.getByRole('button', { name: 'Subscribe to Pro' }).click();
  await expect(page.getByLabel('Your question')).toHaveValue('One more?');
  await expect(shown(page, '90 messages left today')).toBeVisible();
});

test('a question about a course is answered in Markdown, kept and reported', async ({
  server,
  model,
  open,
}) => {
  const course = await addCourse(server, { title: 'Optics' });
  const page = await open('/hakeem', {
    user: await server.signUp({ courseIds: [course.id] }),
  });
  await expect(shown(page, 'No threads yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Ask Hakeem' }).click();
  await page.getByRole('button', { name: 'Course', exact: true }).click();
  await shown(page, 'Optics').click();

  const held = model.hold();
  await ask(page, 'What is a lens?');
  await expect(shown(page, 'Hakeem is thinking…')).toBeVisible();
  sendAnswer(await held, 'It **bends** light.\n\n<img src=x onerror=alert(1)>');
  await expect(shown(page, 'bends', { exact: true })).toHaveCSS(
    'font-weight',
    '700'
  );
  await expect(shown(page, '<img src=x onerror=alert(1)>')).toBeVisible();
  await expect(shown(page, '9 messages left today')).toBeVisible();
  expect(model.calls.at(-1).messages[0].content).toContain('about Optics');
  await expectAccessible(page);

  await page.reload();
  await expect(
    page.getByRole('button', { name: `Course: ${course.code}` })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Report this answer' }).click();
  await page.getByLabel('What is wrong with it?').fill('Too short');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(shown(page, 'Reported', { exact: true })).toBeVisible();

  const queue = await open('/admin/answers', {
    user: await server.signUpAdmin(),
  });
  await expect(shown(queue, 'Too short')).toBeVisible();
  await expectAccessible(queue);
  await queue.getByRole('button', { name: 'Mark as reviewed' }).click();
  await expect(shown(queue, 'Nothing to review')).toBeVisible();
});

test('a model that fails loses neither the question nor a message', async ({
  server,
  model,
  open,
}) => {
  const user = await server.signUp();
  const page = await open('/threads/new', { user });
  model.next((response) => response.destroy());
  await ask(page, 'Why?');
  await expect(shown(page, 'Hakeem could not answer.')).toBeVisible();
  await expect(page.getByLabel('Your question')).toHaveValue('Why?');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'About: Why?')).toBeVisible();
  await expect(shown(page, '9 messages left today')).toBeVisible();
  expect((await user.ok.get('/ai/threads')).items).toHaveLength(1);
});

test('a question still waits for its answer after leaving and coming back', async ({
  server,
  model,
  open,
}) => {
  const page = await open('/hakeem', { user: await server.signUp() });
  const newThread = page.getByRole('link', { name: 'Ask Hakeem' });
  await newThread.click();
  const held = model.hold();
  await ask(page, 'What is a prism?');
  await held;
  await page.goBack();
  await newThread.click();
  await expect(shown(page, 'Hakeem is thinking…')).toBeVisible();

  sendAnswer(await held, 'It splits light.');
  await expect(shown(page, 'It splits light.')).toBeVisible();
  await expect(page).toHaveURL(/\/threads\/(?!new)/);
});

test('a first answer that arrives under another page is there on going back', async ({
  server,
  model,
  open,
}) => {
  const page = await open('/threads/new', { user: await server.signUp() });
  const held = model.hold();
  await ask(page, 'What is a mirror?');
  await shown(page, 'Make study plan').click();
  const answered = page.waitForResponse(/messages$/);
  sendAnswer(await held, 'It reflects light.');
  await answered;

  await page.goBack();
  await expect(shown(page, 'It reflects light.')).toBeVisible();
  await expect(page).toHaveURL(/\/threads\/(?!new)/);
});

test('a study plan is made, saved, listed and deleted', async ({
  server,
  open,
}) => {
  const course = await addCourse(server);
  const page = await open('/threads/new', {
    user: await server.signUp({ courseIds: [course.id] }),
  });
  await shown(page, 'Make study plan').click();
  await page.getByLabel('Exam date').fill(gulfDate(server.clock.now(), 28));
  await page.getByLabel('Hours per week').fill('41');
  await page.getByRole('button', { name: 'Make plan' }).click();
  await expect(shown(page, 'Use 40 or less.')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Hours per week').fill('٨');
  await page.getByRole('button', { name: 'Make plan' }).click();
  await expect(page.getByRole('heading', { name: /^Week/ })).toHaveCount(4);
  await expect(shown(page, '8 hours a week')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save plan' }).click();
  await expect(page.getByRole('button', { name: 'Delete plan' })).toBeVisible();

  await page.goto('/me/plans');
  await page.getByRole('link', { name: /Calculus I/ }).click();
  await expect(shown(page, 'Derivatives')).toBeVisible();
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(shown(page, 'No saved plans')).toBeVisible();
});
