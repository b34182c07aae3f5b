import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { RADIUS, TARGET } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { GROUP_MEMBER } from '@/lib/keyboard/groups';

/** Places a bubble on its side, with a menu button for the mouse and the keyboard. */
export function BubbleLine({ isMine, onMenu, children }) {
  const { t } = useTranslation();
  const [isPointedAt, setPointedAt] = useState(false);

  return (
    <View
      style={[styles.line, isMine && styles.mine]}
      onPointerEnter={() => setPointedAt(true)}
      onPointerLeave={() => setPointedAt(false)}
    >
      {children}
      <Touchable
        aria-label={t('chat.messageOptions')}
        {...GROUP_MEMBER}
        onPress={onMenu}
        onFocus={() => setPointedAt(true)}
        onBlur={() => setPointedAt(false)}
        style={styles.button}
      >
        {isPointedAt && <Icon name="more-vert" size={24} color="muted" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  mine: { flexDirection: 'row-reverse' },
  button: {
    width: TARGET,
    height: TARGET,
    marginVertical: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
