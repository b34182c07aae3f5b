import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Random pixels: the photo that compresses worst. */
export const noisyPhoto = (width, height = width) =>
  sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  });
