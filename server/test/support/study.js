import { readFile } from 'node:fs/promises';
import { grantTier } from '#server/features/billing/rules.js';
import { formWith } from './client.js';

/** Six silent minutes of a running clock. */
export const LECTURE = new URL('../../demo/lecture.mp4', import.meta.url);

export async function signUpOnTier(server, tier, profile) {
  const student = await server.signUp(profile);
  await grantTier(server.context, student.id, tier, 30);
  return student;
}

export const uploadLecture = async (admin, fields) =>
  admin.ok.post(
    '/recordings',
    formWith(await readFile(LECTURE), 'lecture.mp4', {
      title: 'Lecture 1',
      ...fields,
    })
  );
