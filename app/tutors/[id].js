export { TutorScreen as default } from '@/components/tutoring/TutorScreen';
