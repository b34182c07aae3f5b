import pLimit from 'p-limit';
import { AVATAR } from '#domain/accounts.js';
import { fieldError } from '#server/support/errors.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_INPUT_PIXELS = 52_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];

// One at a time bounds the memory that decoding takes.
const decoding = pLimit(1);

const refusal = () =>
  fieldError(
    400,
    'file',
    'bad_photo',
    'Use a JPEG, PNG or WebP photo of up to 50 megapixels.'
  );

/** A square JPEG within the avatar limits. Encoding anew drops location data. */
export async function encodePhoto(upload) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const image = sharp(upload, {
      limitInputPixels: MAX_INPUT_PIXELS,
      autoOrient: true,
    });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw refusal();
    const side = Math.min(AVATAR.maxPixels, width, height);
    // At this size and quality even pure noise stays under AVATAR.maxBytes.
    return await decoding(() =>
      image
        .resize(side, side)
        .flatten({ background: '#ffffff' })
        .jpeg({ quality: 80 })
        .toBuffer()
    );
  } catch {
    throw refusal();
  }
}
