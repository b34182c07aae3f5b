import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { pushGateway } from '@/lib/messaging/pushGateway';
import { savePushToken } from '@/lib/messaging/service';
import { systemAlerts } from '@/lib/messaging/systemAlerts';
import { useAlertPermission } from '@/stores/alerts';
import { useSession } from '@/stores/session';

const QUERY_KEY = ['pushToken'];

// Asked once a launch. After that only a change in the system's settings counts.
async function register({ client }) {
  const isDenied = client.getQueryData(QUERY_KEY) === null;
  if (isDenied && !(await systemAlerts.isAllowed())) return null;
  const token = await pushGateway.register();
  useAlertPermission.setState({ isDenied: token === null });
  if (token !== client.getQueryData(QUERY_KEY)) await savePushToken(token);
  return token;
}

/** Registers for pushes if they are turned on, and tells whether that was denied. */
export function usePushPermission() {
  const isWanted = useSession(({ user }) => Boolean(user?.notifications));
  // A phone mounts every tab at launch, which is no time to ask.
  const isFocused = useIsFocused();
  const isDenied = useAlertPermission((saved) => saved.isDenied);
  useQuery({
    queryKey: QUERY_KEY,
    queryFn: register,
    enabled: isWanted && isFocused,
    staleTime: 0,
    meta: { persist: false },
  });
  return { isDenied: isWanted && isDenied };
}
