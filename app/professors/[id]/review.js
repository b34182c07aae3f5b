import { ReviewFormScreen } from '@/components/reviews/form/ReviewFormScreen';

export default function ProfessorReviewRoute() {
  return <ReviewFormScreen type="professor" />;
}
