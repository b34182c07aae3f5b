import { EmptyState } from '@/components/ui';
import { Directed } from '@/components/ui/Directed';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { queryClient } from '@/lib/query/client';
import { AppearanceProvider } from './AppearanceProvider';

/** Stands in for the whole app, providers included. */
export function CrashScreen({ retry }) {
  return (
    <AppearanceProvider>
      <Apology retry={retry} />
    </AppearanceProvider>
  );
}

function Apology({ retry }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // Saved data may be what broke the screen.
  function startAgain() {
    queryClient.clear();
    retry();
  }

  return (
    <Directed style={styles.screen}>
      <EmptyState
        icon="error-outline"
        title={t('ui.crash.title')}
        message={t('ui.crash.message')}
        action={{ label: t('common.retry'), onPress: startAgain }}
      />
    </Directed>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { justifyContent: 'center', backgroundColor: colors.background },
}));
