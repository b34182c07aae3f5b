import { getDocumentAsync } from 'expo-document-picker';
import { VIDEO_TYPES } from '@/domain/recordings';

/** The chosen file, or undefined. It is neither copied nor read, as it may be gigabytes. */
export async function pickVideo() {
  const { assets } = await getDocumentAsync({
    type: VIDEO_TYPES,
    copyToCacheDirectory: false,
    base64: false,
  });
  return assets?.[0];
}
