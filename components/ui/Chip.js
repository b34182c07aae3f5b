import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Shelf } from './Shelf';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter or a tag. With `role="radio"` or `"checkbox"`, `selected` is spoken. */
export function Chip({ label, icon, trailingIcon, selected, style, ...props }) {
  const styles = useStyles();
  const isPressable = props.href || props.onPress;
  const Surface = isPressable ? Touchable : Box;
  const ink = selected ? 'brand' : 'text';

  return (
    <Surface
      aria-checked={props.role ? Boolean(selected) : undefined}
      style={[styles.chip, isPressable && styles.target, style]}
      {...props}
    >
      <Box style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text
          variant="label"
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </Box>
    </Surface>
  );
}

/** Chips on one line that scrolls from edge to edge. */
export function ChipRow(props) {
  return <Shelf contentStyle={useStyles().row} {...props} />;
}

const useStyles = createStyles((colors) => ({
  chip: { maxWidth: 280, justifyContent: 'center' },
  target: { minHeight: TARGET },
  pill: {
    minHeight: 34,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  label: { flexShrink: 1 },
  row: { gap: SPACE.sm, alignItems: 'center' },
}));
