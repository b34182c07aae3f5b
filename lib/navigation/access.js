import { HOME } from '@/constants/navigation';

const SIGN_IN = '/sign-in';
const ONBOARDING = '/onboarding';

/**
 * Where to send `user` instead of the route named `route`, or null if they may
 * stay. A route needs an account unless it is named here.
 */
export function detourFor(route, user) {
  const [folder] = route.split('/');
  if (folder === 'legal') return null;
  if (!user) return folder === '(auth)' ? null : SIGN_IN;
  if (!user.onboarded) return folder === 'onboarding' ? null : ONBOARDING;
  if (['(auth)', 'onboarding', 'index'].includes(folder)) return HOME;
  return folder === 'admin' && user.role !== 'admin' ? HOME : null;
}
