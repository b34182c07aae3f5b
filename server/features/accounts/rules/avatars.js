import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { found } from '#server/support/errors.js';
import { newToken } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import { removeMedia } from '#server/support/media.js';
import { lockUser } from '../queries/users.js';
import { encodePhoto } from './photos.js';
import { changeUser, readProfile } from './profile.js';

const UPLOADS = { name: 'avatar', max: 30, window: HOUR };

/** Where the photo at `url`, or with that file name, is kept. */
export const avatarPath = ({ config }, url) =>
  path.join(config.mediaDir, 'avatars', path.basename(url));

export async function removeAvatarFile(context, url) {
  if (url) await removeMedia(context, avatarPath(context, url));
}

export const replaceAvatar = (context, userId, avatarUrl) =>
  transaction(context, async (tx) => {
    const before = found(await lockUser(tx.db, userId));
    await changeUser(tx, userId, { avatarUrl });
    tx.afterCommit(() => removeAvatarFile(context, before.avatarUrl));
    return readProfile(tx, userId);
  });

export async function saveAvatar(context, userId, upload) {
  await spend(context, UPLOADS, userId);
  const photo = await encodePhoto(upload);
  const url = `/api/avatars/${newToken()}.jpg`;
  const file = avatarPath(context, url);
  try {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, photo, { flush: true });
    return await replaceAvatar(context, userId, url);
  } catch (error) {
    await removeAvatarFile(context, url);
    throw error;
  }
}
