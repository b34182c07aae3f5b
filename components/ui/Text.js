import { Text as NativeText } from 'react-native';
import { TYPE } from '@/constants/layout';
import { textDirection } from '@/domain/text';
import { useDirection } from '@/hooks/useLocale';
import { createStyles, useColors } from '@/hooks/useTheme';
import { labelDirection } from '@/lib/i18n/direction';
import { textFlow } from '@/lib/i18n/textFlow';

/** `variant` is a key of `TYPE` and `color` a palette name. */
export function Text({
  variant = 'body',
  color = 'text',
  center,
  direction,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const interfaceDirection = useDirection();
  const flow = textFlow(
    direction ?? labelDirection(interfaceDirection, props.children),
    direction ?? interfaceDirection
  );

  return (
    <NativeText
      {...flow}
      style={[
        styles[variant],
        flow.style,
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

/** What a person wrote, ordered and aligned by its own first letter. */
export function UserText({ children, ...props }) {
  return (
    <Text direction={textDirection(String(children))} {...props}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  ...TYPE,
  center: { textAlign: 'center' },
}));
