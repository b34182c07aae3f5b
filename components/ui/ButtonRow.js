import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { useIsCramped } from './useIsCramped';

/**
 * `buttons` of equal width, or one under another with large text. Falsy ones
 * are skipped, and other props go to every button.
 */
export function ButtonRow({ buttons, ...shared }) {
  const isStacked = useIsCramped(260);
  const Layout = isStacked ? Column : Row;

  return (
    <Layout>
      {buttons.map(
        (button, place) =>
          button && (
            <Button
              key={place}
              style={!isStacked && styles.share}
              {...shared}
              {...button}
            />
          )
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({ share: { flex: 1, alignSelf: 'stretch' } });
