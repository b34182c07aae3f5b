import { StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '@/constants/layout';
import { useOnline } from '@/hooks/useOnline';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is spoken, not drawn. */
export function IconButton({
  icon,
  label,
  color = 'brand',
  filled,
  disabled,
  needsNetwork,
  style,
  ...props
}) {
  const colors = useColors();
  const isOnline = useOnline();

  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={Boolean(disabled || (needsNetwork && !isOnline))}
      style={[
        styles.button,
        filled && { backgroundColor: colors.brand },
        style,
      ]}
      {...props}
    >
      <Icon
        name={icon}
        size={filled ? 22 : 24}
        color={filled ? 'onBrand' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
