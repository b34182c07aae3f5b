import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AVATAR } from '@/domain/accounts';

const QUALITIES = [0.8, 0.5, 0.2];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** The middle square of a picture, as a JPEG within the size that an avatar may have. */
export async function shrinkPhoto(uri) {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(original.width, original.height);
  const pixels = Math.min(side, AVATAR.maxPixels);
  const square = await ImageManipulator.manipulate(original)
    .crop({
      originX: Math.floor((original.width - side) / 2),
      originY: Math.floor((original.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: pixels, height: pixels })
    .renderAsync();

  let photo;
  for (const compress of QUALITIES) {
    photo = await square.saveAsync({
      compress,
      format: SaveFormat.JPEG,
      base64: true,
    });
    if (photo.base64.length * BYTES_PER_BASE64_CHARACTER <= AVATAR.maxBytes)
      break;
  }
  return { uri: photo.uri, name: 'avatar.jpg', mimeType: 'image/jpeg' };
}
