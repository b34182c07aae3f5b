import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from './Button';
import { Box } from './primitives';
import { QueryState } from './QueryState';
import { RecyclingList } from './RecyclingList';
import { SkeletonRows } from './Skeleton';

const NO_ROWS = [];
const LOADING_ROWS = <SkeletonRows />;
// A page that came later would have several of its rows drawn at once.
const SCREENS_AHEAD = 2;
const keyOf = (item) => item.id;
// A new first row must be seen, not scrolled past.
const FROM_THE_TOP = { disabled: true };

/**
 * The rows of a query with all five states, pull to refresh, and paging as it
 * scrolls. `cards` spaces and insets the rows. Other props go to FlashList.
 */
export function PagedList({
  query,
  items,
  renderItem,
  header,
  footer,
  empty,
  skeleton = LOADING_ROWS,
  cards,
  onRefresh,
  as: List = RecyclingList,
  ...props
}) {
  const insets = useSafeAreaInsets();
  const reload = onRefresh ?? query.refetch;
  const refresh = usePullToRefresh(reload);

  function loadMore() {
    if (
      query.hasNextPage &&
      !query.isFetchNextPageError &&
      !query.isFetchingNextPage
    )
      query.fetchNextPage();
  }

  function renderRow({ item, index }) {
    const row = renderItem(item, index);
    return cards ? <Box style={styles.card}>{row}</Box> : row;
  }

  return (
    <List
      data={items ?? query.data?.items ?? NO_ROWS}
      renderItem={renderRow}
      keyExtractor={keyOf}
      onEndReached={loadMore}
      onEndReachedThreshold={SCREENS_AHEAD}
      maintainVisibleContentPosition={
        List === RecyclingList ? FROM_THE_TOP : undefined
      }
      refreshControl={<RefreshControl {...refresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState
          query={query}
          onRetry={reload}
          skeleton={skeleton}
          empty={empty}
          isEmpty={() => true}
        >
          {() => null}
        </QueryState>
      }
      ListFooterComponent={<ListEnd query={query}>{footer}</ListEnd>}
      {...props}
    />
  );
}

function ListEnd({ query, children }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonRows count={2} />;
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="plain"
        label={t('common.retry')}
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return query.data && !query.hasNextPage ? children : null;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingTop: SPACE.md },
});
