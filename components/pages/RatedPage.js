import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ReviewList } from '@/components/reviews/ReviewList';
import { Column, QueryState, Row, Select, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { REVIEW_SORTS } from '@/domain/reviews';
import { useScrolledPast } from '@/hooks/reviews/useScrolledPast';
import { useTargetPage } from '@/hooks/reviews/useTargetPage';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useIsDrawnAhead } from '@/hooks/useIsDrawnAhead';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { formHref } from '@/lib/navigation/links';
import { PageHeader } from './PageHeader';
import { RateBar } from './RateBar';

const forgetReveal = () => router.setParams({ reveal: undefined });

/**
 * A professor's or university's page: an `Overview`, then the reviews. Its
 * filters live in the URL, so that a reload and the back button keep them.
 */
export function RatedPage({ type, id, courseId, Overview }) {
  const [sort] = useUrlChoice('sort', REVIEW_SORTS);
  const isOpen = !useIsDrawnAhead();
  // Subscribing on opening reloads a page that went stale while it waited.
  const query = useTargetPage(
    type,
    id,
    { courseId, sort },
    { subscribed: isOpen }
  );
  // The scores fill the first screen, so they are painted before the list and the bars are built.
  const isPainted = useAfterPaint(isOpen && Boolean(query.data));
  const hasHeader = useAfterPaint(isOpen);

  if (isPainted)
    return (
      <WholePage
        key={id}
        type={type}
        courseId={courseId}
        query={query}
        Overview={Overview}
      />
    );
  return (
    <>
      {hasHeader && <PageHeader type={type} />}
      <QueryState query={query}>
        {({ firstPage }) => (
          <Column gap="lg" style={styles.header}>
            <Overview page={firstPage} scoresOnly />
          </Column>
        )}
      </QueryState>
    </>
  );
}

function WholePage({ type, courseId, query, Overview }) {
  const { t } = useTranslation();
  const { reveal } = useLocalSearchParams();
  const [isScrolled, onScroll] = useScrolledPast();
  const page = query.data.firstPage;
  const empty = {
    icon: 'rate-review',
    title: t(page.courseId ? 'pages.noCourseReviews' : 'pages.noReviews'),
    message: page.locked ? undefined : t('pages.beFirst'),
    action: page.locked
      ? undefined
      : {
          label: t('pages.writeFirst'),
          needsNetwork: true,
          href: formHref(type, page.id, { courseId }),
        },
  };

  return (
    <>
      <PageHeader type={type} entry={page} isScrolled={isScrolled} />
      <QueryState query={query}>
        {() => (
          <>
            <ReviewList
              type={type}
              query={query}
              revealId={reveal}
              onRevealed={forgetReveal}
              onScroll={onScroll}
              header={
                <AboveReviews
                  Overview={Overview}
                  page={page}
                  isOutdated={query.isPlaceholderData}
                />
              }
              empty={empty}
            />
            <RateBar type={type} page={page} />
          </>
        )}
      </QueryState>
    </>
  );
}

// It is given the first page alone, so later reviews do not redraw it.
function AboveReviews({ Overview, page, isOutdated }) {
  const count = page.items.length;
  return (
    <Column gap="lg" style={styles.header}>
      <Overview page={page} isOutdated={isOutdated} />
      {count > 0 && <ReviewsTitle canSort={count > 1} />}
    </Column>
  );
}

function ReviewsTitle({ canSort }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [sort, setSort] = useUrlChoice('sort', REVIEW_SORTS);

  return (
    <Row padded between>
      <Text role="heading" aria-level={2} variant="title">
        {t('pages.reviews')}
      </Text>
      {canSort && (
        <Select
          chip
          label={t('pages.sortBy')}
          options={REVIEW_SORTS.map((value) => ({
            value,
            label: t(`pages.sorts.${value}`),
          }))}
          value={sort}
          disabled={!isOnline}
          onChange={setSort}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.md },
});
