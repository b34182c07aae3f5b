import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

/** `action` holds the props of a button at the end, such as "See all". */
export function SectionTitle({ title, action, padded, style }) {
  return (
    <Row
      gap="md"
      wrap={useIsCramped()}
      padded={padded}
      style={[styles.row, style]}
    >
      <Text role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Button variant="plain" compact style={styles.action} {...action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm },
});
