import { StyleSheet } from 'react-native';
import { TYPE } from '@/constants/layout';
import { textDirection } from '@/domain/text';
import { useDirection } from '@/hooks/useLocale';
import { useInks } from '@/hooks/useTheme';
import { labelDirection } from '@/lib/i18n/direction';
import { textFlow } from '@/lib/i18n/textFlow';
import { BareText } from './primitives';

/** `variant` is a key of `TYPE` and `color` a palette name. */
export function Text({
  variant = 'body',
  color = 'text',
  center,
  direction,
  style,
  ...props
}) {
  const inks = useInks();
  const interfaceDirection = useDirection();
  const flow = textFlow(
    direction ?? labelDirection(interfaceDirection, props.children),
    direction ?? interfaceDirection
  );

  return (
    <BareText
      {...flow}
      style={[
        styles[variant],
        flow.style,
        inks[color],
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

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
});
