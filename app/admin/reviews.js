export { ReviewQueueScreen as default } from '@/components/moderation/ReviewQueueScreen';
