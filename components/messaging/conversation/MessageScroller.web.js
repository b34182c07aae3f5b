import { ScrollView, StyleSheet } from 'react-native';

/**
 * An inverted list gives its rows newest first. They keep their places on the
 * screen, but join the page oldest first, for screen readers and selecting text.
 */
export function MessageScroller({ children, contentContainerStyle, ...view }) {
  return (
    <ScrollView
      {...view}
      contentContainerStyle={[contentContainerStyle, styles.reversed]}
    >
      {[...children].reverse()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'column-reverse' },
});
