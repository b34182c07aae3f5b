import { getDocumentAsync } from 'expo-document-picker';

/** The file that the user chooses, unread, or undefined. `options` are the picker's. */
export async function pickFile(options) {
  const { assets } = await getDocumentAsync({ base64: false, ...options });
  return assets?.[0];
}
