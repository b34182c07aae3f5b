import { StyleSheet, View } from 'react-native';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A message in the flow of a screen. `action` holds the props of a button. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? 'error-outline' : 'info-outline',
  action,
  style,
}) {
  const colors = useColors();
  const { ink, ground } = TONES[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={ink}>
          {message}
        </Text>
        {action && (
          <Button variant="plain" compact style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
  },
  texts: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginStart: -SPACE.md,
    marginBottom: -SPACE.md,
  },
});
