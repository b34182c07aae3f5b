import { Stack } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePageTitle } from '@/hooks/usePageTitle';
import { Row } from './Layout';

/** Sets the header of the screen it is drawn in. Other props are Stack options. */
export function ScreenHeader({ title = '', actions, ...options }) {
  usePageTitle(title);
  const headerRight = actions
    ? () => (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      )
    : undefined;

  return <Stack.Screen options={{ title, headerRight, ...options }} />;
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: SPACE.xs } });
