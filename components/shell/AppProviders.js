import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Directed } from '@/components/ui/Directed';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLUMN_WIDTH } from '@/constants/layout';
import { useDirection } from '@/hooks/useLocale';
import { createStyles, useColors } from '@/hooks/useTheme';
import { applyAppearance } from '@/lib/device/appearance';
import { queryClient } from '@/lib/query/client';
import { useSettings } from '@/stores/settings';
import { ConfirmHost } from './ConfirmHost';

// In a browser the navigator's own font list differs from that of all other text.
const FONTS = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: 'System' },
  ])
);

const navigationTheme = (colors) => ({
  fonts: FONTS,
  dark: colors.scheme === 'dark',
  colors: {
    primary: colors.brand,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
});

export function AppProviders({ children }) {
  const styles = useStyles();
  const colors = useColors();
  const direction = useDirection();
  const { theme, language } = useSettings();
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;

  useLayoutEffect(() => {
    applyAppearance({ theme, colors, direction, language });
  }, [theme, colors, direction, language]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <ThemeProvider value={navigationTheme(colors)}>
            <LocaleProvider direction={direction}>
              <Directed style={[styles.column, isWide && styles.edged]}>
                {children}
                <ToastHost />
                <ConfirmHost />
              </Directed>
            </LocaleProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </QueryClientProvider>
      <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  edged: { borderStartWidth: 1, borderEndWidth: 1, borderColor: colors.border },
}));
