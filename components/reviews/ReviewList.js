import { useEffect, useRef, useState } from 'react';
import { PagedList } from '@/components/ui';
import { formHref } from '@/lib/navigation/links';
import { OwnReviewCard } from './OwnReviewCard';
import { ReportSheet } from './ReportSheet';
import { ReviewRow } from './ReviewRow';

const rowTypeOf = (review) => (review.mine ? 'own' : 'other');

/** A page's reviews. It scrolls to the one named by `revealId`, once that has loaded. */
export function ReviewList({ type, query, revealId, onRevealed, ...list }) {
  const [reported, setReported] = useState(null);
  const listRef = useRef(null);
  const { id, locked, items } = query.data;

  const revealIndex = revealId
    ? items.findIndex((review) => review.id === revealId)
    : -1;

  useEffect(() => {
    if (revealIndex < 0) return;
    listRef.current?.scrollToIndex({
      index: revealIndex,
      viewPosition: 0.5,
      animated: true,
    });
    onRevealed();
  }, [revealIndex, onRevealed]);

  function renderReview(review) {
    if (!review.mine)
      return <ReviewRow review={review} onReport={setReported} />;
    const isEditable =
      type !== 'tutor' && !locked && review.outcome !== 'superseded';
    return (
      <OwnReviewCard
        review={review}
        editHref={
          isEditable && formHref(type, id, { courseId: review.courseId })
        }
      />
    );
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={renderReview}
        getItemType={rowTypeOf}
        {...list}
      />
      <ReportSheet review={reported} onClose={() => setReported(null)} />
    </>
  );
}
