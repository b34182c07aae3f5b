import { useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { detourFor } from '@/lib/navigation/access';
import { takeDetour } from '@/lib/navigation/detour';
import { useSession } from '@/stores/session';

/** Draws a route only for those who may see it, and sends others where they belong. */
export function RouteGuard({ route, children }) {
  const detour = useSession(({ user }) => detourFor(route, user));
  return detour ? <Detour route={route} to={detour} /> : children;
}

function Detour({ route, to }) {
  const isFocused = useIsFocused();
  const href = useUnstableGlobalHref();
  const leave = useEffectEvent(() => takeDetour({ route, href, to }));

  useEffect(() => {
    if (isFocused) leave();
  }, [isFocused, to]);

  return null;
}
