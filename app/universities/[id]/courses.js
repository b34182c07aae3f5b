export { CourseListScreen as default } from '@/components/catalog/lists/CourseListScreen';
