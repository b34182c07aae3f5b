import { StyleSheet } from 'react-native';
import { ListRow, Notice, PagedList, ScreenHeader } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { HOME } from '@/constants/navigation';
import { useMyReviews } from '@/hooks/reviews/useReviewLists';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { formHref, pageHref } from '@/lib/navigation/links';
import { OwnReviewCard } from './OwnReviewCard';

export function MyReviewsScreen() {
  const { t } = useTranslation();
  const query = useMyReviews();

  return (
    <>
      <ScreenHeader title={t('reviews.mine.title')} />
      <PagedList
        query={query}
        renderItem={(review) => <MyReview review={review} />}
        header={
          query.data?.barred ? (
            <Notice
              tone="warning"
              message={t('errors.review_barred')}
              style={styles.notice}
            />
          ) : null
        }
        empty={{
          icon: 'rate-review',
          title: t('reviews.mine.empty'),
          message: t('reviews.mine.emptyMessage'),
          action: { label: t('pages.findProfessor'), href: HOME },
        }}
      />
    </>
  );
}

function MyReview({ review }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const { target, editable, courseId } = review;

  return (
    <OwnReviewCard
      review={review}
      editHref={
        editable &&
        target.type !== 'tutor' &&
        formHref(target.type, target.id, { courseId, back: 1 })
      }
      heading={
        <ListRow
          title={
            target.name
              ? localName(target.name, target.nameAr)
              : t('reviews.mine.withdrawn')
          }
          subtitle={review.course?.title ?? t(`pages.types.${target.type}`)}
          href={target.name ? pageHref(target.type, target.id) : undefined}
          style={styles.target}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: GUTTER },
  target: { paddingHorizontal: 0, paddingVertical: 0, marginTop: -SPACE.xs },
});
