import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Offers `data` as a file in the share sheet, which can also save it. */
export async function saveJson(name, data) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(JSON.stringify(data, null, 2));
  await Sharing.shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}

/** The app that a file was shared to may read it late, so it is removed separately. */
export function forgetJson(name) {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}
