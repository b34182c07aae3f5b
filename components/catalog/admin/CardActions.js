import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';

/** The two answers at the foot of a card in the queue. Each holds a button's props. */
export function CardActions({ main, other }) {
  return (
    <Row padded wrap style={styles.row}>
      <Button compact variant="plain" {...other} />
      <Button compact variant="tonal" needsNetwork {...main} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'flex-end',
    paddingBottom: SPACE.md,
    paddingTop: SPACE.xs,
  },
});
