export { TutorsScreen as default } from '@/components/tutoring/TutorsScreen';
