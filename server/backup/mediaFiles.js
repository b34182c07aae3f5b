import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { SCRATCH_FOLDERS } from '#server/support/media.js';

/** Each file below `folder`, as a path from it with `/` between its parts. */
export async function listMedia(folder, below = '') {
  const files = [];
  for (const name of await readdir(path.join(folder, below))) {
    const entry = path.posix.join(below, name);
    if (SCRATCH_FOLDERS.includes(entry)) continue;
    // Undefined for a file deleted since the listing.
    const details = await stat(path.join(folder, entry)).catch(ignoreMissing);
    if (details?.isDirectory())
      (await listMedia(folder, entry)).forEach((file) => files.push(file));
    else if (details) files.push(entry);
  }
  return files;
}

export function ignoreMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

/** Copies a file whole or not at all, and never over one that exists. */
export async function copyMedia(source, target) {
  if (existsSync(target)) return;
  const partial = `${target}.partial`;
  await mkdir(path.dirname(target), { recursive: true });
  await copyFile(source, partial, constants.COPYFILE_FICLONE);
  const handle = await open(partial);
  await handle.sync().finally(() => handle.close());
  await rename(partial, target);
}
