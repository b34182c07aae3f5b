import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { AVATAR } from '#domain/accounts.js';
import { assertRefused, formWith, PASSWORD } from '../support/client.js';
import { noisyPhoto } from '../support/photos.js';
import { useServer } from '../support/useServer.js';

const server = await useServer();
const upload = async (student, image) =>
  (await student.ok.post('/me/avatar', formWith(await image.toBuffer())))
    .avatarUrl;
const statusOf = async (url) => (await fetch(server.url + url)).status;

test('a photo is stored within 512 px and 300 KB, without its location', async () => {
  const student = await server.signUp();
  const located = noisyPhoto(512, 900).withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 12/1 0/1' },
  });
  const url = await upload(student, located.jpeg({ quality: 100 }));

  const stored = Buffer.from(
    await (await fetch(server.url + url)).arrayBuffer()
  );
  const { width, height, exif } = await sharp(stored).metadata();
  assert.deepEqual([width, height, exif], [512, 512, undefined]);
  assert.ok(stored.length <= AVATAR.maxBytes);
});

test('replacing a photo, or deleting the account, erases the file', async () => {
  const student = await server.signUp();
  const first = await upload(student, noisyPhoto(40).png());
  const second = await upload(student, noisyPhoto(40).webp());
  assert.deepEqual([await statusOf(first), await statusOf(second)], [404, 200]);

  await student.ok.delete('/me', { password: PASSWORD });
  assert.equal(await statusOf(second), 404);
});

test('what is no photo is refused, and the old photo stays', async () => {
  const student = await server.signUp();
  const url = await upload(student, noisyPhoto(40).png());
  const jpeg = await noisyPhoto(200).jpeg().toBuffer();
  const tooManyPixels = await sharp({
    create: { width: 9000, height: 9000, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();

  for (const bytes of [
    'plain text',
    '',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    jpeg.subarray(0, 900),
    tooManyPixels,
  ]) {
    assertRefused(
      await student.post('/me/avatar', formWith(bytes)),
      400,
      'bad_photo',
      'file'
    );
  }
  assertRefused(
    await student.post('/me/avatar', formWith(Buffer.alloc(16 * 1024 * 1024))),
    413,
    'too_large'
  );
  assertRefused(
    await student.post('/me/avatar', { file: 'x' }),
    400,
    'bad_upload'
  );
  assertRefused(
    await student.post('/me/avatar', new FormData()),
    400,
    'required',
    'file'
  );
  assert.equal((await student.ok.get('/me')).avatarUrl, url);
});
