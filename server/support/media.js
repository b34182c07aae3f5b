import { link, mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '#domain/time.js';
import { newId } from './ids.js';

const HOLDS = '.held';
export const INCOMING = 'incoming';

/** Folders of `mediaDir` that hold nothing worth keeping. */
export const SCRATCH_FOLDERS = [HOLDS, INCOMING];

async function listHolds({ mediaDir }) {
  const names = await readdir(path.join(mediaDir, HOLDS)).catch(() => []);
  return names.map((name) => path.join(mediaDir, HOLDS, name));
}

/** Deletes a file in the media folder. A backup under way still gets it. */
export async function removeMedia({ config }, file) {
  for (const hold of await listHolds(config)) {
    const name = encodeURIComponent(path.relative(config.mediaDir, file));
    await link(file, path.join(hold, name)).catch(() => {});
  }
  await rm(file, { force: true });
}

/** Runs `work(folder)`; the folder collects each file that is deleted meanwhile. */
export async function holdingRemovedMedia({ config }, work) {
  const folder = path.join(config.mediaDir, HOLDS, newId());
  await mkdir(folder, { recursive: true });
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** A killed backup must not keep deleted photos for ever. */
export async function dropAbandonedHolds({ config, clock }) {
  for (const hold of await listHolds(config)) {
    const { birthtimeMs } = await stat(hold);
    if (clock.now() - birthtimeMs > DAY)
      await rm(hold, { recursive: true, force: true });
  }
}
