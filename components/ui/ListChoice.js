import { StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import { Choice } from './Choice';

/** Segments at the top of a screen that choose which list it shows. */
export function ListChoice(props) {
  return <Choice hideLabel style={styles.choice} {...props} />;
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
