import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, error, counter, children, style }) {
  const note = error ?? hint;

  return (
    <Column gap="xs" style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {note || counter ? (
        <Row style={styles.notes}>
          <Text
            role={error ? 'alert' : undefined}
            variant="detail"
            color={error ? 'danger' : 'muted'}
            style={styles.note}
          >
            {note}
          </Text>
          {counter}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'flex-start' },
  note: { flex: 1 },
});
