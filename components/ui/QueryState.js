import { useTranslation } from '@/hooks/useTranslation';
import { errorMessage } from '@/lib/i18n/errors';
import { EmptyState } from './EmptyState';
import { NotFound } from './NotFound';
import { SkeletonPage } from './Skeleton';

const PAGE = <SkeletonPage />;
const hasNoItems = (data) => (data?.items ?? data)?.length === 0;

/**
 * The five states of whatever a query loads: loading, data, empty, failed and
 * offline. Saved data is shown for as long as the server has not refused it.
 */
export function QueryState({
  query,
  skeleton = PAGE,
  empty,
  isEmpty = hasNoItems,
  onRetry,
  children,
}) {
  const { t } = useTranslation();
  const { data, error, isPaused, isFetching, refetch } = query;

  if (error?.status === 404) return <NotFound />;
  if (data !== undefined) {
    return empty && isEmpty(data) ? <EmptyState {...empty} /> : children(data);
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('ui.unsaved.title')}
        message={t('ui.unsaved.message')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="error-outline"
        title={t('ui.failed')}
        message={errorMessage(error)}
        action={{
          label: t('common.retry'),
          loading: isFetching,
          onPress: () => (onRetry ?? refetch)(),
        }}
      />
    );
  }
  return skeleton;
}
