import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Text } from './Text';

/** Says why there is nothing here. `action` holds the props of the next step's button. */
export function EmptyState({
  icon = 'inbox',
  title,
  message,
  action,
  children,
}) {
  return (
    <View style={styles.state}>
      <Avatar icon={icon} size={64} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        center
        style={styles.spaced}
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="tonal" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: 48,
  },
  action: { minWidth: 140, marginTop: SPACE.sm },
  spaced: { marginTop: SPACE.sm },
});
