import { useEffect, useRef, useState } from 'react';
import { I18nManager, PixelRatio, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useDirection } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { viewFlow } from '@/lib/i18n/textFlow';

/**
 * Shows "Delete conversation" behind a row that is swiped towards its start.
 * `children(isSwiped)` draws the row, which should ignore presses meanwhile.
 */
export function SwipeToDelete({ id, onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const direction = useDirection();
  const isOnline = useOnline();
  const swipeable = useRef(null);
  const [isSwiped, setSwiped] = useState(false);

  // The list reuses this row for other conversations.
  useEffect(() => {
    swipeable.current?.reset();
  }, [id]);

  function press() {
    swipeable.current.close();
    onDelete(id);
  }

  const renderAction = () => (
    <View style={styles.behind}>
      {isSwiped && (
        <Touchable disabled={!isOnline} onPress={press} style={styles.action}>
          <Icon name="delete" color="danger" />
          <Text variant="caption" color="danger" center>
            {t('chat.delete')}
          </Text>
        </Touchable>
      )}
    </View>
  );
  const side = direction === 'rtl' ? 'Left' : 'Right';

  // The library lays its actions out for the direction that the app launched in.
  return (
    <View {...viewFlow(I18nManager.isRTL ? 'rtl' : 'ltr')}>
      <Swipeable
        ref={swipeable}
        {...{ [`render${side}Actions`]: renderAction }}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
        childrenContainerStyle={styles.row}
      >
        <View {...viewFlow(direction)}>{children(isSwiped)}</View>
      </Swipeable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.background },
  behind: {
    width: 112 * PixelRatio.getFontScale(),
    backgroundColor: colors.dangerSoft,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
}));
