import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Column } from './Layout';
import { SearchField } from './SearchField';

/** A `SearchField` at the top of a screen's list, under its children if it has any. */
export function SearchBar({ children, ...field }) {
  return (
    <Column padded style={styles.bar}>
      {children}
      <SearchField {...field} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
