import { Share } from 'react-native';

/** Resolves to whether the link was copied instead of offered to other apps. */
export async function shareLink({ title, url }) {
  // Android shares only `message`.
  await Share.share({ title, message: `${title}\n${url}` });
  return { copied: false };
}
