import { readdir } from 'node:fs/promises';

/** The default exports of a folder's entries, in name order. */
export async function importAll(folder, suffix = '') {
  const names = (await readdir(folder))
    .filter((name) => name[0] !== '.')
    .sort();
  const modules = await Promise.all(
    names.map((name) => import(new URL(name + suffix, folder)))
  );
  return modules.map((module) => module.default);
}
