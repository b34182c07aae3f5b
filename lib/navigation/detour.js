import { router } from 'expo-router';
import { HOME } from '@/constants/navigation';
import { useSession } from '@/stores/session';

const isEntrance = (route) => /^(\(auth\)|onboarding|index)/.test(route);

/**
 * Replaces the whole stack with `to`. The page that was refused is remembered,
 * and opens in place of Home once the user is let in.
 */
export function takeDetour({ route, href, to }) {
  const { returnTo, leftByChoice } = useSession.getState();
  const isLetIn = to === HOME;

  if (isLetIn) useSession.setState({ returnTo: null });
  else if (leftByChoice) useSession.setState({ leftByChoice: false });
  else if (!isEntrance(route)) useSession.setState({ returnTo: href });

  if (router.canDismiss()) router.dismissAll();
  router.replace(isLetIn ? (returnTo ?? HOME) : to);
}
