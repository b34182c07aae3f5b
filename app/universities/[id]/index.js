export { UniversityScreen as default } from '@/components/pages/UniversityScreen';
