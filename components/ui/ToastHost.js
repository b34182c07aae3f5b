import { toast, useToaster } from '@backpackapp-io/react-native-toast';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACE, TARGET } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useFooterHeight, useOverlays } from '@/stores/overlays';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TALLEST_TAB_BAR = 80;

/** Draws the current toast at the foot. Each sheet has a host too, above it, and the topmost one draws. */
export function ToastHost({ sheetId }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isTopmost = useOverlays(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  const bar = Math.max(useFooterHeight(), bottom + TALLEST_TAB_BAR);
  const current = useToaster().toasts.find(({ visible }) => visible);
  if (!current || !isTopmost) return null;
  const { icon, action } = current.meta;

  function act() {
    toast.remove();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      // As a style it would be lost on its way through Reanimated in a browser.
      pointerEvents="box-none"
      offset={{ opened: bottom }}
      enabled={!sheetId}
      style={[
        styles.layer,
        sheetId ? { top: top + SPACE.sm } : { bottom: bar + SPACE.sm },
      ]}
    >
      <View role="alert" style={styles.toast}>
        <Icon name={icon} size={20} color="background" />
        <Text variant="detail" color="background" style={styles.message}>
          {current.message}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="label" color="brandSoft">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  layer: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px #00000033',
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingStart: SPACE.sm,
  },
}));
