export { MyReviewsScreen as default } from '@/components/reviews/MyReviewsScreen';
