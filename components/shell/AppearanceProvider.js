import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { AppearanceContext } from '@/hooks/useAppearance';
import { useSettings } from '@/stores/settings';

export function AppearanceProvider({ children }) {
  const system = useColorScheme();
  const { theme, language } = useSettings();
  const colors =
    PALETTES[theme === 'system' ? system : theme] ?? PALETTES.light;

  return (
    <AppearanceContext value={{ colors, language }}>
      {children}
    </AppearanceContext>
  );
}
