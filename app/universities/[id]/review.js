import { ReviewFormScreen } from '@/components/reviews/form/ReviewFormScreen';

export default function UniversityReviewRoute() {
  return <ReviewFormScreen type="university" />;
}
