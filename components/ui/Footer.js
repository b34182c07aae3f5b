import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { trackFooter } from '@/stores/overlays';

/** A bar at the foot of a screen, above the home bar, that rides on the keyboard. */
export function Footer({ style, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => trackFooter(height), [height]));

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottom + SPACE.md }, style]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
