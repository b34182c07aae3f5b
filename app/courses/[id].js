export { CourseScreen as default } from '@/components/pages/CourseScreen';
