import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** A scrolling page with gutters and even gaps. `flush` drops both, for rows. */
export function ScrollScreen({
  flush,
  onRefresh,
  as: Scroller = ScrollView,
  ...props
}) {
  const insets = useSafeAreaInsets();
  const refresh = usePullToRefresh(onRefresh);

  return (
    <Scroller
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refresh} />}
      contentContainerStyle={[
        !flush && styles.padded,
        { paddingBottom: insets.bottom + SPACE.xl },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, gap: SPACE.lg },
});
