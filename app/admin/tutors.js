export { TutorQueueScreen as default } from '@/components/tutoring/TutorQueueScreen';
