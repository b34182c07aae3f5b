import { PASSWORD } from '../../server/test/support/client.js';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const link = (page, name) =>
  page.getByRole('link', { name, exact: true });

export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

export const image = (page, name) =>
  page.getByRole('img', { name, exact: true });

export const answerDialog = (page, name) =>
  button(page.getByRole('dialog'), name).click();

export async function signIn(page, email, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
