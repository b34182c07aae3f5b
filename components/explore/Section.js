import { StyleSheet } from 'react-native';
import { Column, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';

/** A title, with a `note` under it, over rows that reach the screen's edges. */
export function Section({ title, note, action, children }) {
  return (
    <Column gap="xs" style={styles.section}>
      <Column padded gap="none">
        <SectionTitle title={title} action={action} />
        {note ? (
          <Text variant="detail" color="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      {children ? <Column gap="none">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACE.sm } });
