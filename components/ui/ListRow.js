import { PixelRatio, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `trailing` is drawn inside the pressed area. A control goes in `actions`,
 * beside it, because a screen reader cannot reach a button within a button.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  actionsBelow,
  destructive,
  lines = 2,
  children,
  style,
  ...props
}) {
  const Surface = props.href || props.onPress ? Touchable : Box;
  const hasChevron = Boolean(props.href) && !trailing && !actions;
  // Larger text needs more lines to say as much.
  const shownLines = Math.round(lines * PixelRatio.getFontScale());

  const row = (
    <Surface
      style={[
        styles.row,
        actions && !actionsBelow && styles.besideActions,
        style,
      ]}
      {...props}
    >
      {icon ? (
        <Icon name={icon} color={destructive ? 'danger' : 'brand'} />
      ) : (
        leading
      )}
      <Box style={styles.texts}>
        <Text
          variant={icon || !(subtitle || children) ? 'body' : 'heading'}
          color={destructive ? 'danger' : 'text'}
          numberOfLines={shownLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted" numberOfLines={shownLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Box>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </Surface>
  );

  if (!actions) return row;
  if (actionsBelow) {
    return (
      <Box>
        {row}
        <Box style={[styles.withActions, styles.below]}>{actions}</Box>
      </Box>
    );
  }
  return (
    <Box style={styles.withActions}>
      {row}
      {actions}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
  besideActions: { flex: 1, paddingEnd: SPACE.xs },
  below: { justifyContent: 'flex-end', marginTop: -SPACE.sm },
  withActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingEnd: SPACE.md,
  },
});
