import { StyleSheet, View } from 'react-native';
import { useDirection } from '@/hooks/useLocale';
import { viewFlow } from '@/lib/i18n/textFlow';

/** Fills its parent and mirrors all inside it in Arabic. Every root view needs one. */
export function Directed({ style, children }) {
  const flow = viewFlow(useDirection());
  return (
    <View {...flow} style={[styles.fill, flow.style, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
