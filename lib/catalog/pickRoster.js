import { getDocumentAsync } from 'expo-document-picker';

/** The chosen file, or undefined. Any type will do: the server goes by content. */
export async function pickRoster() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0];
}
