import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  EmptyState,
  QueryState,
  ScreenHeader,
  SkeletonForm,
} from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useMyReviews } from '@/hooks/reviews/useReviewLists';
import { useCoursePage, useTargetPage } from '@/hooks/reviews/useTargetPage';
import { useTranslation } from '@/hooks/useTranslation';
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
  const isBarred = useMyReviews().data?.barred;

  function leave(review, wasEdited) {
    const done = wasEdited ? 'updated' : 'published';
    showToast(
      t(`reviewForm.${review.status === 'visible' ? done : 'savedHidden'}`)
    );
    if (back) goBack();
    else router.dismissTo(pageHref(type, id, { reveal: review.id }));
  }

  return (
    <>
      <ScreenHeader title={t(`reviewForm.title.${type}`)} />
      <QueryState query={query} skeleton={<SkeletonForm />}>
        {(page) =>
          page.locked || isBarred ? (
            <EmptyState
              icon="lock"
              title={t(isBarred ? 'reviewForm.barred' : 'pages.locked.title')}
              message={t(
                isBarred ? 'errors.review_barred' : 'pages.locked.message'
              )}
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

/** The course in the link if it is at hand. Without a link: a draft's, or the likeliest. */
function openingCourse(page, ownReviews, user, courseId) {
  const { courses, obvious } = likelyCourses(page, user);
  const reviewed = ownReviews.map(({ course }) => course);
  const draft = readDraft(draftKey(page.id));
  if (!courseId) return draft ? draft.course : (reviewed[0] ?? obvious);
  return [...courses, ...reviewed, draft?.course].find(
    (course) => course?.id === courseId
  );
}

/** One review for each course: choosing a course already reviewed edits that review. */
function ChosenReview({ type, page, courseId, onPublished }) {
  const user = useMe();
  const ownReviews = page.items.filter(
    ({ mine, outcome }) => mine && outcome !== 'superseded'
  );
  const [chosen, setChosen] = useState(() =>
    type === 'professor'
      ? openingCourse(page, ownReviews, user, courseId)
      : null
  );
  // After a reload the link may name a course that the student had searched for.
  const linked = useCoursePage(chosen ? undefined : courseId).data;
  const course = chosen ?? linked;
  const review = ownReviews.find((own) => own.courseId === course?.id);

  function changeCourse(picked) {
    setChosen(picked);
    router.setParams({ courseId: picked.id });
  }

  return (
    <ReviewForm
      key={review ? `${review.id} ${review.updatedAt}` : 'new'}
      type={type}
      page={page}
      review={review}
      course={course}
      onCourseChange={changeCourse}
      onPublished={(saved) => onPublished(saved, Boolean(review))}
    />
  );
}
