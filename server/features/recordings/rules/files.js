import { mkdir, readdir, realpath, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR } from '#domain/time.js';
import { fieldError } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { INCOMING, SCRATCH_FOLDERS } from '#server/support/media.js';

export const mediaFile = ({ config }, videoPath) =>
  path.join(config.mediaDir, videoPath);

export const removeFile = (file) => rm(file, { force: true });

/** Where an upload is written until it is whole and checked. */
export async function newIncomingFile(context) {
  const folder = mediaFile(context, INCOMING);
  await mkdir(folder, { recursive: true });
  return path.join(folder, newId());
}

export async function moveIntoMedia(context, incoming, videoPath) {
  const file = mediaFile(context, videoPath);
  await mkdir(path.dirname(file), { recursive: true });
  await rename(incoming, file);
}

/** Clears what a killed process left. Another's live upload is still being written to. */
export async function dropAbandonedUploads(context) {
  const folder = mediaFile(context, INCOMING);
  for (const name of await readdir(folder).catch(() => [])) {
    const file = path.join(folder, name);
    const written = await stat(file).catch(() => null);
    if (written?.isFile() && written.mtimeMs < context.clock.now() - HOUR)
      await removeFile(file);
  }
}

/** The plain path of a file in the media folder, with `..` and symbolic links resolved. */
export async function resolveLinkedFile({ config }, name) {
  const root = await realpath(config.mediaDir);
  const file = await realpath(path.resolve(root, name)).catch(() => root);
  const parts = path.relative(root, file).split(path.sep);
  const isInside =
    file.startsWith(root + path.sep) && !SCRATCH_FOLDERS.includes(parts[0]);
  if (!isInside || !(await stat(file)).isFile()) {
    throw fieldError(
      422,
      'videoPath',
      'video_not_found',
      'The media folder has no such file.'
    );
  }
  const videoPath = parts.join('/');
  // @fastify/static refuses to serve it, since on Windows it would be a separator.
  if (videoPath.includes('\\')) {
    throw fieldError(
      422,
      'videoPath',
      'video_name_unplayable',
      'A path with a backslash cannot be played. Rename the file or its folder.'
    );
  }
  return videoPath;
}
