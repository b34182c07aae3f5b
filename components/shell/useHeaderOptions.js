import { TYPE } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

/** The flat header with a bold tinted title that every stack has. */
export function useHeaderOptions() {
  const colors = useColors();
  const { fontSize, fontWeight } = TYPE.title;
  return {
    headerTintColor: colors.brand,
    headerTitleStyle: { fontSize, fontWeight },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
  };
}
