export { TutoringScreen as default } from '@/components/tutoring/dashboard/TutoringScreen';
