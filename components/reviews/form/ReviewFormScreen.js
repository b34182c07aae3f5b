import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, ScreenHeader } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useTargetPage } from '@/hooks/reviews/useTargetPage';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { likelyCourses } from '@/lib/reviews/formValues';
import { pageHref } from '@/lib/navigation/links';
import { draftKey, readDraft } from '@/stores/reviewDrafts';
import { ReviewForm } from './ReviewForm';

export function ReviewFormScreen({ type }) {
  const { t } = useTranslation();
  const { id, courseId, back } = useLocalSearchParams();
  const query = useTargetPage(type, id);

  function leave(review) {
    showToast(
      t(
        review.status === 'visible'
          ? 'reviewForm.published'
          : 'reviewForm.savedHidden'
      )
    );
    if (back) goBack();
    else router.dismissTo(pageHref(type, id, { reveal: review.id }));
  }

  return (
    <>
      <ScreenHeader title={t(`reviewForm.title.${type}`)} />
      <QueryState query={query}>
        {(page) =>
          page.locked ? (
            <EmptyState
              icon="lock"
              title={t('pages.locked.title')}
              message={t('pages.locked.message')}
              action={{
                label: t('common.back'),
                onPress: () => goBack(pageHref(type, id)),
              }}
            />
          ) : (
            <ChosenReview
              type={type}
              page={page}
              courseId={courseId}
              onPublished={leave}
            />
          )
        }
      </QueryState>
    </>
  );
}

/** The course in the link, or else an unfinished draft's, or else the likeliest. */
function openingCourse(page, ownReviews, user, courseId) {
  const { courses, obvious } = likelyCourses(page, user);
  const linked = [...courses, ...ownReviews.map(({ course }) => course)].find(
    ({ id }) => id === courseId
  );
  const draft = readDraft(draftKey(page.id));
  return linked ?? (draft ? draft.course : (ownReviews[0]?.course ?? obvious));
}

/** One review for each course: choosing a course already reviewed edits that review. */
function ChosenReview({ type, page, courseId, onPublished }) {
  const user = useMe();
  const ownReviews = page.items.filter(
    ({ mine, outcome }) => mine && outcome !== 'superseded'
  );
  const [course, setCourse] = useState(() =>
    type === 'professor'
      ? openingCourse(page, ownReviews, user, courseId)
      : null
  );
  const review = ownReviews.find((own) => own.courseId === course?.id);

  function changeCourse(chosen) {
    setCourse(chosen);
    router.setParams({ courseId: chosen.id });
  }

  return (
    <ReviewForm
      key={review ? `${review.id} ${review.updatedAt}` : 'new'}
      type={type}
      page={page}
      review={review}
      course={course}
      onCourseChange={changeCourse}
      onPublished={onPublished}
    />
  );
}
