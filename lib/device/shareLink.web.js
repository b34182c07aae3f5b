import { setStringAsync } from 'expo-clipboard';

export async function shareLink({ title, url }) {
  if (!navigator.share) return { copied: await setStringAsync(url) };
  // Closing the browser's share sheet rejects.
  await navigator.share({ title, url }).catch(() => {});
  return { copied: false };
}
