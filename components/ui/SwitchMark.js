import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '@/hooks/useTheme';

/** The system's switch, drawn only: its row takes the press. */
export function SwitchMark({ value }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        thumbColor={value ? colors.onBrand : colors.muted}
        trackColor={{ true: colors.brand, false: colors.border }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
