import { Column, Row, Text } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';

/**
 * A stack's header in a browser. The navigator's own is seven animated views that
 * measure their title and draw twice, in the middle of every tap on a link.
 */
export function WebHeader({ options }) {
  const styles = useStyles();
  const { title, headerTitle, headerLeft, headerRight, headerShadowVisible } =
    options;
  const back = headerLeft?.();
  const heading = headerTitle ?? title;

  return (
    <Row gap="none" style={[styles.bar, headerShadowVisible && styles.ruled]}>
      {back}
      <Column grow style={back ? styles.afterButton : styles.alone}>
        {typeof headerTitle === 'function' ? (
          headerTitle()
        ) : (
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            color="brand"
            // One word is cut short rather than broken.
            numberOfLines={/\s/.test(heading) ? 2 : 1}
          >
            {heading}
          </Text>
        )}
      </Column>
      {headerRight?.()}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { minHeight: 64, backgroundColor: colors.background },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  afterButton: { marginStart: SPACE.xs },
  alone: { marginHorizontal: GUTTER },
}));
