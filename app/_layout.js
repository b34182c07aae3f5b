import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { AppProviders } from '@/components/shell/AppProviders';
import { RootStack } from '@/components/shell/RootStack';
import { SignedInHosts } from '@/components/shell/SignedInHosts';
import { useLaunch } from '@/hooks/useLaunch';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const isReady = useLaunch();
  const userId = useSession(({ user }) => user?.id);
  if (!isReady) return null;

  return (
    <AppearanceProvider>
      <AppProviders>
        <RootStack />
        {userId && <SignedInHosts key={userId} />}
      </AppProviders>
    </AppearanceProvider>
  );
}
