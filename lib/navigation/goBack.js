import { router } from 'expo-router';
import { HOME } from '@/constants/navigation';

/** Goes back, or to `fallback` from a page that was opened by its link. */
export function goBack(fallback = HOME) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
